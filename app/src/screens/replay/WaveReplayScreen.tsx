import type { ReactElement } from 'react';
import { SessionLoader } from '@/components/sessions/SessionLoader';
import type { ScreenProps } from '@/navigation/routes';
import { WaveReplay } from './WaveReplay';

export function WaveReplayScreen({ route, navigation }: ScreenProps<'WaveReplay'>): ReactElement {
  return (
    <SessionLoader
      sessionId={route.params.sessionId}
      renderScreen={(session) => (
        <WaveReplay
          session={session}
          rideIndex={route.params.rideIndex}
          onSelectRide={(rideIndex) => navigation.setParams({ rideIndex })}
        />
      )}
    />
  );
}
