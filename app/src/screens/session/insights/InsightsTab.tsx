import { computeActivityDurations, getSessionDurationS, type Session } from '@alun/core';
import type { ReactElement } from 'react';
import type { SessionRides } from '@/hooks/sessions/useSessionRides';
import { TabScrollView } from '../TabScrollView';
import { ActivityPanel } from './ActivityPanel';
import { PaddlingPanel } from './PaddlingPanel';
import { WaveSpeedPanel } from './WaveSpeedPanel';

type Props = { session: Session; rides: SessionRides };

export function InsightsTab({ session, rides }: Props): ReactElement {
  const durationS = getSessionDurationS(session);
  const { strokes, paddlingS } = rides.details;
  return (
    <TabScrollView>
      <PaddlingPanel strokes={strokes} />
      <WaveSpeedPanel sessionId={session.id} waves={rides.waves} />
      <ActivityPanel
        durationS={durationS}
        activityDurationsS={computeActivityDurations(durationS, paddlingS, rides)}
        hasMotionData={strokes !== null}
      />
    </TabScrollView>
  );
}
