import { pino, type DestinationStream, type Logger } from 'pino';
import type { Config } from './config.ts';

/** Keeps an allowlist of fields: pg and SMTP errors carry row values and addresses in others. */
function serializeError(error: Error & { code?: string }) {
  return { type: error.name, code: error.code, message: error.message, stack: error.stack };
}

export function createLogger(level: Config['LOG_LEVEL'], destination?: DestinationStream): Logger {
  return pino({ level, serializers: { err: serializeError } }, destination);
}
