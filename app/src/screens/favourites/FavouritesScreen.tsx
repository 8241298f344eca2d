import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, StyleSheet, View } from 'react-native';
import { ConfirmDialog } from '@/components/ConfirmDialog';
import { PlanLimitNote } from '@/components/favourites/PlanLimitNote';
import { MessageView } from '@/components/MessageView';
import { PillButton } from '@/components/PillButton';
import { ScreenLayout } from '@/components/ScreenLayout';
import { useFavouriteActions } from '@/hooks/favourites/useFavouriteActions';
import { useFavourites, type FavouriteSpot } from '@/hooks/useFavourites';
import { usePlan } from '@/hooks/usePlan';
import type { ScreenProps } from '@/navigation/routes';
import { space } from '@/theme';
import { FavouriteRow } from './FavouriteRow';

export function FavouritesScreen({ navigation }: ScreenProps<'Favourites'>): ReactElement {
  const { t } = useTranslation('favourites');
  const favourites = useFavourites();
  const limit = usePlan().limits.favouriteCount;
  const { removeSpot, reorderSpots } = useFavouriteActions();
  const [pendingRemoval, setPendingRemoval] = useState<FavouriteSpot | null>(null);

  const getName = ({ spot }: FavouriteSpot): string => spot?.name ?? t('unknown.name');
  const moveFavourite = (index: number, targetIndex: number): void => {
    const spotIds = favourites.map(({ spotId }) => spotId);
    spotIds.splice(targetIndex, 0, ...spotIds.splice(index, 1));
    void reorderSpots(spotIds);
  };

  return (
    <ScreenLayout
      title={t('title')}
      subtitle={t(favourites.length > limit ? 'usageOverLimit' : 'usage', {
        favouriteCount: favourites.length,
        limit,
      })}
      isScrollable={false}
      footer={
        <PillButton
          icon="plus"
          label={t('add')}
          variant={favourites.length === 0 ? 'primary' : 'secondary'}
          onPress={() => navigation.popTo('Tabs', { screen: 'Map' })}
        />
      }
    >
      <FlatList
        data={favourites}
        keyExtractor={({ spotId }) => spotId}
        renderItem={({ item, index }) => (
          <View style={styles.item}>
            {index === limit && <PlanLimitNote />}
            <FavouriteRow
              favourite={item}
              name={getName(item)}
              index={index}
              isLast={index === favourites.length - 1}
              onMove={(targetIndex) => moveFavourite(index, targetIndex)}
              onRemove={() => setPendingRemoval(item)}
            />
          </View>
        )}
        windowSize={3}
        contentContainerStyle={styles.content}
        ListEmptyComponent={
          <MessageView icon="heart-outline" title={t('empty.title')} message={t('empty.message')} />
        }
      />
      {pendingRemoval && (
        <ConfirmDialog
          title={t('remove.title', { name: getName(pendingRemoval) })}
          message={t('remove.message')}
          confirmLabel={t('remove.confirm')}
          isDestructive
          onConfirm={() => removeSpot(pendingRemoval.spotId)}
          onClose={() => setPendingRemoval(null)}
        />
      )}
    </ScreenLayout>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, paddingHorizontal: space.edge },
  item: { gap: space.sm, paddingBottom: space.sm },
});
