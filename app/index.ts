import { registerRootComponent } from 'expo';
import Constants from 'expo-constants';
import { preventAutoHideAsync } from 'expo-splash-screen';
import { createElement } from 'react';
import { parseAppConfig } from '@/services/appConfig';
import { createNativeServices } from '@/services/nativeServices';
import { App } from './App';

void preventAutoHideAsync();

const services = createNativeServices(parseAppConfig(Constants.expoConfig?.extra?.appConfig));

registerRootComponent(() => createElement(App, { services }));
