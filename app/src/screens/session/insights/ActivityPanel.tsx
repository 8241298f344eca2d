import type { SurfActivity } from '@alun/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Panel } from '@/components/Panel';
import { Readout } from '@/components/Readout';
import { Typography } from '@/components/Typography';
import { useFormat } from '@/hooks/useFormat';
import { radii, space } from '@/theme';
import { activityColors, sessionSizes } from '@/theme/sessions';

type Props = {
  durationS: number;
  activityDurationsS: Record<SurfActivity, number>;
  hasMotionData: boolean;
};

export function ActivityPanel({
  durationS,
  activityDurationsS,
  hasMotionData,
}: Props): ReactElement {
  const { t } = useTranslation('sessions');
  const { formatDuration, formatNumber } = useFormat();
  const activities: SurfActivity[] = ['riding', 'paddling', 'waiting'];
  if (activityDurationsS.transport > 0) activities.push('transport');
  const getPercent = (activity: SurfActivity): number =>
    durationS > 0 ? (100 * activityDurationsS[activity]) / durationS : 0;

  return (
    <Panel>
      <Readout caption={t('insights.duration')} size="small" value={formatDuration(durationS)} />
      <View style={styles.bar}>
        {activities.map((activity) => (
          <View
            key={activity}
            style={{ width: `${getPercent(activity)}%`, backgroundColor: activityColors[activity] }}
          />
        ))}
      </View>
      {activities.map((activity) => (
        <View key={activity} accessible testID={`activity-${activity}`} style={styles.row}>
          <View style={[styles.swatch, { backgroundColor: activityColors[activity] }]} />
          <Typography style={styles.label}>{t(`insights.activities.${activity}`)}</Typography>
          <Typography variant="smallStrong" isTabular>
            {formatDuration(activityDurationsS[activity])}
          </Typography>
          <Typography variant="small" color="textSecondary" isTabular style={styles.percent}>
            {`${formatNumber(getPercent(activity))}%`}
          </Typography>
        </View>
      ))}
      {!hasMotionData && (
        <Typography variant="small" color="textSecondary">
          {t('insights.paddlingFromSpeed')}
        </Typography>
      )}
    </Panel>
  );
}

const { activityBarHeight, legendSwatch } = sessionSizes;

const styles = StyleSheet.create({
  bar: {
    height: activityBarHeight,
    flexDirection: 'row',
    overflow: 'hidden',
    borderRadius: radii.pill,
  },
  row: { flexDirection: 'row', alignItems: 'center', gap: space.sm },
  swatch: { width: legendSwatch, height: legendSwatch, borderRadius: radii.pill },
  label: { flex: 1 },
  percent: { minWidth: space.xxl, textAlign: 'right' },
});
