import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { IconButton } from '@/components/IconButton';
import { Panel } from '@/components/Panel';
import { Typography } from '@/components/Typography';
import { useFavouriteActions } from '@/hooks/favourites/useFavouriteActions';
import type { FavouriteSpot } from '@/hooks/useFavourites';

type Props = { favourite: FavouriteSpot };

/** A favourite whose spot is inactive, or missing from the phone's catalogue. */
export function UnavailableCard({ favourite: { spotId, spot } }: Props): ReactElement {
  const { t } = useTranslation('favourites');
  const { removeSpot } = useFavouriteActions();
  const name = spot?.name ?? t('unknown.name');
  return (
    <Panel style={styles.card}>
      <View style={styles.texts}>
        <Typography variant="bodyStrong">{name}</Typography>
        <Typography variant="small" color="textSecondary">
          {t(spot ? 'inactive.message' : 'unknown.message')}
        </Typography>
      </View>
      <IconButton
        icon="trash-can-outline"
        label={t('remove.label', { name })}
        onPress={() => void removeSpot(spotId)}
      />
    </Panel>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'center' },
  texts: { flex: 1 },
});
