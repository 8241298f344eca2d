import type { ReactElement } from 'react';
import { ScreenLayout } from '@/components/ScreenLayout';

export function LegalScreen(): ReactElement {
  return <ScreenLayout title="Legal">{null}</ScreenLayout>;
}
