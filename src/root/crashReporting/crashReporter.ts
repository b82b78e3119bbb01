import * as Sentry from '@sentry/react-native';

import { sanitizeEvent } from './sanitizeEvent';

type CrashReporterOptions = Pick<Sentry.ReactNativeOptions, 'dsn' | 'release' | 'transport'>;

/** Starts reporting unhandled errors and promise rejections. Does nothing without a `dsn`. */
export function initCrashReporter(options: CrashReporterOptions): void {
  if (!options.dsn) return;
  Sentry.init({
    ...options,
    // Events of the native SDKs would bypass `beforeSend`.
    enableNative: false,
    enableNativeNagger: false,
    enableAutoSessionTracking: false,
    sendClientReports: false,
    sendDefaultPii: false,
    maxBreadcrumbs: 0,
    defaultIntegrations: false,
    integrations: [
      Sentry.reactNativeErrorHandlersIntegration(),
      Sentry.createReactNativeRewriteFrames(),
      Sentry.dedupeIntegration(),
    ],
    beforeSend: sanitizeEvent,
  });
}

export function reportError(error: unknown): void {
  Sentry.captureException(error);
}
