import {
  computeTrackBounds,
  createSquareProjection,
  splitTrackBySpeed,
  type Ride,
  type SpeedRange,
} from '@alun/core';
import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle, Polyline } from 'react-native-svg';
import { Glyph } from '@/components/Glyph';
import { colors, radii, space } from '@/theme';
import { getSpeedColor, sessionSizes } from '@/theme/sessions';

type Props = { ride: Ride; speedRange: SpeedRange };

const { miniMap: SIZE, miniMapTrackWidth: TRACK_WIDTH } = sessionSizes;
const INSET = space.sm;
const MIN_SPAN_M = 10;
const LEVEL_COUNT = 9;

function MiniTrack({ ride, speedRange }: Props): ReactElement {
  const [start] = ride.points;
  const bounds = computeTrackBounds([ride], MIN_SPAN_M);
  if (start === undefined || bounds === null) return <Glyph name="map-marker-off-outline" />;
  const projectPosition = createSquareProjection(bounds, SIZE - 2 * INSET);
  const segments = splitTrackBySpeed(ride.points, speedRange, LEVEL_COUNT);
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
export const MiniMap = memo(function MiniMap(props: Props): ReactElement {
  return (
    <View aria-hidden style={styles.frame}>
      <MiniTrack {...props} />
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
