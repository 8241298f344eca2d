import type { CurrentConditions, Spot } from '@alun/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Typography } from '@/components/Typography';
import { useFormat } from '@/hooks/useFormat';
import { colors, fonts, radii, textStyles } from '@/theme';
import { getRatingColor } from '@/theme/forecast';
import { mapSizes } from '@/theme/map';
import { PinFrame } from './PinFrame';

type Props = {
  spot: Spot;
  conditions: CurrentConditions | null | undefined;
  isSelected: boolean;
  onPress: () => void;
};

/** The wave height on a disc in the colour of the rating. */
export function SpotPin({ spot, conditions, isSelected, onPress }: Props): ReactElement {
  const { t } = useTranslation('forecast');
  const height = useFormat().formatHeight(conditions?.hour.waveHeightM);
  const rating = conditions?.rating ?? null;
  const labels = [spot.name, t(`rating.${rating ?? 'unknown'}`), rating && height.text];
  return (
    <PinFrame
      testID="spot-pin"
      label={spot.name}
      accessibilityLabel={labels.filter(Boolean).join(', ')}
      onPress={onPress}
    >
      <View
        style={[
          styles.disc,
          isSelected && styles.selected,
          { backgroundColor: getRatingColor(rating) },
        ]}
      >
        <Typography variant="small" color="panel" allowFontScaling={false} style={styles.height}>
          {height.value}
        </Typography>
      </View>
    </PinFrame>
  );
}

const styles = StyleSheet.create({
  disc: {
    width: mapSizes.pin,
    height: mapSizes.pin,
    alignItems: 'center',
    justifyContent: 'center',
    borderColor: colors.panel,
    borderRadius: radii.pill,
    borderWidth: mapSizes.pinBorderWidth,
  },
  selected: {
    width: mapSizes.largePin,
    height: mapSizes.largePin,
    borderColor: colors.text,
    borderWidth: mapSizes.markerStrokeWidth,
  },
  height: { fontFamily: fonts.heavy, fontSize: textStyles.caption.fontSize },
});
