import type { ReactElement } from 'react';
import { ScreenLayout } from '@/components/ScreenLayout';

export function WaveReplayScreen(): ReactElement {
  return <ScreenLayout title="WaveReplay">{null}</ScreenLayout>;
}
