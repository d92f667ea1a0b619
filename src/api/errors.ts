import type { Schemas } from './types';

/** The server's error codes, and the two failures in which no response arrives. */
export type FailureCode = Schemas['ErrorCode'] | 'timeout' | 'unreachable';

export class RequestError extends Error {
  constructor(
    readonly code: FailureCode,
    message: string,
    readonly fieldErrors: Schemas['ErrorBody']['fieldErrors'] = [],
  ) {
    super(message);
    this.name = 'RequestError';
  }
}

export function getFailureCode(error: unknown): FailureCode {
  return error instanceof RequestError ? error.code : 'internal_error';
}

/** Tells whether the request may have succeeded on the server, or may succeed if it is repeated. */
export function isTransientFailure(error: unknown): boolean {
  const transientCodes = ['timeout', 'unreachable', 'service_unavailable', 'internal_error'];
  return transientCodes.includes(getFailureCode(error));
}
