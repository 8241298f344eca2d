import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Touchable } from '@/components/Touchable';
import { Typography } from '@/components/Typography';
import { space, textStyles } from '@/theme';
import { mapSizes } from '@/theme/map';

type Props = {
  label: string;
  accessibilityLabel: string;
  testID: string;
  onPress: () => void;
  children: ReactNode;
};

/** A touch target centred on the annotation's position, with a label below it. */
export function PinFrame({ label, accessibilityLabel, ...touchableProps }: Props): ReactElement {
  return (
    <View style={styles.frame}>
      <Touchable {...touchableProps} aria-label={accessibilityLabel} style={styles.target} />
      <View aria-hidden style={styles.labelBox}>
        <Typography
          variant="smallStrong"
          allowFontScaling={false}
          numberOfLines={1}
          isCentered
          style={styles.label}
        >
          {label}
        </Typography>
      </View>
    </View>
  );
}

const { fontSize, lineHeight } = textStyles.caption;

const styles = StyleSheet.create({
  frame: {
    width: mapSizes.pinLabelWidth,
    alignItems: 'center',
    paddingTop: lineHeight,
    pointerEvents: 'box-none',
  },
  target: { alignItems: 'center', justifyContent: 'center' },
  labelBox: { height: lineHeight, alignSelf: 'stretch', pointerEvents: 'none' },
  label: { fontSize, lineHeight, marginTop: -space.xxs },
});
