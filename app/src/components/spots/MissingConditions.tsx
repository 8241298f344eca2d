import { getErrorReason } from '@alun/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { useIsOnline } from '@/hooks/useIsOnline';
import { colors, sizes, space } from '@/theme';
import { Glyph } from '../Glyph';
import { Typography } from '../Typography';

export type DownloadState = { isLoading: boolean; error: Error | null };

/** Takes the place of a spot's readings when nothing covers the current hour. */
export function MissingConditions({ isLoading, error }: DownloadState): ReactElement {
  const { t } = useTranslation('map');
  const isServerReachable =
    useIsOnline() && (error === null || getErrorReason(error) === 'forecastNotFound');
  const cause = isServerReachable ? 'unavailable' : 'offline';
  return (
    <View style={styles.row}>
      {isLoading ? (
        <ActivityIndicator aria-hidden color={colors.accent} />
      ) : (
        <Glyph name="cloud-off-outline" />
      )}
      <Typography color="textSecondary" style={styles.message}>
        {t(`missingConditions.${isLoading ? 'loading' : cause}`)}
      </Typography>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { minHeight: sizes.touchTarget, flexDirection: 'row', alignItems: 'center', gap: space.md },
  message: { flex: 1 },
});
