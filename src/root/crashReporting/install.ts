import Constants from 'expo-constants';

import { initCrashReporter } from './crashReporter';

initCrashReporter({
  dsn: process.env.EXPO_PUBLIC_SENTRY_DSN,
  release: `ringlow@${Constants.expoConfig?.version}`,
});
