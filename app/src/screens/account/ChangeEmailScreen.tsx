import type { ReactElement } from 'react';
import { ScreenLayout } from '@/components/ScreenLayout';

export function ChangeEmailScreen(): ReactElement {
  return <ScreenLayout title="ChangeEmail">{null}</ScreenLayout>;
}
