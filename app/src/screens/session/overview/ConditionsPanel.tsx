import type { Session } from '@alun/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { ConditionsSummary } from '@/components/forecast/ConditionsSummary';
import { ListGroup } from '@/components/ListGroup';
import { ListRow } from '@/components/ListRow';
import { Readout } from '@/components/Readout';
import { Typography } from '@/components/Typography';
import { useHasPendingConditions } from '@/hooks/sessions/useHasPendingConditions';
import { useFormat } from '@/hooks/useFormat';
import { useSpot } from '@/hooks/useSpots';
import { space } from '@/theme';

type Props = { session: Session };

export function ConditionsPanel({ session }: Props): ReactElement {
  const { t } = useTranslation('sessions');
  const { formatTemperature } = useFormat();
  const { id, spotId, conditionsSnapshot, measuredWaterTempC } = session;
  const spot = useSpot(spotId);
  const absenceReason = useHasPendingConditions(id) ? 'pending' : 'unavailable';
  return (
    <ListGroup>
      <View style={styles.summary}>
        {conditionsSnapshot === null ? (
          <Typography color="textSecondary">
            {t(`conditions.${spotId === null ? 'noSpot' : absenceReason}`)}
          </Typography>
        ) : (
          <ConditionsSummary hour={conditionsSnapshot} facingDeg={spot?.facingDeg ?? null} />
        )}
      </View>
      {measuredWaterTempC !== null && (
        <View>
          <ListRow
            icon="thermometer-water"
            title={t('conditions.measured')}
            accessory={<Readout size="small" {...formatTemperature(measuredWaterTempC, 1)} />}
          />
          <Typography variant="small" color="textSecondary" style={styles.note}>
            {t('conditions.measuredNote')}
          </Typography>
        </View>
      )}
    </ListGroup>
  );
}

const styles = StyleSheet.create({
  summary: { padding: space.lg },
  note: { paddingHorizontal: space.lg, paddingBottom: space.md },
});
