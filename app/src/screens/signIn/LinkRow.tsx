import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Touchable } from '@/components/Touchable';
import { Typography } from '@/components/Typography';
import { space } from '@/theme';

type Props = { links: { label: string; onPress: () => void }[] };

export function LinkRow({ links }: Props): ReactElement {
  return (
    <View style={styles.row}>
      {links.map(({ label, onPress }) => (
        <Touchable key={label} onPress={() => onPress()} style={styles.link}>
          <Typography variant="smallStrong" color="accent" isCentered>
            {label}
          </Typography>
        </Touchable>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  // The touch targets are taller than their text, which already separates them from other content.
  row: { flexDirection: 'row', justifyContent: 'center', gap: space.xl, marginVertical: -space.sm },
  link: { flexShrink: 1, justifyContent: 'center' },
});
