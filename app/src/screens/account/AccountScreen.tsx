import type { ReactElement } from 'react';
import { ScreenLayout } from '@/components/ScreenLayout';

export function AccountScreen(): ReactElement {
  return <ScreenLayout title="Account">{null}</ScreenLayout>;
}
