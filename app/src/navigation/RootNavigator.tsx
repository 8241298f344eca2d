import { DarkTheme, NavigationContainer, type Theme } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { useEffect, type ReactElement, type ReactNode } from 'react';
import { ErrorBoundary } from 'react-error-boundary';
import { Linking } from 'react-native';
import { CrashView } from '@/components/CrashView';
import { ScreenLayout } from '@/components/ScreenLayout';
import { useDevicePreferences } from '@/hooks/useDevicePreferences';
import { AccountScreen } from '@/screens/account/AccountScreen';
import { ChangeEmailScreen } from '@/screens/account/ChangeEmailScreen';
import { FavouritesScreen } from '@/screens/favourites/FavouritesScreen';
import { LegalScreen } from '@/screens/legal/LegalScreen';
import { OnboardingScreen } from '@/screens/onboarding/OnboardingScreen';
import { PaywallScreen } from '@/screens/paywall/PaywallScreen';
import { AboutScreen } from '@/screens/profile/AboutScreen';
import { UnitsDisplayScreen } from '@/screens/profile/UnitsDisplayScreen';
import { WaveReplayScreen } from '@/screens/replay/WaveReplayScreen';
import { SessionScreen } from '@/screens/session/SessionScreen';
import { SignInScreen } from '@/screens/signIn/SignInScreen';
import { SpotForecastScreen } from '@/screens/spot/SpotForecastScreen';
import { WatchScreen } from '@/screens/watch/WatchScreen';
import { WaterTemperatureScreen } from '@/screens/waterTemperature/WaterTemperatureScreen';
import { DataCategoryScreen } from '@/screens/yourData/DataCategoryScreen';
import { DeleteAccountScreen } from '@/screens/yourData/DeleteAccountScreen';
import { YourDataScreen } from '@/screens/yourData/YourDataScreen';
import { colors } from '@/theme';
import { navigationRef, openAppLink } from './navigationRef';
import type { StackRoutes } from './routes';
import { TabNavigator } from './TabNavigator';

type Props = {
  /** Overlays, which can navigate too. */
  children: ReactNode;
};

const Stack = createNativeStackNavigator<StackRoutes>();

const NAVIGATION_THEME: Theme = {
  ...DarkTheme,
  colors: {
    ...DarkTheme.colors,
    primary: colors.accent,
    background: colors.canvas,
    card: colors.canvas,
  },
};

/** A screen that crashes keeps its back button, and the rest of the app keeps running. */
function renderScreen({
  children,
  route,
}: {
  children: ReactElement;
  route: { name: string };
}): ReactElement {
  return (
    <ErrorBoundary
      fallbackRender={(fallbackProps) => (
        <ScreenLayout isTab={route.name === 'Tabs'}>
          <CrashView {...fallbackProps} />
        </ScreenLayout>
      )}
    >
      {children}
    </ErrorBoundary>
  );
}

export function RootNavigator({ children }: Props): ReactElement {
  const { hasCompletedOnboarding } = useDevicePreferences();
  useEffect(() => {
    const subscription = Linking.addEventListener('url', ({ url }) => openAppLink(url));
    return () => subscription.remove();
  }, []);
  return (
    <NavigationContainer
      ref={navigationRef}
      onReady={() => void Linking.getInitialURL().then(openAppLink)}
      theme={NAVIGATION_THEME}
      documentTitle={{ enabled: false }}
    >
      <Stack.Navigator
        initialRouteName={hasCompletedOnboarding ? 'Tabs' : 'Onboarding'}
        screenOptions={{ headerShown: false }}
        screenLayout={renderScreen}
      >
        <Stack.Screen name="Tabs" component={TabNavigator} />
        <Stack.Screen name="Onboarding" component={OnboardingScreen} />
        <Stack.Screen name="SpotForecast" component={SpotForecastScreen} />
        <Stack.Screen name="WaterTemperature" component={WaterTemperatureScreen} />
        <Stack.Screen name="Favourites" component={FavouritesScreen} />
        <Stack.Screen name="Session" component={SessionScreen} />
        <Stack.Screen name="WaveReplay" component={WaveReplayScreen} />
        <Stack.Screen name="Paywall" component={PaywallScreen} />
        <Stack.Screen name="SignIn" component={SignInScreen} />
        <Stack.Screen name="Account" component={AccountScreen} />
        <Stack.Screen name="ChangeEmail" component={ChangeEmailScreen} />
        <Stack.Screen name="UnitsDisplay" component={UnitsDisplayScreen} />
        <Stack.Screen name="Watch" component={WatchScreen} />
        <Stack.Screen name="About" component={AboutScreen} />
        <Stack.Screen name="YourData" component={YourDataScreen} />
        <Stack.Screen name="DataCategory" component={DataCategoryScreen} />
        <Stack.Screen name="DeleteAccount" component={DeleteAccountScreen} />
        <Stack.Screen name="Legal" component={LegalScreen} />
      </Stack.Navigator>
      {children}
    </NavigationContainer>
  );
}
