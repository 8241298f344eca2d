import BottomSheet, {
  type BottomSheetBackgroundProps,
  type BottomSheetProps,
} from '@gorhom/bottom-sheet';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { colors, radii, sizes, space } from '@/theme';
import { mapSizes } from '@/theme/map';

export const SHEET_GRIP_HEIGHT = space.xs + 2 * space.sm;

function SheetBackground({ style }: BottomSheetBackgroundProps): ReactElement {
  return <View style={[style, styles.background]} />;
}

export function SheetGrip(): ReactElement {
  return <View style={styles.grip} />;
}

/**
 * By default the library makes the whole sheet one untranslated accessibility element, which hides
 * its content from VoiceOver.
 */
export function SheetFrame(props: BottomSheetProps): ReactElement {
  return (
    <BottomSheet
      accessible={false}
      accessibilityRole={null}
      accessibilityLabel={null}
      backgroundComponent={SheetBackground}
      handleComponent={SheetGrip}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  background: {
    marginHorizontal: -sizes.hairline,
    backgroundColor: colors.canvas,
    borderColor: colors.border,
    borderTopLeftRadius: radii.hero,
    borderTopRightRadius: radii.hero,
    borderWidth: sizes.hairline,
    pointerEvents: 'none',
  },
  grip: {
    width: mapSizes.sheetGripWidth,
    height: space.xs,
    alignSelf: 'center',
    marginVertical: space.sm,
    backgroundColor: colors.borderStrong,
    borderRadius: radii.pill,
  },
});
