import type { ReactElement } from 'react';
import { ScreenLayout } from '@/components/ScreenLayout';

export function HealthScreen(): ReactElement {
  return <ScreenLayout title="Health">{null}</ScreenLayout>;
}
