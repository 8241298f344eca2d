import { computeSpeedRange, type Session } from '@alun/core';
import { selectionAsync } from 'expo-haptics';
import { useCallback, useMemo, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { SectionList, View } from 'react-native';
import { SectionHeading } from '@/components/SectionHeading';
import { listStyles, VIRTUALIZATION_PROPS } from '@/components/sessions/listLayout';
import { SpeedLegend } from '@/components/sessions/SpeedLegend';
import { TrackMessage } from '@/components/sessions/TrackMessage';
import { useSessionActions } from '@/hooks/sessions/useSessionActions';
import type { SessionRides } from '@/hooks/sessions/useSessionRides';
import { useNotices } from '@/hooks/useRuntime';
import { ExcludedRidesToggle } from './ExcludedRidesToggle';
import { RideRow, type RideEntry } from './RideRow';

type Props = { session: Session; rides: SessionRides };

export function WavesTab({ session, rides: { waves, excludedRides } }: Props): ReactElement {
  const { t } = useTranslation('sessions');
  const { correctRide } = useSessionActions(session.id);
  const { showMessage, showError } = useNotices();
  const [isExpanded, setIsExpanded] = useState(false);
  const speedRange = useMemo(() => computeSpeedRange(waves.map(({ ride }) => ride)), [waves]);

  const handleCorrection = useCallback(
    (rideIndex: number, isWave: boolean) =>
      correctRide(rideIndex, isWave).then(() => {
        void selectionAsync();
        showMessage(t(isWave ? 'waves.restored' : 'waves.excluded'));
      }, showError),
    [correctRide, showMessage, showError, t],
  );

  return (
    <SectionList<RideEntry>
      {...VIRTUALIZATION_PROPS}
      testID="wave-list"
      sections={[
        { key: 'excluded', data: isExpanded ? excludedRides : [] },
        { key: 'waves', data: waves },
      ]}
      keyExtractor={({ rideIndex }) => String(rideIndex)}
      stickySectionHeadersEnabled={false}
      contentContainerStyle={listStyles.content}
      renderItem={({ item }) => (
        <RideRow
          entry={item}
          speedRange={speedRange}
          sessionId={session.id}
          sessionStartedAt={session.startedAt}
          timeZone={session.timeZone}
          onCorrect={handleCorrection}
        />
      )}
      renderSectionHeader={({ section }) =>
        section.key === 'waves' && waves.length > 0 ? (
          <View style={excludedRides.length > 0 && listStyles.row}>
            <SectionHeading
              title={`${waves.length} ${t('waveUnit', { count: waves.length })}`}
              accessory={<SpeedLegend speedRange={speedRange} />}
            />
          </View>
        ) : null
      }
      ListHeaderComponent={
        excludedRides.length > 0 ? (
          <ExcludedRidesToggle
            rideCount={excludedRides.length}
            isExpanded={isExpanded}
            onChange={setIsExpanded}
          />
        ) : null
      }
      ListFooterComponent={waves.length === 0 ? <TrackMessage reason="noWaves" /> : null}
    />
  );
}
