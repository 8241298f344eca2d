import { Children, isValidElement, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { colors, sizes } from '@/theme';
import { Panel } from './Panel';

type Props = { children: ReactNode };

/** A panel of ListRow children with dividers between them. */
export function ListGroup({ children }: Props): ReactElement {
  return (
    <Panel style={styles.group}>
      {Children.toArray(children)
        .filter(isValidElement)
        .map((child, index) => (
          <View key={child.key} style={index > 0 && styles.divided}>
            {child}
          </View>
        ))}
    </Panel>
  );
}

const styles = StyleSheet.create({
  group: { gap: 0, padding: 0, overflow: 'hidden' },
  divided: { borderTopColor: colors.border, borderTopWidth: sizes.hairline },
});
