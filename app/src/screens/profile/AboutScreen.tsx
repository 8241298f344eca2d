import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Linking, StyleSheet, View } from 'react-native';
import { Banner } from '@/components/Banner';
import { BrandMark } from '@/components/BrandMark';
import { ListGroup } from '@/components/ListGroup';
import { ListRow } from '@/components/ListRow';
import { ScreenLayout } from '@/components/ScreenLayout';
import { SectionHeading } from '@/components/SectionHeading';
import { Typography } from '@/components/Typography';
import { useNotices, useServices } from '@/hooks/useRuntime';
import type { ScreenProps } from '@/navigation/routes';
import { sizes, space } from '@/theme';
import { version } from '../../../package.json';

/** The licences prescribe these attributions, so they are not translated. */
const ATTRIBUTIONS = [
  ['tides', 'TICON-4 (Hart-Davis, Dettmering and Seitz, 2025), Neaps tide database, CC BY 4.0'],
  ['waves', 'Generated using E.U. Copernicus Marine Service Information; doi:10.48670/moi-00022'],
  [
    'wind',
    'Contains modified Copernicus Climate Change Service information (ERA5). Generated using E.U. Copernicus Marine Service Information; doi:10.48670/moi-00183',
  ],
  ['waterTemperature', 'NOAA OISST v2.1, NOAA ERSST v5'],
  ['maps', '© Mapbox, © OpenStreetMap contributors (ODbL)'],
  ['design', 'Inter (SIL OFL 1.1), Material Design Icons (Apache 2.0)'],
] as const;

export function AboutScreen({ navigation }: ScreenProps<'About'>): ReactElement {
  const { t } = useTranslation(['profile', 'common', 'legal']);
  const { contactEmail } = useServices().operator;
  const { showError } = useNotices();
  return (
    <ScreenLayout title={t('about.title')}>
      <View style={styles.identity}>
        <BrandMark size={sizes.illustration} />
        <Typography variant="title">{t('common:appName')}</Typography>
        <Typography color="textSecondary" isCentered>
          {t('about.meaning')}
        </Typography>
        <Typography variant="small" color="textMuted">
          {t('about.version', { version })}
        </Typography>
      </View>
      <Banner message={t('about.safety')} />
      <ListGroup>
        {(['privacy', 'terms'] as const).map((document) => (
          <ListRow
            key={document}
            title={t(`legal:${document}.title`)}
            onPress={() => navigation.navigate('Legal', { document })}
          />
        ))}
        <ListRow
          title={t('about.contact')}
          subtitle={contactEmail}
          onPress={() => Linking.openURL(`mailto:${contactEmail}`).catch(showError)}
        />
      </ListGroup>
      <SectionHeading title={t('about.credits')} />
      <ListGroup>
        {ATTRIBUTIONS.map(([source, attribution]) => (
          <ListRow key={source} title={t(`about.sources.${source}`)} subtitle={attribution} />
        ))}
      </ListGroup>
    </ScreenLayout>
  );
}

const styles = StyleSheet.create({
  identity: { alignItems: 'center', gap: space.xs, paddingBottom: space.md },
});
