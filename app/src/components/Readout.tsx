import type { ReactElement } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { space, type ColorName, type TextVariant } from '@/theme';
import { Typography } from './Typography';

type Size = 'small' | 'medium' | 'large';

type Props = {
  caption?: string;
  /** Spread a Measurement from `useFormat` to set `value` and `unit`. */
  value: string;
  unit?: string;
  size?: Size;
  color?: ColorName;
  /** For a value that changes while it is read. */
  isTabular?: boolean;
  testID?: string;
  style?: StyleProp<ViewStyle>;
};

const VARIANTS: Record<Size, { value: TextVariant; unit: TextVariant }> = {
  small: { value: 'numeralSmall', unit: 'smallStrong' },
  medium: { value: 'numeral', unit: 'bodyStrong' },
  large: { value: 'numeralLarge', unit: 'heading' },
};

/** A heavy numeral with its unit, under an optional caption. */
export function Readout({
  caption,
  value,
  unit,
  size = 'medium',
  color,
  isTabular,
  testID,
  style,
}: Props): ReactElement {
  return (
    <View style={[styles.readout, style]}>
      {caption !== undefined && <Typography variant="caption">{caption}</Typography>}
      <Typography
        variant={VARIANTS[size].value}
        color={color}
        isTabular={isTabular}
        testID={testID}
      >
        {value}
        {unit ? (
          <Typography
            variant={VARIANTS[size].unit}
            color="textSecondary"
            style={styles.unit}
          >{`\u00A0${unit}`}</Typography>
        ) : null}
      </Typography>
    </View>
  );
}

const styles = StyleSheet.create({
  readout: { gap: space.xxs },
  // A nested line height would override the numeral's on iOS and Android.
  unit: { letterSpacing: 0, lineHeight: undefined },
});
