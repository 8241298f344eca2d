import { LinearGradient } from 'expo-linear-gradient';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { colors, createTint, gradients, radii, sizes, space } from '@/theme';

type Props = { children: ReactNode };

export function HeroSurface({ children }: Props): ReactElement {
  return (
    <LinearGradient
      colors={gradients.hero}
      start={{ x: 0, y: 0 }}
      end={{ x: 0.7, y: 1 }}
      style={styles.surface}
    >
      {children}
    </LinearGradient>
  );
}

const styles = StyleSheet.create({
  surface: {
    gap: space.md,
    padding: space.edge,
    overflow: 'hidden',
    borderColor: createTint(colors.accent),
    borderRadius: radii.hero,
    borderWidth: sizes.hairline,
  },
});
