import type { CurrentConditions, PackedForecast, Spot } from '@alun/core';
import type { ReactElement } from 'react';
import { ConditionsSummary } from '@/components/forecast/ConditionsSummary';
import { MissingConditions, type DownloadState } from '@/components/spots/MissingConditions';
import { RatingRow } from '@/components/spots/RatingRow';
import { SpotTitle } from '@/components/spots/SpotTitle';
import { Touchable } from '@/components/Touchable';
import { HeroSurface } from './HeroSurface';
import { HourlyOutlook } from './HourlyOutlook';

type Props = DownloadState & {
  spot: Spot;
  forecast: PackedForecast | undefined;
  conditions: CurrentConditions | null;
  onPress: () => void;
};

export function HeroCard({
  spot,
  forecast,
  conditions,
  onPress,
  ...downloadState
}: Props): ReactElement {
  return (
    <Touchable testID="favourite-card" onPress={onPress}>
      <HeroSurface>
        {conditions && <RatingRow conditions={conditions} timeZone={spot.timeZone} />}
        <SpotTitle spot={spot} variant="title" />
        {forecast && conditions ? (
          <>
            <ConditionsSummary {...conditions} facingDeg={spot.facingDeg} size="large" />
            <HourlyOutlook spot={spot} forecast={forecast} />
          </>
        ) : (
          <MissingConditions {...downloadState} />
        )}
      </HeroSurface>
    </Touchable>
  );
}
