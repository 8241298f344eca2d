import { computeDistancePerStrokeM, type SessionDetails } from '@alun/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Panel } from '@/components/Panel';
import { Readout } from '@/components/Readout';
import { Typography } from '@/components/Typography';
import { useFormat } from '@/hooks/useFormat';
import { space } from '@/theme';

type Props = Pick<SessionDetails, 'strokes'>;

export function PaddlingPanel({ strokes }: Props): ReactElement {
  const { t } = useTranslation('sessions');
  const { formatNumber, formatDistance } = useFormat();
  if (strokes === null) {
    return (
      <Panel>
        <Typography variant="caption">{t('insights.strokes')}</Typography>
        <Typography color="textSecondary">{t('insights.noMotionData')}</Typography>
      </Panel>
    );
  }
  return (
    <Panel>
      <View style={styles.readouts}>
        <Readout
          caption={t('insights.strokes')}
          value={formatNumber(strokes.length)}
          testID="stroke-count"
          style={styles.readout}
        />
        <Readout
          caption={t('insights.perStroke')}
          {...formatDistance(computeDistancePerStrokeM(strokes), 2)}
          testID="stroke-distance"
          style={styles.readout}
        />
      </View>
      <Typography variant="small" color="textSecondary">
        {t('insights.strokeDefinition')}
      </Typography>
    </Panel>
  );
}

const styles = StyleSheet.create({
  readouts: { flexDirection: 'row', alignItems: 'flex-end', gap: space.md },
  readout: { flex: 1 },
});
