import type { ReactElement } from 'react';
import { ScreenLayout } from '@/components/ScreenLayout';

export function DeleteAccountScreen(): ReactElement {
  return <ScreenLayout title="DeleteAccount">{null}</ScreenLayout>;
}
