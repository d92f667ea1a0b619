import * as Sentry from '@sentry/react-native';
import { createSentryOptions } from './sentryOptions';

export interface CrashReporter {
  /** Reports an error that the app has caught. Uncaught errors are reported without this call. */
  captureError(error: unknown): void;
}

export function createNativeCrashReporter(): CrashReporter {
  const dsn = process.env.EXPO_PUBLIC_SENTRY_DSN;
  if (!dsn) return { captureError: () => {} };

  Sentry.init(createSentryOptions(dsn));
  return { captureError: (error) => void Sentry.captureException(error) };
}
