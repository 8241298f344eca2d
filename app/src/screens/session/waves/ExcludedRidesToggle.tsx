import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Glyph } from '@/components/Glyph';
import { listStyles } from '@/components/sessions/listLayout';
import { Touchable } from '@/components/Touchable';
import { Typography } from '@/components/Typography';
import { colors, radii, space } from '@/theme';

type Props = { rideCount: number; isExpanded: boolean; onChange: (isExpanded: boolean) => void };

export function ExcludedRidesToggle({ rideCount, isExpanded, onChange }: Props): ReactElement {
  const { t } = useTranslation('sessions');
  return (
    <Touchable
      aria-expanded={isExpanded}
      onPress={() => onChange(!isExpanded)}
      style={[listStyles.row, styles.toggle]}
    >
      <Typography variant="bodyStrong" style={styles.title}>
        {t('waves.notCounted')}
      </Typography>
      <Typography variant="bodyStrong" color="textSecondary">
        {rideCount}
      </Typography>
      <Glyph name={isExpanded ? 'chevron-up' : 'chevron-down'} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  toggle: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    paddingHorizontal: space.lg,
    backgroundColor: colors.raised,
    borderRadius: radii.control,
  },
  title: { flex: 1 },
});
