import type { SessionTotals } from '@alun/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useFormat } from '@/hooks/useFormat';
import { space } from '@/theme';
import { Panel } from '../Panel';
import { Readout } from '../Readout';

interface Cell {
  name: 'sessions' | 'hours' | 'waves' | 'longestRide' | 'topSpeed' | 'distance';
  value: string;
  unit?: string;
}

type Props = { totals: SessionTotals; leadingCells?: readonly Cell[] };

/** The wave totals of a session or a period, two per row. */
export function TotalsGrid({ totals, leadingCells = [] }: Props): ReactElement {
  const { t } = useTranslation('sessions');
  const { formatNumber, formatSeconds, formatSpeed, formatDistance } = useFormat();
  const hasWaves = totals.waveCount > 0;
  const cells: Cell[] = [
    ...leadingCells,
    { name: 'waves', value: formatNumber(totals.waveCount) },
    { name: 'longestRide', ...formatSeconds(hasWaves ? totals.longestRideS : null) },
    { name: 'topSpeed', ...formatSpeed(hasWaves ? totals.topSpeedKmh : null, 1) },
    { name: 'distance', ...formatDistance(totals.distanceM) },
  ];
  return (
    <View style={styles.grid}>
      {cells.map(({ name, value, unit }) => (
        <Panel key={name} style={styles.cell}>
          <Readout
            caption={t(`totals.${name}`)}
            value={value}
            unit={unit}
            color={name === 'waves' ? 'accent' : 'text'}
            testID={`total-${name}`}
          />
        </Panel>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', gap: space.md },
  cell: { flexGrow: 1, flexBasis: '40%', justifyContent: 'flex-end', paddingRight: space.xs },
});
