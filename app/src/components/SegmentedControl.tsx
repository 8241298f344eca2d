import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { colors, createTint, radii, sizes, space } from '@/theme';
import { Touchable } from './Touchable';
import { Typography } from './Typography';

type Props<Value> = {
  label: string;
  options: readonly { value: Value; label: string }[];
  value: Value;
  onChange: (value: Value) => void;
  /** 'tabs' switches the content below it; 'choice' sets a value. */
  kind?: 'tabs' | 'choice';
};

export function SegmentedControl<Value extends string | number>({
  label,
  options,
  value,
  onChange,
  kind = 'choice',
}: Props<Value>): ReactElement {
  return (
    <View role={kind === 'tabs' ? 'tablist' : 'radiogroup'} aria-label={label} style={styles.track}>
      {options.map((option) => {
        const isSelected = option.value === value;
        return (
          <Touchable
            key={option.value}
            {...(kind === 'tabs'
              ? { role: 'tab', 'aria-selected': isSelected }
              : { role: 'radio', 'aria-checked': isSelected })}
            onPress={() => onChange(option.value)}
            style={[styles.segment, isSelected && styles.selected]}
          >
            <Typography
              variant="smallStrong"
              color={isSelected ? 'accent' : 'textSecondary'}
              isCentered
            >
              {option.label}
            </Typography>
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  track: {
    flexDirection: 'row',
    padding: space.xxs,
    backgroundColor: colors.panel,
    borderColor: colors.border,
    borderRadius: radii.pill,
    borderWidth: sizes.hairline,
  },
  segment: {
    flexGrow: 1,
    flexShrink: 1,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: space.sm,
    borderRadius: radii.pill,
  },
  selected: { backgroundColor: createTint(colors.accent) },
});
