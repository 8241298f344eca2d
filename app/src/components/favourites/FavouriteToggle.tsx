import { useNavigation } from '@react-navigation/native';
import { selectionAsync } from 'expo-haptics';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useFavouriteActions } from '@/hooks/favourites/useFavouriteActions';
import { useFavourites } from '@/hooks/useFavourites';
import { usePlan } from '@/hooks/usePlan';
import { colors, createTint, radii } from '@/theme';
import { ConfirmDialog } from '../ConfirmDialog';
import { Glyph } from '../Glyph';
import { Touchable } from '../Touchable';

type Props = { spotId: string };

export function FavouriteToggle({ spotId }: Props): ReactElement {
  const { t } = useTranslation(['favourites', 'common']);
  const navigation = useNavigation();
  const { plan, limits } = usePlan();
  const { addSpot, removeSpot } = useFavouriteActions();
  const isFavourite = useFavourites().some((favourite) => favourite.spotId === spotId);
  const [isLimitDialogOpen, setIsLimitDialogOpen] = useState(false);

  const handleLimitReached = (): void =>
    plan === 'pro' ? setIsLimitDialogOpen(true) : navigation.navigate('Paywall');
  const toggleFavourite = (): void => {
    // Some phones have no haptic engine.
    selectionAsync().catch(() => undefined);
    void (isFavourite ? removeSpot(spotId) : addSpot(spotId, handleLimitReached));
  };

  return (
    <>
      <Touchable
        role="switch"
        aria-label={t('toggle')}
        aria-checked={isFavourite}
        onPress={toggleFavourite}
        style={[styles.toggle, isFavourite && styles.checked]}
      >
        <Glyph
          name={isFavourite ? 'heart' : 'heart-outline'}
          color={isFavourite ? colors.accent : colors.text}
        />
      </Touchable>
      {isLimitDialogOpen && (
        <ConfirmDialog
          title={t('limit.title')}
          message={t('limit.message', { limit: limits.favouriteCount })}
          confirmLabel={t('edit')}
          cancelLabel={t('common:close')}
          onConfirm={() => navigation.navigate('Favourites')}
          onClose={() => setIsLimitDialogOpen(false)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  toggle: {
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: createTint(colors.textSecondary),
    borderRadius: radii.pill,
  },
  checked: { backgroundColor: createTint(colors.accent) },
});
