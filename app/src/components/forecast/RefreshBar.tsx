import { SPOT_TIME_ZONES, type Spot } from '@alun/core';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { ForecastStatus } from '@/hooks/forecast/useForecasts';
import { useIsOnline } from '@/hooks/useIsOnline';
import { useNotices } from '@/hooks/useRuntime';
import { space } from '@/theme';
import { IconButton } from '../IconButton';
import { Typography } from '../Typography';
import { UpdatedLabel } from './UpdatedLabel';

type Props = { spot: Spot; fetchedAt: number; status: ForecastStatus; actions?: ReactNode };

/** The forecast's age and time zone, with a refresh button for those who cannot pull. */
export function RefreshBar({ spot, fetchedAt, status, actions }: Props): ReactElement {
  const { t } = useTranslation('forecast');
  const isOnline = useIsOnline();
  const { showMessage } = useNotices();
  // fetchedAt changes only when the server has recomputed, so a refresh needs its own confirmation.
  const handleRefresh = async (): Promise<void> => {
    if (await status.refreshForecasts()) showMessage(t('refresh.succeeded'));
  };
  return (
    <View style={styles.bar}>
      <View style={styles.labels}>
        <UpdatedLabel fetchedAt={fetchedAt} timeZone={spot.timeZone} />
        <Typography variant="small" color="textSecondary">
          {status.isRefreshing
            ? t('refresh.pending')
            : t('timeZone', { zone: SPOT_TIME_ZONES[spot.timeZone].abbreviation })}
        </Typography>
      </View>
      <IconButton
        icon="refresh"
        label={t('refresh.label')}
        isDisabled={status.isRefreshing || !isOnline}
        onPress={handleRefresh}
      />
      {actions}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { flexDirection: 'row', alignItems: 'center', gap: space.sm },
  labels: { flex: 1 },
});
