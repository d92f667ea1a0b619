import { z } from '@hono/zod-openapi';
import type { Logger } from 'pino';
import { isDatabaseUnavailable } from '../db/pool.ts';

// The trigger function reject_deleted_user raises it.
const DELETED_USER_SQL_STATE = 'MG001';

const STATUS_BY_CODE = {
  validation_failed: 400,
  invalid_or_expired_code: 400,
  passkey_rejected: 400,
  unauthenticated: 401,
  forbidden: 403,
  not_found: 404,
  conflict: 409,
  profile_required: 409,
  fair_not_reservable: 409,
  fair_not_active: 409,
  no_reservation: 409,
  not_checked_in: 409,
  already_checked_in: 409,
  undo_not_allowed: 409,
  conversation_locked: 409,
  selection_outdated: 409,
  limit_reached: 409,
  payload_too_large: 413,
  rate_limited: 429,
  internal_error: 500,
  service_unavailable: 503,
  mail_unavailable: 503,
} as const;

type ErrorCode = keyof typeof STATUS_BY_CODE;

const FieldErrorSchema = z.object({ field: z.string(), message: z.string() });
type FieldError = z.infer<typeof FieldErrorSchema>;

export const ErrorCodeSchema = z
  .enum(Object.keys(STATUS_BY_CODE) as ErrorCode[])
  .openapi('ErrorCode');

export const ErrorBodySchema = z
  .object({
    code: ErrorCodeSchema,
    message: z.string(),
    requestId: z.string(),
    fieldErrors: z.array(FieldErrorSchema).optional(),
  })
  .openapi('ErrorBody');

/** A refusal that the client receives. `message` is for programmers; the app translates `code`. */
export class ApiError extends Error {
  readonly status: (typeof STATUS_BY_CODE)[ErrorCode];

  constructor(
    readonly code: ErrorCode,
    message: string,
    readonly fieldErrors?: FieldError[],
  ) {
    super(message);
    this.status = STATUS_BY_CODE[code];
  }
}

/** Returns the error that the client receives for `err`, and logs `err` unless it is a refusal. */
export function toApiError(err: unknown, logger: Logger): ApiError {
  if (err instanceof ApiError) return err;
  if (err instanceof Error && 'code' in err && err.code === DELETED_USER_SQL_STATE) {
    return new ApiError('unauthenticated', 'The account was deleted during the request');
  }
  logger.error({ err }, 'Request failed');
  return err instanceof Error && isDatabaseUnavailable(err)
    ? new ApiError('service_unavailable', 'Database is unavailable')
    : new ApiError('internal_error', 'Internal server error');
}
