import type { ReactElement } from 'react';
import { ScreenLayout } from '@/components/ScreenLayout';

export function ProfileScreen(): ReactElement {
  return (
    <ScreenLayout title="Profile" isTab>
      {null}
    </ScreenLayout>
  );
}
