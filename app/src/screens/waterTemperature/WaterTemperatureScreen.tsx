import type { ReactElement } from 'react';
import { ScreenLayout } from '@/components/ScreenLayout';

export function WaterTemperatureScreen(): ReactElement {
  return <ScreenLayout title="WaterTemperature">{null}</ScreenLayout>;
}
