import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { colors } from '@/theme';

type Props = { opacity: number };

const LINE_COUNT = 9;

/** Each line is flatter, lower and fainter than the one before, in a 350 × 170 box. */
const LINES = Array.from({ length: LINE_COUNT }, (_, index) => {
  const strength = 1 - index / LINE_COUNT;
  const baseY = 92 + 9 * index;
  const crestX = 256 - 5 * index;
  const crestY = baseY - 70 * strength;
  return {
    strength,
    path: `M0 ${baseY}C${crestX - 90} ${baseY + 8} ${crestX - 70} ${crestY} ${crestX} ${crestY}S${crestX + 50} ${baseY - 6} 350 ${baseY - 4}`,
  };
});

/** A decorative swell that fills its parent. */
export function SwellLines({ opacity }: Props): ReactElement {
  return (
    <View aria-hidden style={[StyleSheet.absoluteFill, styles.lines, { opacity }]}>
      <Svg width="100%" height="100%" viewBox="0 0 350 170" preserveAspectRatio="none">
        {LINES.map(({ path, strength }) => (
          <Path
            key={path}
            d={path}
            fill="none"
            stroke={colors.accent}
            strokeOpacity={strength ** 1.5}
            strokeWidth={1 + 1.5 * strength}
          />
        ))}
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({ lines: { pointerEvents: 'none' } });
