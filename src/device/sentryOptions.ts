import type { ErrorEvent, Exception, ReactNativeOptions, StackFrame } from '@sentry/react-native';
import Constants from 'expo-constants';
import { Platform } from 'react-native';
import { RequestError } from '../api/errors';

const ALLOWED_INTEGRATIONS = ['ReactNativeErrorHandlers', 'RewriteFrames', 'Dedupe'];
const ALLOWED_FILENAMES = ['app:///main.jsbundle', 'app:///index.android.bundle'];
const ALLOWED_ERROR_TYPES = [
  'RangeError',
  'ReferenceError',
  'RequestError',
  'SyntaxError',
  'TypeError',
];

// Sentry parses the lines of a multi-line message as frames, so even a function name can be a
// user's text. The source map restores the names from the positions.
function redactFrames(frames: StackFrame[] = []): StackFrame[] {
  return frames
    .filter(({ filename = '' }) => ALLOWED_FILENAMES.includes(filename))
    .map(({ filename, lineno, colno, in_app }) => ({ filename, lineno, colno, in_app }));
}

function redactException({ type = '', mechanism, stacktrace }: Exception): Exception {
  return {
    type: ALLOWED_ERROR_TYPES.includes(type) ? type : 'Error',
    mechanism: mechanism && { type: mechanism.type, handled: mechanism.handled },
    stacktrace: { frames: redactFrames(stacktrace?.frames) },
  };
}

/** Builds the event anew from an allowlist. It omits the error's message, which can quote a user. */
function redactEvent(event: ErrorEvent, error: unknown): ErrorEvent {
  const { event_id, timestamp, level, platform, release, environment, debug_meta } = event;
  return {
    type: undefined,
    event_id,
    timestamp,
    level,
    platform,
    release,
    environment,
    debug_meta,
    exception: { values: event.exception?.values?.map(redactException) },
    contexts: { os: { name: Platform.OS, version: String(Platform.Version) } },
    tags: error instanceof RequestError ? { failureCode: error.code } : {},
  };
}

export function createSentryOptions(dsn: string): ReactNativeOptions {
  return {
    dsn,
    release: `meguri@${Constants.expoConfig?.version}`,
    // The native SDKs' events would bypass beforeSend, and be stored while Sentry is unreachable.
    enableNative: false,
    enableAutoSessionTracking: false,
    sendClientReports: false,
    sendDefaultPii: false,
    maxBreadcrumbs: 0,
    integrations: (defaults) => defaults.filter(({ name }) => ALLOWED_INTEGRATIONS.includes(name)),
    beforeSend: (event, hint) => redactEvent(event, hint.originalException),
  };
}
