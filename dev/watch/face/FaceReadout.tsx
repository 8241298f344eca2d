import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Typography } from '@/components/Typography';
import { space } from '@/theme';

type Props = { value: string; unit?: string; caption?: string };

/** The one large number of a watch screen. */
export function FaceReadout({ value, unit, caption }: Props): ReactElement {
  return (
    <View style={styles.readout}>
      <View style={styles.row}>
        <Typography testID="watch-readout" variant="numeralLarge" style={styles.value}>
          {value}
        </Typography>
        {unit !== undefined && (
          <Typography variant="numeralSmall" color="textSecondary">
            {unit}
          </Typography>
        )}
      </View>
      {caption !== undefined && <Typography variant="caption">{caption}</Typography>}
    </View>
  );
}

const styles = StyleSheet.create({
  readout: { alignItems: 'center' },
  row: { flexDirection: 'row', alignItems: 'baseline', gap: space.xs },
  value: { fontSize: 76, lineHeight: 78 },
});
