import { SECOND_MS } from '@alun/core';
import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { PillButton } from '@/components/PillButton';
import { Typography } from '@/components/Typography';
import { space } from '@/theme';
import type { ActiveRecording, Recorder } from '../recorder';
import type { FaceLocale } from './faceLocale';
import { FaceReadout } from './FaceReadout';
import { LastWaveCard } from './LastWaveCard';

type Props = FaceLocale & { recorder: Recorder; recording: ActiveRecording };

/** Returns HH:mm:ss. */
function formatElapsedTime(elapsedS: number): string {
  return new Date(elapsedS * SECOND_MS).toISOString().slice(11, 19);
}

export function LiveView({ messages, format, recorder, recording }: Props): ReactElement {
  const { elapsedS, waveCount, hasFix, lastWave } = recording;
  const [isConfirmingEnd, setIsConfirmingEnd] = useState(false);

  if (isConfirmingEnd) {
    return (
      <View style={styles.confirmation}>
        <Typography variant="numeralSmall" isCentered>
          {messages.endQuestion}
        </Typography>
        <PillButton label={messages.endAndSave} onPress={() => void recorder.endRecording()} />
        <PillButton
          label={messages.keepSurfing}
          variant="secondary"
          onPress={() => setIsConfirmingEnd(false)}
        />
      </View>
    );
  }
  if (lastWave !== null) {
    return (
      <LastWaveCard
        title={`${messages.wave} ${waveCount}`}
        wave={lastWave}
        format={format}
        onDismiss={() => recorder.dismissLastWave()}
      />
    );
  }
  return (
    <>
      <Typography role="timer" variant="numeralSmall" color="accent" isCentered isTabular>
        {formatElapsedTime(elapsedS)}
      </Typography>
      {hasFix ? (
        <FaceReadout value={String(waveCount)} caption={messages.waves} />
      ) : (
        <Typography variant="numeralSmall" color="warning" isCentered>
          {messages.waitingForGps}
        </Typography>
      )}
      <PillButton
        label={messages.end}
        icon="stop"
        variant="danger"
        onPress={() => setIsConfirmingEnd(true)}
      />
    </>
  );
}

const styles = StyleSheet.create({
  confirmation: { flex: 1, justifyContent: 'center', gap: space.md },
});
