import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Modal, ScrollView, StyleSheet, View } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useDialogRegistration } from '@/hooks/useDialogRegistration';
import { colors, radii, sizes, space } from '@/theme';
import { IconButton } from './IconButton';
import { Typography } from './Typography';

type Props = {
  title: string;
  onClose: () => void;
  children: ReactNode;
  /** A 'sheet' sits at the bottom edge and has a close button. */
  presentation?: 'alert' | 'sheet';
  /** False when the children scroll themselves; the dialog then takes its full height. */
  isScrollable?: boolean;
  footer?: ReactNode;
};

/** Open while it is mounted. iOS presents one at a time, so swap its content between steps. */
export function Dialog({
  title,
  onClose,
  children,
  presentation = 'alert',
  isScrollable = true,
  footer,
}: Props): ReactElement {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  useDialogRegistration();
  const isSheet = presentation === 'sheet';
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      // iOS refuses to present or dismiss a modal while another transition runs.
      animationType="none"
      aria-label={title}
      onRequestClose={onClose}
    >
      <KeyboardAvoidingView
        behavior="padding"
        style={[styles.overlay, isSheet && styles.sheetOverlay]}
      >
        <View
          aria-hidden
          onStartShouldSetResponder={() => true}
          onResponderRelease={onClose}
          style={StyleSheet.absoluteFill}
        />
        <View
          style={[
            styles.surface,
            isSheet ? [styles.sheet, { paddingBottom: insets.bottom + space.edge }] : styles.alert,
            !isScrollable && styles.filled,
          ]}
        >
          <View style={styles.header}>
            <Typography role="heading" variant="heading" style={styles.filled}>
              {title}
            </Typography>
            {isSheet && <IconButton icon="close" label={t('close')} onPress={onClose} />}
          </View>
          {isScrollable ? (
            <ScrollView
              tabIndex={0}
              keyboardShouldPersistTaps="handled"
              style={styles.scroll}
              contentContainerStyle={styles.content}
            >
              {children}
            </ScrollView>
          ) : (
            children
          )}
          {footer ? <View style={styles.footer}>{footer}</View> : null}
        </View>
      </KeyboardAvoidingView>
    </Modal>
  );
}

const styles = StyleSheet.create({
  overlay: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: colors.scrim,
  },
  sheetOverlay: { justifyContent: 'flex-end' },
  surface: {
    maxHeight: '88%',
    gap: space.md,
    padding: space.edge,
    backgroundColor: colors.canvas,
    borderColor: colors.border,
    borderWidth: sizes.hairline,
  },
  alert: { width: '88%', maxWidth: sizes.dialogMaxWidth, borderRadius: radii.hero },
  sheet: {
    width: '100%',
    maxWidth: sizes.sheetMaxWidth,
    borderTopLeftRadius: radii.hero,
    borderTopRightRadius: radii.hero,
  },
  filled: { flex: 1 },
  header: { flexDirection: 'row', alignItems: 'center', gap: space.md },
  scroll: { flexGrow: 0, outlineWidth: 0, outlineStyle: 'solid' },
  content: { gap: space.md },
  footer: { gap: space.sm, marginTop: space.xs },
});
