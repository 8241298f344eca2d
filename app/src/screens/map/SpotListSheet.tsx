import type { Position, Spot } from '@alun/core';
import { BottomSheetFlatList, type BottomSheetFlatListMethods } from '@gorhom/bottom-sheet';
import { useEffect, useRef, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Glyph } from '@/components/Glyph';
import { MessageView } from '@/components/MessageView';
import { RatingLegend } from '@/components/spots/RatingLegend';
import { SpotRow } from '@/components/spots/SpotRow';
import { Touchable } from '@/components/Touchable';
import { Typography } from '@/components/Typography';
import type { ConditionsBySpotId } from '@/hooks/map/useSummaryConditions';
import { colors, sizes, space } from '@/theme';
import { mapSizes } from '@/theme/map';
import { SheetFrame, SheetGrip } from './SheetFrame';

type Props = {
  title: string;
  spots: Spot[];
  conditionsBySpotId: ConditionsBySpotId;
  isLoading: boolean;
  origin: Position | null;
  snapIndex: number;
  onSnapIndexChange: (snapIndex: number) => void;
  onSelectSpot: (spot: Spot) => void;
};

const SNAP_POINTS = [mapSizes.collapsedSheetHeight, mapSizes.listSheetHeight, '100%'];
export const DEFAULT_SNAP_INDEX = 1;
export const EXPANDED_SNAP_INDEX = 2;

function RowSeparator(): ReactElement {
  return <View style={styles.separator} />;
}

export function SpotListSheet({
  title,
  spots,
  conditionsBySpotId,
  isLoading,
  origin,
  snapIndex,
  onSnapIndexChange,
  onSelectSpot,
}: Props): ReactElement {
  const { t } = useTranslation('map');
  const isExpanded = snapIndex === EXPANDED_SNAP_INDEX;
  const listRef = useRef<BottomSheetFlatListMethods>(null);
  useEffect(() => {
    listRef.current?.scrollToOffset({ offset: 0, animated: false });
  }, [spots]);
  return (
    <SheetFrame
      index={snapIndex}
      snapPoints={SNAP_POINTS}
      enableDynamicSizing={false}
      // The library ignores a change of `index` during the mount animation.
      animateOnMount={false}
      handleComponent={null}
      onChange={onSnapIndexChange}
    >
      <View style={styles.header}>
        <Touchable
          aria-expanded={isExpanded}
          onPress={() => onSnapIndexChange(isExpanded ? DEFAULT_SNAP_INDEX : EXPANDED_SNAP_INDEX)}
        >
          <SheetGrip />
          <View style={styles.titleRow}>
            <Typography variant="heading" aria-live="polite" style={styles.title}>
              {title}
            </Typography>
            <Glyph name={isExpanded ? 'chevron-down' : 'chevron-up'} />
          </View>
        </Touchable>
        <RatingLegend />
      </View>
      <BottomSheetFlatList
        ref={listRef}
        testID="spot-list"
        data={spots}
        extraData={conditionsBySpotId}
        renderItem={({ item }: { item: Spot }) => (
          <View style={styles.row}>
            <SpotRow
              spot={item}
              conditions={conditionsBySpotId.get(item.id)}
              isLoading={isLoading}
              origin={origin}
              onPress={onSelectSpot}
            />
          </View>
        )}
        windowSize={3}
        keyboardDismissMode="on-drag"
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.list}
        ItemSeparatorComponent={RowSeparator}
        ListEmptyComponent={
          <MessageView
            icon="map-search-outline"
            title={t('noResults.title')}
            message={t('noResults.message')}
          />
        }
      />
    </SheetFrame>
  );
}

const styles = StyleSheet.create({
  header: {
    gap: space.xs,
    paddingHorizontal: space.edge,
    paddingBottom: space.md,
    borderBottomColor: colors.border,
    borderBottomWidth: sizes.hairline,
  },
  titleRow: { flexDirection: 'row', alignItems: 'center' },
  title: { flex: 1 },
  list: { paddingHorizontal: space.xs, paddingBottom: space.lg },
  // The sheet's background is a sibling, which contrast checks cannot find for rows out of view.
  row: { backgroundColor: colors.canvas },
  separator: { height: sizes.hairline, marginHorizontal: space.lg, backgroundColor: colors.border },
});
