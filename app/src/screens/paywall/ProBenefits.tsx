import { PLAN_LIMITS } from '@alun/core';
import { LinearGradient } from 'expo-linear-gradient';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Glyph, type GlyphName } from '@/components/Glyph';
import { Typography } from '@/components/Typography';
import { colors, gradients, radii, space } from '@/theme';

export function ProBenefits(): ReactElement {
  const { t } = useTranslation('billing');
  const benefits: { icon: GlyphName; text: string }[] = [
    {
      icon: 'calendar-range',
      text: t('benefits.forecast', { count: PLAN_LIMITS.pro.forecastDayCount }),
    },
    {
      icon: 'heart-outline',
      text: t('benefits.favourites', { count: PLAN_LIMITS.pro.favouriteCount }),
    },
    { icon: 'cloud-check-outline', text: t('benefits.history') },
    { icon: 'chart-bar', text: t('benefits.stats') },
  ];
  return (
    <LinearGradient colors={gradients.hero} style={styles.hero}>
      <Typography variant="numeralSmall" style={styles.headline}>
        {t('headline')}
      </Typography>
      {benefits.map(({ icon, text }) => (
        <View key={icon} style={styles.benefit}>
          <Glyph name={icon} color={colors.accent} />
          <Typography style={styles.text}>{text}</Typography>
        </View>
      ))}
    </LinearGradient>
  );
}

const styles = StyleSheet.create({
  hero: { gap: space.sm, padding: space.edge, borderRadius: radii.hero },
  headline: { marginBottom: space.xs },
  benefit: { flexDirection: 'row', gap: space.md },
  text: { flex: 1 },
});
