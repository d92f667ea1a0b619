import { pino, type DestinationStream, type Logger } from 'pino';
import type { Config } from './config.ts';

const EMAIL_ADDRESS = /[^\s<>"@/]+@[a-z0-9-]+(\.[a-z0-9-]+)+/gi;
const DATA_EXCEPTION_SQL_STATE = /^22[0-9A-Z]{3}$/;

type CodedError = Error & { code?: string };

function redactAddresses(text: string): string {
  return text.replace(EMAIL_ADDRESS, '[address]');
}

/** PostgreSQL's data exceptions and JSON.parse quote the rejected input in their message. */
function isInputQuoted(error: CodedError): boolean {
  return error instanceof SyntaxError || DATA_EXCEPTION_SQL_STATE.test(error.code ?? '');
}

/** Keeps an allowlist of fields: pg and SMTP errors carry row values and addresses in others. */
function serializeError(error: unknown) {
  if (!(error instanceof Error)) return { type: typeof error };
  const { name, code, message, stack = '' }: CodedError = error;
  return {
    type: name,
    code,
    message: isInputQuoted(error) ? '[redacted]' : redactAddresses(message),
    // The stack starts with a copy of the message.
    stack: stack.replace(message, ''),
  };
}

export function createLogger(level: Config['LOG_LEVEL'], destination?: DestinationStream): Logger {
  // The job queue puts the text of a failed job's error into `msg`.
  return pino({ level, serializers: { err: serializeError, msg: redactAddresses } }, destination);
}
