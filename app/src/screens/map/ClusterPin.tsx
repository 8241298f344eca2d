import type { Spot } from '@alun/core';
import { arc, pie, type PieArcDatum } from 'd3-shape';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle, Path } from 'react-native-svg';
import { ALL_RATINGS } from '@/components/spots/RatingLegend';
import { Typography } from '@/components/Typography';
import type { ConditionsBySpotId } from '@/hooks/map/useSummaryConditions';
import { colors } from '@/theme';
import { getRatingColor } from '@/theme/forecast';
import { mapSizes } from '@/theme/map';
import { PinFrame } from './PinFrame';
import { formatClusterName } from './spotClusters';

type Props = { spots: Spot[]; conditionsBySpotId: ConditionsBySpotId; onPress: () => void };

const DIAMETER = mapSizes.largePin;
const RADIUS = DIAMETER / 2;

const createSegments = pie<number>().sortValues(null);
const createSegmentPath = arc<PieArcDatum<number>>()
  .outerRadius(RADIUS - mapSizes.pinBorderWidth)
  .innerRadius(RADIUS - mapSizes.pinBorderWidth - mapSizes.clusterRingWidth);

/** The number of spots, in a ring that shows the share of each rating among them. */
export function ClusterPin({ spots, conditionsBySpotId, onPress }: Props): ReactElement {
  const { t } = useTranslation('map');
  const name = formatClusterName(spots);
  const ratings = spots.map(({ id }) => conditionsBySpotId.get(id)?.rating ?? null);
  const segments = createSegments(
    ALL_RATINGS.map((rating) => ratings.filter((other) => other === rating).length),
  );
  return (
    <PinFrame
      testID="cluster-pin"
      label={name}
      accessibilityLabel={t('zoomToCluster', { name, spotCount: spots.length })}
      onPress={onPress}
    >
      <View style={styles.ring}>
        <Svg
          width={DIAMETER}
          height={DIAMETER}
          viewBox={`${-RADIUS} ${-RADIUS} ${DIAMETER} ${DIAMETER}`}
        >
          <Circle r={RADIUS} fill={colors.panel} />
          {segments
            .filter(({ value }) => value > 0)
            .map((segment) => (
              <Path
                key={segment.index}
                d={createSegmentPath(segment) ?? ''}
                fill={getRatingColor(ALL_RATINGS[segment.index] ?? null)}
              />
            ))}
        </Svg>
      </View>
      <Typography variant="smallStrong" allowFontScaling={false}>
        {spots.length}
      </Typography>
    </PinFrame>
  );
}

const styles = StyleSheet.create({ ring: { position: 'absolute', pointerEvents: 'none' } });
