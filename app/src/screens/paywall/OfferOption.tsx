import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Glyph } from '@/components/Glyph';
import { Touchable } from '@/components/Touchable';
import { Typography } from '@/components/Typography';
import type { Offer } from '@/services/billing/billing';
import { colors, radii, sizes, space } from '@/theme';

type Props = { offer: Offer; isSelected: boolean; onSelect: () => void };

export function OfferOption({
  offer: { planId, priceText, trialDayCount },
  isSelected,
  onSelect,
}: Props): ReactElement {
  const { t } = useTranslation('billing');
  return (
    <Touchable
      role="radio"
      aria-checked={isSelected}
      onPress={onSelect}
      style={[styles.option, isSelected && styles.selected]}
    >
      <Glyph
        name={isSelected ? 'radiobox-marked' : 'radiobox-blank'}
        color={isSelected ? colors.accent : colors.textMuted}
      />
      <View style={styles.name}>
        <Typography variant="bodyStrong">{t(`plans.${planId}`)}</Typography>
        {trialDayCount > 0 && (
          <Typography variant="smallStrong" color="accent">
            {t('trial', { count: trialDayCount })}
          </Typography>
        )}
      </View>
      <View style={styles.price}>
        <Typography variant="bodyStrong">{priceText}</Typography>
        <Typography variant="small" color="textSecondary">
          {t(`periods.${planId}`)}
        </Typography>
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  option: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    paddingHorizontal: space.lg,
    paddingVertical: space.md,
    backgroundColor: colors.panel,
    borderColor: colors.border,
    borderRadius: radii.panel,
    borderWidth: sizes.hairline,
  },
  selected: { borderColor: colors.accent },
  name: { flex: 1 },
  price: { alignItems: 'flex-end' },
});
