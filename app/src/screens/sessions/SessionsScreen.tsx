import type { ReactElement } from 'react';
import { ScreenLayout } from '@/components/ScreenLayout';

export function SessionsScreen(): ReactElement {
  return (
    <ScreenLayout title="Sessions" isTab>
      {null}
    </ScreenLayout>
  );
}
