import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { space } from '@/theme';
import { Typography } from './Typography';

type Props = { title: string; accessory?: ReactNode };

export function SectionHeading({ title, accessory }: Props): ReactElement {
  return (
    <View style={styles.row}>
      <Typography role="heading" aria-level={2} variant="caption" style={styles.title}>
        {title}
      </Typography>
      {accessory}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: space.sm, marginTop: space.md },
  title: { flex: 1 },
});
