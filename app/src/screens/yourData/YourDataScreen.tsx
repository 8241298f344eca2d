import type { ReactElement } from 'react';
import { ScreenLayout } from '@/components/ScreenLayout';

export function YourDataScreen(): ReactElement {
  return <ScreenLayout title="YourData">{null}</ScreenLayout>;
}
