import type { DataCategory } from '@alun/core';
import type { NavigatorScreenParams } from '@react-navigation/native';
import type { NativeStackScreenProps } from '@react-navigation/native-stack';

export type TabRoutes = {
  Home: undefined;
  Map: undefined;
  Sessions: undefined;
  Stats: undefined;
  Profile: undefined;
};

export type StackRoutes = {
  Onboarding: undefined;
  Tabs: NavigatorScreenParams<TabRoutes> | undefined;
  SpotForecast: { spotId: string };
  WaterTemperature: { spotId: string };
  Favourites: undefined;
  Session: { sessionId: string };
  WaveReplay: { sessionId: string; rideIndex: number };
  Paywall: undefined;
  /** Goes back on success. `isReauthentication` confirms the current user instead of switching. */
  SignIn: { isReauthentication: boolean } | undefined;
  Account: undefined;
  ChangeEmail: undefined;
  UnitsDisplay: undefined;
  Watch: undefined;
  About: undefined;
  YourData: undefined;
  DataCategory: { category: DataCategory };
  DeleteAccount: undefined;
  Legal: { document: 'privacy' | 'terms' };
};

export type ScreenProps<Name extends keyof StackRoutes> = NativeStackScreenProps<StackRoutes, Name>;

declare global {
  namespace ReactNavigation {
    // eslint-disable-next-line @typescript-eslint/no-empty-object-type -- declaration merging requires an interface
    interface RootParamList extends StackRoutes {}
  }
}
