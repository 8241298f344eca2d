import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { BrandMark } from '@/components/BrandMark';
import { IconButton } from '@/components/IconButton';
import { Typography } from '@/components/Typography';
import { sizes, space } from '@/theme';

type Props = { hasFavourites: boolean };

export function LogoBar({ hasFavourites }: Props): ReactElement {
  const { t } = useTranslation(['favourites', 'common']);
  const navigation = useNavigation();
  return (
    <View style={styles.bar}>
      <BrandMark />
      <Typography role="heading" variant="title" style={styles.name}>
        {t('common:appName')}
      </Typography>
      {hasFavourites && (
        <>
          <IconButton
            icon="playlist-edit"
            label={t('edit')}
            onPress={() => navigation.navigate('Favourites')}
          />
          <IconButton
            icon="plus"
            label={t('add')}
            onPress={() => navigation.navigate('Tabs', { screen: 'Map' })}
          />
        </>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {
    minHeight: sizes.touchTarget + 2 * space.md,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    paddingHorizontal: space.edge,
  },
  name: { flex: 1 },
});
