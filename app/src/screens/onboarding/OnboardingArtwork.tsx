import { LinearGradient } from 'expo-linear-gradient';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle } from 'react-native-svg';
import { Glyph, type GlyphName } from '@/components/Glyph';
import { colors, gradients, radii, sizes, space } from '@/theme';

type Props = { icon: GlyphName };

const SWELL_LINE_COUNT = 16;
/** The spacing grows with the radius, as a swell's wavelength does with depth. */
const SWELL_LINE_RADII = Array.from(
  { length: SWELL_LINE_COUNT },
  (_, index) => 30 + 12 * index + 1.5 * index ** 2,
);

/** Swell lines wrapping around a point, behind the step's icon. */
export function OnboardingArtwork({ icon }: Props): ReactElement {
  return (
    <LinearGradient colors={gradients.hero} style={styles.artwork}>
      <Svg aria-hidden width="100%" height="100%" style={StyleSheet.absoluteFill}>
        {SWELL_LINE_RADII.map((radius, index) => (
          <Circle
            key={radius}
            cx="100%"
            cy={0}
            r={radius}
            fill="none"
            stroke={colors.accent}
            strokeWidth={space.xxs}
            opacity={0.45 * (1 - index / SWELL_LINE_COUNT)}
          />
        ))}
      </Svg>
      <View style={styles.badge}>
        <Glyph name={icon} size={sizes.control} color={colors.onAccent} />
      </View>
    </LinearGradient>
  );
}

const styles = StyleSheet.create({
  artwork: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    marginBottom: space.sm,
    padding: space.lg,
    overflow: 'hidden',
    borderRadius: radii.hero,
  },
  badge: { padding: space.edge, backgroundColor: colors.accent, borderRadius: radii.pill },
});
