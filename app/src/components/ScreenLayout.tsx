import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View, type RefreshControlProps } from 'react-native';
import { KeyboardAwareScrollView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { colors, sizes, space } from '@/theme';
import { ScreenHeader, type ScreenHeaderProps } from './ScreenHeader';

type Props = ScreenHeaderProps & {
  children: ReactNode;
  /** Replaces the standard header; null removes it. */
  header?: ReactNode;
  /** Drawn behind the header and the content, under the status bar too. */
  background?: ReactNode;
  /** False when the children scroll themselves, as a list does; they then get no padding. */
  isScrollable?: boolean;
  refreshControl?: ReactElement<RefreshControlProps>;
  /** Stays fixed below the content. */
  footer?: ReactNode;
};

/** Safe areas, the header, and padded content that stays clear of the keyboard. */
export function ScreenLayout({
  children,
  header,
  background,
  isScrollable = true,
  refreshControl,
  footer,
  ...headerProps
}: Props): ReactElement {
  const insets = useSafeAreaInsets();
  // The tab bar covers the bottom inset.
  const paddingBottom = headerProps.isTab ? 0 : insets.bottom;
  return (
    <View style={[styles.screen, { paddingTop: insets.top, paddingBottom }]}>
      {background}
      {header === undefined ? <ScreenHeader {...headerProps} /> : header}
      {isScrollable ? (
        <KeyboardAwareScrollView
          tabIndex={0}
          bottomOffset={2 * sizes.control}
          keyboardShouldPersistTaps="handled"
          refreshControl={refreshControl}
          contentContainerStyle={styles.content}
        >
          {children}
        </KeyboardAwareScrollView>
      ) : (
        <View style={styles.body}>{children}</View>
      )}
      {footer ? <View style={styles.footer}>{footer}</View> : null}
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, backgroundColor: colors.canvas },
  body: { flex: 1 },
  content: {
    flexGrow: 1,
    gap: space.md,
    paddingHorizontal: space.edge,
    paddingTop: space.xs,
    paddingBottom: space.xxl,
  },
  footer: {
    gap: space.sm,
    paddingHorizontal: space.edge,
    paddingVertical: space.md,
    borderTopColor: colors.border,
    borderTopWidth: sizes.hairline,
  },
});
