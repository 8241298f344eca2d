import type { ReactElement } from 'react';
import { ScreenLayout } from '@/components/ScreenLayout';

export function DataCategoryScreen(): ReactElement {
  return <ScreenLayout title="DataCategory">{null}</ScreenLayout>;
}
