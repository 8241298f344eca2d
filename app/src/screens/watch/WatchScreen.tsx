import type { ReactElement } from 'react';
import { ScreenLayout } from '@/components/ScreenLayout';

export function WatchScreen(): ReactElement {
  return <ScreenLayout title="Watch">{null}</ScreenLayout>;
}
