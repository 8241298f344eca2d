import { DATA_CATEGORIES, type DataCategory } from '@alun/core';
import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { ErrorBanner } from '@/components/ErrorBanner';
import { Glyph } from '@/components/Glyph';
import { Panel } from '@/components/Panel';
import { Typography } from '@/components/Typography';
import { usePhoneCounts, type PhoneCounts } from '@/hooks/accountData/useDataCounts';
import { useBillingRecord } from '@/hooks/billing/useBillingRecord';
import { useCurrentUser } from '@/hooks/signIn/useCurrentUser';
import { useFavourites } from '@/hooks/useFavourites';
import { usePlan } from '@/hooks/usePlan';
import { colors, space } from '@/theme';
import { CATEGORY_ICONS } from './dataIcons';

function useCategorySummaries(counts: PhoneCounts | undefined): Record<DataCategory, string[]> {
  const { t } = useTranslation(['accountData', 'profile']);
  const user = useCurrentUser();
  const { plan } = usePlan();
  const { purchases } = useBillingRecord();
  const favourites = useFavourites();
  return {
    health: counts
      ? [
          t('summary.sessions', { count: counts.sessionCount }),
          t('summary.waves', { count: counts.waveCount }),
        ]
      : [],
    purchases: [t(`profile:plan.${plan}`), t('summary.purchases', { count: purchases.length })],
    location: counts ? [t('summary.spots', { count: counts.spotCount })] : [],
    contactInfo: user
      ? [user.email, user.phoneNumber].flatMap((text) => text ?? [])
      : [t('summary.none')],
    userContent: [
      ...(counts ? [t('summary.notes', { count: counts.noteCount })] : []),
      t('summary.favourites', { count: favourites.length }),
    ],
    identifiers: [user?.userId ?? t('summary.noAccount')],
  };
}

export function CategoryGrid(): ReactElement {
  const { t } = useTranslation('accountData');
  const navigation = useNavigation();
  const { data: counts, error, refetch } = usePhoneCounts();
  const summaries = useCategorySummaries(counts);
  return (
    <>
      <ErrorBanner error={error} onRetry={refetch} />
      <View style={styles.grid}>
        {DATA_CATEGORIES.map((category) => (
          <Panel
            key={category}
            style={styles.card}
            onPress={() => navigation.navigate('DataCategory', { category })}
          >
            <View style={styles.icons}>
              <Glyph name={CATEGORY_ICONS[category]} color={colors.accent} />
              <Glyph name="chevron-right" color={colors.textMuted} />
            </View>
            <View>
              <Typography variant="bodyStrong">{t(`categories.${category}.title`)}</Typography>
              {summaries[category].map((line) => (
                <Typography key={line} variant="small" color="textSecondary" numberOfLines={1}>
                  {line}
                </Typography>
              ))}
            </View>
          </Panel>
        ))}
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', gap: space.md },
  card: {
    flexGrow: 1,
    flexShrink: 1,
    flexBasis: '40%',
    justifyContent: 'flex-start',
    gap: space.sm,
  },
  icons: { flexDirection: 'row', justifyContent: 'space-between' },
});
