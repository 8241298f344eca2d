import type { ReactElement } from 'react';
import { ScreenLayout } from '@/components/ScreenLayout';

export function HomeScreen(): ReactElement {
  return (
    <ScreenLayout title="Home" isTab>
      {null}
    </ScreenLayout>
  );
}
