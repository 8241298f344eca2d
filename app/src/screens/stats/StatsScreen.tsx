import type { ReactElement } from 'react';
import { ScreenLayout } from '@/components/ScreenLayout';

export function StatsScreen(): ReactElement {
  return (
    <ScreenLayout title="Stats" isTab>
      {null}
    </ScreenLayout>
  );
}
