import type { CurrentConditions, Position, Spot } from '@alun/core';
import { BottomSheetScrollView } from '@gorhom/bottom-sheet';
import { useFocusEffect, useNavigation } from '@react-navigation/native';
import { useCallback, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { BackHandler, Platform, StyleSheet, View } from 'react-native';
import { FavouriteToggle } from '@/components/favourites/FavouriteToggle';
import { ConditionsSummary } from '@/components/forecast/ConditionsSummary';
import { IconButton } from '@/components/IconButton';
import { PillButton } from '@/components/PillButton';
import { MissingConditions, type DownloadState } from '@/components/spots/MissingConditions';
import { RatingRow } from '@/components/spots/RatingRow';
import { SpotTitle } from '@/components/spots/SpotTitle';
import { space } from '@/theme';
import { SHEET_GRIP_HEIGHT, SheetFrame } from './SheetFrame';

type Props = DownloadState & {
  spot: Spot;
  conditions: CurrentConditions | null | undefined;
  origin: Position | null;
  onHeightChange: (height: number) => void;
  onClose: () => void;
};

export function SpotPreviewSheet({
  spot,
  conditions,
  origin,
  onHeightChange,
  onClose,
  ...downloadState
}: Props): ReactElement {
  const { t } = useTranslation(['map', 'common']);
  const navigation = useNavigation();
  useFocusEffect(
    useCallback(() => {
      if (Platform.OS !== 'android') return undefined;
      const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
        onClose();
        return true;
      });
      return () => subscription.remove();
    }, [onClose]),
  );
  return (
    <SheetFrame enablePanDownToClose onClose={onClose}>
      <BottomSheetScrollView>
        <View
          testID="spot-preview"
          onLayout={({ nativeEvent }) =>
            onHeightChange(nativeEvent.layout.height + SHEET_GRIP_HEIGHT)
          }
          style={styles.preview}
        >
          <View style={styles.header}>
            <SpotTitle spot={spot} variant="numeralSmall" origin={origin} />
            <FavouriteToggle spotId={spot.id} />
            <IconButton icon="close" label={t('common:close')} onPress={onClose} />
          </View>
          {conditions ? (
            <>
              <RatingRow conditions={conditions} timeZone={spot.timeZone} />
              <ConditionsSummary {...conditions} facingDeg={spot.facingDeg} />
            </>
          ) : (
            <MissingConditions {...downloadState} />
          )}
          <PillButton
            label={t('openForecast')}
            onPress={() => navigation.navigate('SpotForecast', { spotId: spot.id })}
          />
        </View>
      </BottomSheetScrollView>
    </SheetFrame>
  );
}

const styles = StyleSheet.create({
  preview: { gap: space.md, paddingHorizontal: space.edge, paddingBottom: space.lg },
  header: { flexDirection: 'row', alignItems: 'center', gap: space.sm },
});
