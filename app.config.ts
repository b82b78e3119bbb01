import type { ExpoConfig } from 'expo/config';

import { version } from './package.json';

/** The dev variant has its own identifier, name and scheme, so it installs beside production. */
const isDevVariant = process.env.APP_VARIANT === 'dev';
const applicationId = isDevVariant ? 'app.ringlow.dev' : 'app.ringlow';

const BRAND_BACKGROUND = '#0C1024';

const config: ExpoConfig = {
  name: isDevVariant ? 'Ringlow Dev' : 'Ringlow',
  slug: 'ringlow',
  scheme: isDevVariant ? 'ringlow-dev' : 'ringlow',
  version,
  platforms: ['ios', 'android'],
  orientation: 'portrait',
  userInterfaceStyle: 'automatic',
  icon: './assets/images/icon.png',
  ios: {
    bundleIdentifier: applicationId,
    supportsTablet: true,
    config: { usesNonExemptEncryption: false },
    infoPlist: { RCTAsyncStorageExcludeFromBackup: false },
  },
  android: {
    package: applicationId,
    adaptiveIcon: {
      foregroundImage: './assets/images/adaptive-foreground.png',
      backgroundImage: './assets/images/adaptive-background.png',
      monochromeImage: './assets/images/adaptive-monochrome.png',
    },
  },
  plugins: [
    ['expo-router', { sitemap: false }],
    ['expo-dev-client', { addGeneratedScheme: isDevVariant }],
    ['expo-localization', { supportedLocales: ['en', 'fr', 'ar'] }],
    [
      'expo-splash-screen',
      { image: './assets/images/splash.png', imageWidth: 200, backgroundColor: BRAND_BACKGROUND },
    ],
    '@react-native-community/datetimepicker',
    './plugins/withStorageSize.js',
    './plugins/withAlerts.js',
  ],
};

export default config;
