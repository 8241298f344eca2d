import type { ReactElement } from 'react';
import { ScreenLayout } from '@/components/ScreenLayout';

export function SpotForecastScreen(): ReactElement {
  return <ScreenLayout title="SpotForecast">{null}</ScreenLayout>;
}
