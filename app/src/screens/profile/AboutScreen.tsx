import type { ReactElement } from 'react';
import { ScreenLayout } from '@/components/ScreenLayout';

export function AboutScreen(): ReactElement {
  return <ScreenLayout title="About">{null}</ScreenLayout>;
}
