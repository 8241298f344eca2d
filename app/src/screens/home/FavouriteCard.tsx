import { getForecastConditions, type PackedForecast } from '@alun/core';
import { useNavigation } from '@react-navigation/native';
import { memo, type ReactElement } from 'react';
import type { DownloadState } from '@/components/spots/MissingConditions';
import { useNow } from '@/hooks/useClock';
import type { FavouriteSpot } from '@/hooks/useFavourites';
import { CompactCard } from './CompactCard';
import { HeroCard } from './HeroCard';
import { LockedCard } from './LockedCard';
import { UnavailableCard } from './UnavailableCard';

type Props = DownloadState & {
  favourite: FavouriteSpot;
  forecast: PackedForecast | undefined;
  isHero: boolean;
};

export const FavouriteCard = memo(function FavouriteCard({
  favourite,
  forecast,
  isHero,
  ...downloadState
}: Props): ReactElement {
  const navigation = useNavigation();
  const now = useNow();
  const { spotId, spot, isLocked } = favourite;
  if (!spot?.active) return <UnavailableCard favourite={favourite} />;
  if (isLocked) return <LockedCard spot={spot} />;
  const cardProps = {
    ...downloadState,
    spot,
    conditions: forecast ? getForecastConditions(forecast, spot, now) : null,
    onPress: () => navigation.navigate('SpotForecast', { spotId }),
  };
  return isHero ? <HeroCard {...cardProps} forecast={forecast} /> : <CompactCard {...cardProps} />;
});
