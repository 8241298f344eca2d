import type { ReactElement } from 'react';
import { ScreenLayout } from '@/components/ScreenLayout';

export function FavouritesScreen(): ReactElement {
  return <ScreenLayout title="Favourites">{null}</ScreenLayout>;
}
