import type { ExpoConfig } from 'expo/config';
import type { WithAndroidWidgetsParams } from 'react-native-android-widget';

import { version } from './package.json';

/** The dev variant has its own identifier, name and scheme, so it installs beside production. */
const isDevVariant = process.env.APP_VARIANT === 'dev';
const applicationId = isDevVariant ? 'app.ringlow.dev' : 'app.ringlow';

const BRAND_BACKGROUND = '#0C1024';

/** Equal to `WIDGET_NAME` in src/root/services/widgets/widgetName.ts. */
const WIDGET_NAME = 'NextSession';
const WIDGET_LABEL = 'Ringlow';
const WIDGET_DESCRIPTION = 'Start your next best session, and see when it ends.';

const iosWidgetOptions = {
  bundleIdentifier: `${applicationId}.widgets`,
  groupIdentifier: `group.${applicationId}`,
  widgets: [
    {
      name: WIDGET_NAME,
      displayName: WIDGET_LABEL,
      description: WIDGET_DESCRIPTION,
      ios: { supportedFamilies: ['systemSmall', 'systemMedium'] },
    },
  ],
};

const androidWidgetOptions: WithAndroidWidgetsParams = {
  widgets: [
    {
      name: WIDGET_NAME,
      label: WIDGET_LABEL,
      description: WIDGET_DESCRIPTION,
      previewImage: './assets/images/widget-preview.png',
      minWidth: '180dp',
      minHeight: '110dp',
      targetCellWidth: 3,
      targetCellHeight: 2,
      resizeMode: 'horizontal|vertical',
    },
  ],
};

const organization = process.env.SENTRY_ORG;
const project = process.env.SENTRY_PROJECT;
/** The plugin uploads source maps, and fails a release build that has no Sentry project. */
const sentryPlugins: NonNullable<ExpoConfig['plugins']> =
  organization && project ? [['@sentry/react-native/expo', { organization, project }]] : [];

const config: ExpoConfig = {
  name: isDevVariant ? 'Ringlow Dev' : 'Ringlow',
  slug: 'ringlow',
  scheme: isDevVariant ? 'ringlow-dev' : 'ringlow',
  version,
  platforms: ['ios', 'android'],
  orientation: 'portrait',
  userInterfaceStyle: 'automatic',
  icon: './assets/images/icon.png',
  // react-native-android-widget stores the description under this resource name.
  locales: {
    fr: {
      android: {
        widget_nextsession_description:
          'Lancez votre prochaine session et voyez quand elle se termine.',
      },
    },
    ar: { android: { widget_nextsession_description: 'ابدأ جلستك التالية واعرف متى تنتهي.' } },
  },
  ios: {
    bundleIdentifier: applicationId,
    supportsTablet: true,
    config: { usesNonExemptEncryption: false },
    infoPlist: { RCTAsyncStorageExcludeFromBackup: false },
    privacyManifests: {
      NSPrivacyTracking: false,
      NSPrivacyAccessedAPITypes: [
        {
          NSPrivacyAccessedAPIType: 'NSPrivacyAccessedAPICategoryUserDefaults',
          // The app's own defaults, and those of the App Group that the widget reads.
          NSPrivacyAccessedAPITypeReasons: ['CA92.1', '1C8F.1'],
        },
      ],
    },
  },
  android: {
    package: applicationId,
    // The project template and libraries declare these. The app uses none of them.
    blockedPermissions: [
      'android.permission.READ_EXTERNAL_STORAGE',
      'android.permission.WRITE_EXTERNAL_STORAGE',
      'android.permission.SYSTEM_ALERT_WINDOW',
      'android.permission.RECORD_AUDIO',
      'android.permission.ACCESS_NOTIFICATION_POLICY',
    ],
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
    ['expo-widgets', iosWidgetOptions],
    ['react-native-android-widget', androidWidgetOptions],
    ...sentryPlugins,
  ],
};

export default config;
