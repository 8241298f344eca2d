import { useState, type ReactElement, type ReactNode, type Ref } from 'react';
import { StyleSheet, TextInput, View, type TextInputProps } from 'react-native';
import { colors, radii, sizes, space, textStyles } from '@/theme';
import { Glyph, type GlyphName } from './Glyph';
import { Typography } from './Typography';

type Props = TextInputProps & {
  label: string;
  /** Keeps the label for screen readers only, as in a search field. */
  isLabelHidden?: boolean;
  error?: string;
  hint?: string;
  icon?: GlyphName;
  accessory?: ReactNode;
  ref?: Ref<TextInput>;
};

export function TextField({
  label,
  isLabelHidden,
  error,
  hint,
  icon,
  accessory,
  style,
  onFocus,
  onBlur,
  ...inputProps
}: Props): ReactElement {
  const [isFocused, setIsFocused] = useState(false);
  return (
    <View style={styles.field}>
      {!isLabelHidden && <Typography variant="caption">{label}</Typography>}
      <View
        style={[styles.box, isFocused && styles.focused, error !== undefined && styles.invalid]}
      >
        {icon && <Glyph name={icon} />}
        <TextInput
          aria-label={label}
          keyboardAppearance="dark"
          placeholderTextColor={colors.textMuted}
          selectionColor={colors.accent}
          {...inputProps}
          onFocus={(event) => {
            setIsFocused(true);
            onFocus?.(event);
          }}
          onBlur={(event) => {
            setIsFocused(false);
            onBlur?.(event);
          }}
          style={[styles.input, inputProps.multiline && styles.multiline, style]}
        />
        {accessory}
      </View>
      {error !== undefined && (
        <Typography role="alert" variant="small" color="danger">
          {error}
        </Typography>
      )}
      {error === undefined && hint !== undefined && (
        <Typography variant="small" color="textSecondary">
          {hint}
        </Typography>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: space.sm },
  box: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    paddingLeft: space.md,
    backgroundColor: colors.raised,
    borderColor: colors.border,
    borderRadius: radii.control,
    borderWidth: sizes.hairline,
  },
  focused: { borderColor: colors.accent },
  invalid: { borderColor: colors.danger },
  // The border of `box` shows focus, so the input draws no outline of its own.
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: sizes.control,
    paddingRight: space.md,
    color: colors.text,
    fontFamily: textStyles.body.fontFamily,
    fontSize: textStyles.body.fontSize,
    outlineWidth: 0,
    outlineStyle: 'solid',
  },
  multiline: { minHeight: 2 * sizes.row, paddingVertical: space.md, textAlignVertical: 'top' },
});
