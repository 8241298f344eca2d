import { QueryClientProvider } from '@tanstack/react-query';
import { StatusBar } from 'expo-status-bar';
import { useLayoutEffect, type ReactElement } from 'react';
import { ErrorBoundary } from 'react-error-boundary';
import { I18nextProvider } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { CrashView } from '@/components/CrashView';
import { NoticeToast } from '@/components/NoticeToast';
import { useBackgroundTasks } from '@/hooks/useBackgroundTasks';
import { useLanguage } from '@/hooks/useDevicePreferences';
import { useLaunch } from '@/hooks/useLaunch';
import { RuntimeContext } from '@/hooks/useRuntime';
import { createI18n } from '@/i18n';
import { getDeviceLanguage } from '@/i18n/deviceLocale';
import { RootNavigator } from '@/navigation/RootNavigator';
import { GuestDataPrompt } from '@/screens/signIn/GuestDataPrompt';
import { AccountDataPrompts } from '@/screens/yourData/AccountDataPrompts';
import type { AppServices } from '@/services/appServices';
import { colors } from '@/theme';

type Props = { services: AppServices };

const i18n = createI18n(getDeviceLanguage());

/** A leaf component, so that these subscriptions never re-render the navigator. */
function AppEffects(): null {
  const language = useLanguage();
  useLayoutEffect(() => {
    if (i18n.language !== language) void i18n.changeLanguage(language);
  }, [language]);
  useBackgroundTasks();
  return null;
}

function AppContent({ services }: Props): ReactElement | null {
  const runtime = useLaunch(services);
  if (runtime === null) return null;
  return (
    <RuntimeContext value={runtime}>
      <QueryClientProvider client={runtime.queryClient}>
        <AppEffects />
        <RootNavigator>
          <GuestDataPrompt />
          <AccountDataPrompts />
          <NoticeToast />
        </RootNavigator>
      </QueryClientProvider>
    </RuntimeContext>
  );
}

export function App({ services }: Props): ReactElement {
  return (
    <GestureHandlerRootView style={styles.root}>
      <SafeAreaProvider>
        <KeyboardProvider>
          <I18nextProvider i18n={i18n}>
            <StatusBar style="light" />
            <ErrorBoundary FallbackComponent={CrashView}>
              <AppContent services={services} />
            </ErrorBoundary>
          </I18nextProvider>
        </KeyboardProvider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}

const styles = StyleSheet.create({ root: { flex: 1, backgroundColor: colors.canvas } });
