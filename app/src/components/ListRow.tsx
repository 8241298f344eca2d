import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { colors, sizes, space } from '@/theme';
import { Glyph, type GlyphName } from './Glyph';
import { Touchable } from './Touchable';
import { Typography } from './Typography';

type Props = {
  title: string;
  subtitle?: string;
  value?: string;
  icon?: GlyphName;
  onPress?: () => void;
  /** Replaces the chevron. A row with `onPress` must not hold another control. */
  accessory?: ReactNode;
  isDestructive?: boolean;
  isDisabled?: boolean;
};

export function ListRow({
  title,
  subtitle,
  value,
  icon,
  onPress,
  accessory,
  isDestructive,
  isDisabled,
}: Props): ReactElement {
  const content = (
    <>
      {icon && <Glyph name={icon} color={isDestructive ? colors.danger : colors.accent} />}
      <View style={styles.texts}>
        <Typography variant="bodyStrong" color={isDestructive ? 'danger' : 'text'}>
          {title}
        </Typography>
        {subtitle !== undefined && (
          <Typography variant="small" color="textSecondary">
            {subtitle}
          </Typography>
        )}
      </View>
      {value !== undefined && (
        <Typography variant="small" color="textSecondary" style={styles.value}>
          {value}
        </Typography>
      )}
      {accessory !== undefined
        ? accessory
        : onPress && <Glyph name="chevron-right" color={colors.textMuted} />}
    </>
  );
  if (onPress === undefined) return <View style={styles.row}>{content}</View>;
  return (
    <Touchable disabled={isDisabled} onPress={() => onPress()} style={styles.row}>
      {content}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: sizes.row,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    paddingHorizontal: space.lg,
    paddingVertical: space.md,
  },
  texts: { flex: 1 },
  value: { maxWidth: '50%', textAlign: 'right' },
});
