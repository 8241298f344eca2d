import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { PillButton } from '@/components/PillButton';
import { Typography } from '@/components/Typography';
import { space } from '@/theme';
import { homeSizes } from '@/theme/home';
import { HeroSurface } from './HeroSurface';
import { SwellLines } from './SwellLines';

export function EmptyFavourites(): ReactElement {
  const { t } = useTranslation('favourites');
  const navigation = useNavigation();
  return (
    <HeroSurface>
      <View style={styles.illustration}>
        <SwellLines opacity={1} />
      </View>
      <Typography variant="title">{t('empty.title')}</Typography>
      <Typography color="textSecondary">{t('empty.message')}</Typography>
      <PillButton
        icon="map-outline"
        label={t('add')}
        onPress={() => navigation.navigate('Tabs', { screen: 'Map' })}
        style={styles.button}
      />
    </HeroSurface>
  );
}

const styles = StyleSheet.create({
  illustration: { height: homeSizes.emptyIllustrationHeight, marginHorizontal: -space.edge },
  button: { marginTop: space.sm },
});
