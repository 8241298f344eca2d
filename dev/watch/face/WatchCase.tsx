import { LinearGradient } from 'expo-linear-gradient';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { colors, createTint, space } from '@/theme';

type Props = { children: ReactNode };

const METAL_GRADIENT = ['#77818C', '#2B323A', '#1B2026', '#59626C'] as const;
const STRAP_COLOR = '#12666A';
const STRAP_GRADIENT = [
  createTint(STRAP_COLOR, 0),
  STRAP_COLOR,
  STRAP_COLOR,
  createTint(STRAP_COLOR, 0),
] as const;

/** The strap, the case and the black display. */
export function WatchCase({ children }: Props): ReactElement {
  return (
    <View style={styles.watch}>
      <LinearGradient colors={STRAP_GRADIENT} locations={[0, 0.12, 0.88, 1]} style={styles.strap} />
      <LinearGradient colors={METAL_GRADIENT} style={styles.crown} />
      <LinearGradient colors={METAL_GRADIENT} style={styles.sideButton} />
      <LinearGradient colors={METAL_GRADIENT} start={[0, 0]} end={[1, 1]} style={styles.case}>
        <View testID="watch-face" role="region" aria-label="Simulated watch" style={styles.display}>
          {children}
        </View>
      </LinearGradient>
    </View>
  );
}

const styles = StyleSheet.create({
  watch: { alignSelf: 'center', paddingVertical: space.xxl },
  strap: { position: 'absolute', top: 0, bottom: 0, left: 44, right: 44 },
  crown: {
    position: 'absolute',
    top: 88,
    right: -11,
    width: 16,
    height: 42,
    borderRadius: 6,
    borderRightColor: colors.accent,
    borderRightWidth: 2,
  },
  sideButton: { position: 'absolute', top: 156, right: -4, width: 8, height: 62, borderRadius: 4 },
  case: { width: 220, height: 260, padding: 5, borderRadius: 58 },
  display: {
    flex: 1,
    justifyContent: 'space-between',
    gap: space.xs,
    overflow: 'hidden',
    paddingHorizontal: space.lg,
    paddingVertical: space.edge,
    backgroundColor: '#000000',
    borderRadius: 53,
  },
});
