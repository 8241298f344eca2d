import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { colors, createTint, radii, sizes, space } from '@/theme';
import { Glyph, type GlyphName } from './Glyph';
import { Typography } from './Typography';

type Props = {
  icon: GlyphName;
  title: string;
  message?: string;
  /** Buttons that say what to do next. */
  children?: ReactNode;
};

/** An empty, offline or error state, centred in the available space. */
export function MessageView({ icon, title, message, children }: Props): ReactElement {
  return (
    <View style={styles.container}>
      <View style={styles.illustration}>
        <Glyph name={icon} size={sizes.iconLarge} color={colors.accent} />
      </View>
      <Typography variant="heading" isCentered>
        {title}
      </Typography>
      {message !== undefined && (
        <Typography color="textSecondary" isCentered>
          {message}
        </Typography>
      )}
      {children ? <View style={styles.actions}>{children}</View> : null}
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.sm,
    paddingHorizontal: space.edge,
    paddingVertical: space.xl,
  },
  illustration: {
    width: sizes.illustration,
    height: sizes.illustration,
    alignItems: 'center',
    justifyContent: 'center',
    marginBottom: space.sm,
    backgroundColor: createTint(colors.accent),
    borderRadius: radii.pill,
  },
  actions: { maxWidth: '100%', gap: space.sm, marginTop: space.md },
});
