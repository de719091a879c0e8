import { registerRootComponent } from 'expo';
import { hide as hideSplashScreen, preventAutoHideAsync } from 'expo-splash-screen';
import { createElement } from 'react';
import { App } from './src/root/app.component';
import { createNativeAdapters } from './src/native/create-native-adapters';

void preventAutoHideAsync();

const adapters = createNativeAdapters({ sentryDsn: process.env.EXPO_PUBLIC_SENTRY_DSN });
const configuration = {
  backendUrl: process.env.EXPO_PUBLIC_BACKEND_URL || null,
  termsUrl: process.env.EXPO_PUBLIC_TERMS_URL || null,
  privacyPolicyUrl: process.env.EXPO_PUBLIC_PRIVACY_POLICY_URL || null,
};

registerRootComponent(() =>
  createElement(App, { adapters, configuration, onStartupEnd: hideSplashScreen }),
);
