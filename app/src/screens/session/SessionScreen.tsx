import type { ReactElement } from 'react';
import { ScreenLayout } from '@/components/ScreenLayout';

export function SessionScreen(): ReactElement {
  return <ScreenLayout title="Session">{null}</ScreenLayout>;
}
