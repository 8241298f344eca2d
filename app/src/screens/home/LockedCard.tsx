import type { Spot } from '@alun/core';
import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Glyph } from '@/components/Glyph';
import { Panel } from '@/components/Panel';
import { SpotTitle } from '@/components/spots/SpotTitle';
import { Typography } from '@/components/Typography';
import { colors, sizes, space } from '@/theme';

type Props = { spot: Spot };

/** A favourite beyond the plan's limit. */
export function LockedCard({ spot }: Props): ReactElement {
  const { t } = useTranslation('favourites');
  const navigation = useNavigation();
  return (
    <Panel testID="locked-card" onPress={() => navigation.navigate('Paywall')} style={styles.card}>
      <SpotTitle spot={spot} variant="bodyStrong" color="textMuted" />
      <Glyph name="lock-outline" size={sizes.iconSmall} color={colors.textMuted} />
      <Typography variant="smallStrong" color="textMuted">
        {t('locked')}
      </Typography>
    </Panel>
  );
}

const styles = StyleSheet.create({
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.xs,
    paddingVertical: space.md,
    backgroundColor: colors.transparent,
  },
});
