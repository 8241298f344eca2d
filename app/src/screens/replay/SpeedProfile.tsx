import { computeSpeedRange, type Ride, type TrackPoint } from '@alun/core';
import { scaleLinear } from 'd3-scale';
import { area, curveMonotoneX } from 'd3-shape';
import { memo, useId, type ReactElement } from 'react';
import Svg, { Defs, LinearGradient, Path, Stop } from 'react-native-svg';
import { speedRamp } from '@/theme';
import { SPEED_PROFILE_FILL_OPACITY, sessionSizes } from '@/theme/sessions';

type Props = { ride: Ride; width: number };

const { speedProfileHeight: HEIGHT, speedProfileLineWidth: LINE_WIDTH } = sessionSizes;

/** Speed over time from a baseline of zero, in the colours of the ride's track. */
export const SpeedProfile = memo(function SpeedProfile({ ride, width }: Props): ReactElement {
  const gradientId = useId();
  const { minKmh, maxKmh } = computeSpeedRange([ride]);
  const scaleX = scaleLinear([0, ride.durationS], [0, width]);
  const scaleY = scaleLinear([0, maxKmh], [HEIGHT, LINE_WIDTH]);
  const createAreaPath = area<TrackPoint>()
    .x(({ t }) => scaleX(t))
    .y0(HEIGHT)
    .y1(({ speedKmh }) => scaleY(speedKmh))
    .curve(curveMonotoneX);
  const createLinePath = createAreaPath.lineY1();
  return (
    <Svg aria-hidden testID="speed-profile" width={width} height={HEIGHT}>
      <Defs>
        <LinearGradient
          id={gradientId}
          gradientUnits="userSpaceOnUse"
          x1={0}
          x2={0}
          y1={scaleY(minKmh)}
          y2={scaleY(maxKmh)}
        >
          {speedRamp.map((color, index) => (
            <Stop key={color} offset={index / (speedRamp.length - 1)} stopColor={color} />
          ))}
        </LinearGradient>
      </Defs>
      <Path
        d={createAreaPath(ride.points) ?? ''}
        fill={`url(#${gradientId})`}
        fillOpacity={SPEED_PROFILE_FILL_OPACITY}
      />
      <Path
        d={createLinePath(ride.points) ?? ''}
        fill="none"
        stroke={`url(#${gradientId})`}
        strokeWidth={LINE_WIDTH}
      />
    </Svg>
  );
});
