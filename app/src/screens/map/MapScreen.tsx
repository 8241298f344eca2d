import type { ReactElement } from 'react';
import { ScreenLayout } from '@/components/ScreenLayout';

export function MapScreen(): ReactElement {
  return (
    <ScreenLayout title="Map" isTab>
      {null}
    </ScreenLayout>
  );
}
