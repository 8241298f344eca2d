import { useEffect, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useStore } from 'zustand';
import { useErrorMessage } from '@/hooks/useErrorMessage';
import { useNotices } from '@/hooks/useRuntime';
import { colors, radii, sizes, space } from '@/theme';
import { Banner } from './Banner';

const DISPLAY_DURATIONS_MS = { message: 4000, error: 10_000 };

export function NoticeToast(): ReactElement | null {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const getErrorMessage = useErrorMessage();
  const { current, dismissNotice } = useNotices();
  const notice = useStore(current);
  const message = notice?.kind === 'error' ? getErrorMessage(notice.error) : notice?.text;

  useEffect(() => {
    if (notice === null || message === undefined) return undefined;
    AccessibilityInfo.announceForAccessibility(message);
    const timer = setTimeout(dismissNotice, DISPLAY_DURATIONS_MS[notice.kind]);
    return () => clearTimeout(timer);
  }, [notice, message, dismissNotice]);

  if (notice === null || message === undefined) return null;
  return (
    <View
      aria-live="polite"
      style={[styles.toast, { bottom: insets.bottom + sizes.row + space.edge }]}
    >
      <Banner
        tone={notice.kind === 'error' ? 'danger' : 'info'}
        message={message}
        action={{ label: t('dismiss'), onPress: dismissNotice }}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  toast: {
    position: 'absolute',
    left: space.edge,
    right: space.edge,
    backgroundColor: colors.raised,
    borderRadius: radii.control,
  },
});
