import type { CurrentConditions, PackedForecast, Spot } from '@alun/core';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { ConditionsSummary } from '@/components/forecast/ConditionsSummary';
import { RatingTag } from '@/components/forecast/RatingTag';
import { UpdatedLabel } from '@/components/forecast/UpdatedLabel';
import { MissingConditions, type DownloadState } from '@/components/spots/MissingConditions';
import { SpotTitle } from '@/components/spots/SpotTitle';
import { Touchable } from '@/components/Touchable';
import { space } from '@/theme';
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
        <View style={styles.header}>
          <SpotTitle spot={spot} variant="title" />
          {conditions && (
            <View style={styles.rating}>
              <RatingTag rating={conditions.rating} />
            </View>
          )}
        </View>
        {forecast && conditions ? (
          <>
            <ConditionsSummary {...conditions} facingDeg={spot.facingDeg} size="large" />
            <HourlyOutlook spot={spot} forecast={forecast} />
            <UpdatedLabel fetchedAt={forecast.fetchedAt} timeZone={spot.timeZone} />
          </>
        ) : (
          <MissingConditions {...downloadState} />
        )}
      </HeroSurface>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  header: { flexDirection: 'row', alignItems: 'flex-start', gap: space.sm },
  rating: { marginTop: space.sm },
});
