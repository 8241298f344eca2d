import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { KeyboardAwareScrollView } from 'react-native-keyboard-controller';
import { listStyles } from '@/components/sessions/listLayout';
import { sizes, space } from '@/theme';

type Props = { children: ReactNode };

/** Each tab has its own, so it opens at its top. */
export function TabScrollView({ children }: Props): ReactElement {
  return (
    <KeyboardAwareScrollView
      tabIndex={0}
      bottomOffset={3 * sizes.control}
      keyboardDismissMode="interactive"
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={[listStyles.content, styles.content]}
    >
      {children}
    </KeyboardAwareScrollView>
  );
}

const styles = StyleSheet.create({ content: { gap: space.md, paddingTop: space.md } });
