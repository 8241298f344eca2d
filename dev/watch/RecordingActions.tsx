import { useTransition, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';
import { PillButton } from '@/components/PillButton';
import { ProgressBar } from '@/components/ProgressBar';
import { Typography } from '@/components/Typography';
import { navigationRef } from '@/navigation/navigationRef';
import type { AppRuntime } from '@/runtime/appRuntime';
import { space, textStyles } from '@/theme';
import { loadSampleData } from '../samples/sampleData';
import type { ActiveRecording } from './recorder';
import type { WatchSimulator } from './simulator';

type Props = { simulator: WatchSimulator; runtime: AppRuntime };

function getRecordingHint({ lastWave, progress }: ActiveRecording): string {
  if (lastWave !== null)
    return 'Playback runs in real time while the last wave shows. Tap the watch to go on.';
  return progress === 1
    ? 'The track has finished. Press End on the watch to send it to the phone.'
    : 'Catch a wave or two, then press End on the watch to send them to the phone.';
}

function Hint({ text }: { text: string }): ReactElement {
  return (
    <Typography variant="small" color="textSecondary" isCentered style={styles.hint}>
      {text}
    </Typography>
  );
}

function SampleDataButton({
  runtime: { activeAccount, notices },
}: Pick<Props, 'runtime'>): ReactElement {
  const [isLoading, startTransition] = useTransition();
  const addSamples = (): Promise<void> =>
    loadSampleData(activeAccount.getState().storage).then(
      (addedCount) =>
        notices.showMessage(
          addedCount > 0
            ? `Sample sessions added: ${addedCount}.`
            : 'No sample sessions added: they were loaded before, or the free plan has no room.',
        ),
      notices.showError,
    );
  return (
    <PillButton
      label="Load sample data"
      icon="database-plus-outline"
      variant="secondary"
      isLoading={isLoading}
      onPress={() => startTransition(addSamples)}
    />
  );
}

/** Says what to do next at each stage of a recording, with the buttons for it. */
export function RecordingActions({ simulator: { recorder, queue }, runtime }: Props): ReactElement {
  const { recording, result } = useStore(recorder.state);
  const savedSession = useStore(queue.state).sessions.find(({ id }) => id === result?.sessionId);

  if (recording !== null) {
    const isFinished = recording.progress === 1;
    const buttonProps = {
      variant: 'secondary',
      isDisabled: isFinished,
      style: styles.button,
    } as const;
    return (
      <>
        <Hint text={getRecordingHint(recording)} />
        <ProgressBar label="Playback progress" fraction={recording.progress} />
        <View style={styles.buttons}>
          <PillButton
            {...buttonProps}
            label="Skip to wave"
            onPress={() => recorder.skipToNextWave()}
          />
          <PillButton {...buttonProps} label="Skip to end" onPress={() => recorder.skipToEnd()} />
        </View>
      </>
    );
  }
  if (savedSession !== undefined) {
    const isOnPhone = savedSession.syncState === 'onPhone';
    return (
      <>
        <Hint
          text={
            isOnPhone
              ? 'The phone has the session. Open it, then pick a wave under Waves to replay it.'
              : 'The session stays on the watch until the phone has stored it.'
          }
        />
        <PillButton
          label="Open on phone"
          icon="cellphone"
          isDisabled={!isOnPhone}
          onPress={() => navigationRef.navigate('Session', { sessionId: savedSession.id })}
        />
      </>
    );
  }
  return (
    <>
      <Hint text="Press Start on the watch to record a surf, or fill the phone with sample data." />
      <SampleDataButton runtime={runtime} />
    </>
  );
}

const styles = StyleSheet.create({
  hint: { minHeight: 2 * textStyles.small.lineHeight },
  buttons: { flexDirection: 'row', gap: space.sm },
  button: { flex: 1, paddingHorizontal: space.sm },
});
