import { useScrollToTop } from '@react-navigation/native';
import { useRef, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, RefreshControl, StyleSheet, View } from 'react-native';
import { PlanLimitNote } from '@/components/favourites/PlanLimitNote';
import { ScreenLayout } from '@/components/ScreenLayout';
import { ConnectionBanner } from '@/components/spots/ConnectionBanner';
import { useFavouriteForecasts } from '@/hooks/favourites/useFavouriteForecasts';
import { useFavourites, type FavouriteSpot } from '@/hooks/useFavourites';
import { colors, space } from '@/theme';
import { EmptyFavourites } from './EmptyFavourites';
import { FavouriteCard } from './FavouriteCard';
import { FavouriteWarnings } from './FavouriteWarnings';
import { LatestSession } from './LatestSession';
import { LocationPrompt } from './LocationPrompt';
import { LogoBar } from './LogoBar';
import { NearestSpots } from './NearestSpots';

export function HomeScreen(): ReactElement {
  const { t } = useTranslation('map');
  const listRef = useRef<FlatList<FavouriteSpot>>(null);
  useScrollToTop(listRef);
  const favourites = useFavourites();
  const { forecastsBySpotId, isLoading, isRefreshing, error, refreshForecasts } =
    useFavouriteForecasts();
  const [heroSpotId] = forecastsBySpotId.keys();
  const firstLockedFavourite = favourites.find(({ isLocked }) => isLocked);
  return (
    <ScreenLayout
      isTab
      isScrollable={false}
      header={<LogoBar hasFavourites={favourites.length > 0} />}
    >
      <FlatList
        ref={listRef}
        testID="home-list"
        data={favourites}
        keyExtractor={({ spotId }) => spotId}
        renderItem={({ item }) => (
          <View style={styles.item}>
            {item === firstLockedFavourite && <PlanLimitNote />}
            <FavouriteCard
              favourite={item}
              forecast={forecastsBySpotId.get(item.spotId)}
              isHero={item.spotId === heroSpotId}
              isLoading={isLoading}
              error={error}
            />
          </View>
        )}
        initialNumToRender={4}
        windowSize={5}
        contentContainerStyle={styles.content}
        refreshControl={
          <RefreshControl
            refreshing={isRefreshing}
            tintColor={colors.accent}
            onRefresh={refreshForecasts}
          />
        }
        ListHeaderComponent={
          <View style={styles.banners}>
            <ConnectionBanner
              offlineMessage={t('offline')}
              error={error}
              onRetry={refreshForecasts}
            />
            <FavouriteWarnings />
          </View>
        }
        ListEmptyComponent={
          <View style={styles.item}>
            <EmptyFavourites />
          </View>
        }
        ListFooterComponent={
          <View style={styles.item}>
            <LatestSession />
            <NearestSpots />
            <LocationPrompt />
          </View>
        }
      />
    </ScreenLayout>
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: space.edge, paddingBottom: space.xl },
  banners: { gap: space.sm },
  item: { gap: space.md, paddingTop: space.md },
});
