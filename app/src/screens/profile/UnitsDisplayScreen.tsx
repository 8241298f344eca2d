import type { ReactElement } from 'react';
import { ScreenLayout } from '@/components/ScreenLayout';

export function UnitsDisplayScreen(): ReactElement {
  return <ScreenLayout title="UnitsDisplay">{null}</ScreenLayout>;
}
