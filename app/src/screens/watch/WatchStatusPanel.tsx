import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Glyph } from '@/components/Glyph';
import { Panel } from '@/components/Panel';
import { StatusTag } from '@/components/StatusTag';
import { Typography } from '@/components/Typography';
import type { WatchStatus } from '@/hooks/watch/useWatchConnection';
import { colors, createTint, radii, sizes, space } from '@/theme';

type Props = { status: WatchStatus };

const STATUS_COLORS: Record<WatchStatus, string> = {
  checking: colors.textSecondary,
  unsupported: colors.info,
  notPaired: colors.warning,
  appNotInstalled: colors.warning,
  paired: colors.accent,
  reachable: colors.success,
};

export function WatchStatusPanel({ status }: Props): ReactElement {
  const { t } = useTranslation('watch');
  const color = STATUS_COLORS[status];
  return (
    <Panel style={styles.panel}>
      <View style={[styles.illustration, { backgroundColor: createTint(color) }]}>
        <Glyph name="watch-variant" size={sizes.iconLarge} color={color} />
      </View>
      <View style={styles.texts}>
        <StatusTag label={t(`status.${status}.label`)} color={color} />
        <Typography variant="small" color="textSecondary">
          {t(`status.${status}.description`)}
        </Typography>
      </View>
    </Panel>
  );
}

const styles = StyleSheet.create({
  panel: { flexDirection: 'row', alignItems: 'center', gap: space.lg },
  illustration: {
    width: sizes.row,
    height: sizes.row,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.panel,
  },
  texts: { flex: 1, gap: space.sm },
});
