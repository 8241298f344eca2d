import {
  computeSpeedRange,
  computeTrackBounds,
  createSquareProjection,
  splitTrackBySpeed,
  type Ride,
} from '@alun/core';
import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle, Polyline } from 'react-native-svg';
import { Glyph } from '@/components/Glyph';
import { colors, radii, space } from '@/theme';
import { getSpeedColor, sessionSizes } from '@/theme/sessions';

type Props = { ride: Ride };

const { miniMap: SIZE, miniMapTrackWidth: TRACK_WIDTH } = sessionSizes;
const INSET = space.md;
const MIN_SPAN_M = 10;
const LEVEL_COUNT = 9;

function MiniTrack({ ride }: Props): ReactElement {
  const [start] = ride.points;
  const bounds = computeTrackBounds([ride], MIN_SPAN_M);
  if (start === undefined || bounds === null) return <Glyph name="map-marker-off-outline" />;
  const projectPosition = createSquareProjection(bounds, SIZE - 2 * INSET);
  const segments = splitTrackBySpeed(ride.points, computeSpeedRange([ride]), LEVEL_COUNT);
  const [startX, startY] = projectPosition(start);
  return (
    <Svg width={SIZE} height={SIZE} viewBox={`${-INSET} ${-INSET} ${SIZE} ${SIZE}`}>
      {segments.map(({ path, speedFraction }, index) => (
        <Polyline
          key={index}
          points={path.map(projectPosition).join(' ')}
          fill="none"
          stroke={getSpeedColor(speedFraction)}
          strokeLinecap="round"
          strokeLinejoin="round"
          strokeWidth={TRACK_WIDTH}
        />
      ))}
      <Circle cx={startX} cy={startY} r={TRACK_WIDTH} fill={colors.text} />
    </Svg>
  );
}

/** One ride, north up and zoomed to its track, with a dot at the take-off. */
export const MiniMap = memo(function MiniMap({ ride }: Props): ReactElement {
  return (
    <View aria-hidden style={styles.frame}>
      <MiniTrack ride={ride} />
    </View>
  );
});

const styles = StyleSheet.create({
  frame: {
    width: SIZE,
    height: SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: colors.mapWater,
    borderRadius: radii.control,
  },
});
