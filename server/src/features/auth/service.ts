import { createHmac, randomInt, timingSafeEqual } from 'node:crypto';
import { z } from '@hono/zod-openapi';
import { runTransaction } from '../../db/query.ts';
import type { Dependencies } from '../../dependencies.ts';
import type { Language } from '../../enums.ts';
import { ApiError } from '../../http/errors.ts';
import { consumeRateLimit, refundRateLimit } from '../../http/rateLimit.ts';
import { addSeconds } from '../../time/clock.ts';
import { getUser, UserSchema } from '../accounts/currentUser.ts';
import {
  countFailedAttempt,
  deleteSignInCode,
  findOrCreateAccount,
  lockSignInCode,
  replaceSignInCode,
} from './queries.ts';
import { createSession } from './sessions.ts';
import { buildSignInMail } from './signInMail.ts';

const CODE_LIFETIME_SECONDS = 10 * 60;
const MAX_FAILED_ATTEMPT_COUNT = 5;
const EMAIL_RATE_LIMIT = { name: 'sign_in_email', maxCount: 10, windowSeconds: 60 * 60 };
// Hundreds of attendees share the venue's IP address.
const ADDRESS_RATE_LIMIT = { name: 'sign_in_address', maxCount: 3000, windowSeconds: 60 * 60 };
const WRONG_CODE_RATE_LIMIT = {
  name: 'wrong_code_address',
  maxCount: 1000,
  windowSeconds: 60 * 60,
};

export const SignInSchema = z.object({ token: z.string(), user: UserSchema }).openapi('SignIn');
export type SignIn = z.infer<typeof SignInSchema>;

function hashCode(secret: string, email: string, code: string): Buffer {
  return createHmac('sha256', secret).update(`sign-in-code:${email}:${code}`).digest();
}

export async function sendSignInCode(
  dependencies: Dependencies,
  request: { email: string; language: Language; clientAddress: string },
): Promise<void> {
  const { pool, clock, config, mailer, logger } = dependencies;
  const { email, language, clientAddress } = request;
  await consumeRateLimit(dependencies, ADDRESS_RATE_LIMIT, clientAddress);
  await consumeRateLimit(dependencies, EMAIL_RATE_LIMIT, email);

  const code = randomInt(1_000_000).toString().padStart(6, '0');
  const expiresAt = addSeconds(clock.now(), CODE_LIFETIME_SECONDS);
  await replaceSignInCode(pool, email, hashCode(config.HMAC_SECRET, email, code), expiresAt);

  try {
    await mailer.send(buildSignInMail(email, code, language));
  } catch (err) {
    logger.error({ err }, 'Failed to send the sign-in mail');
    throw new ApiError('mail_unavailable', 'The SMTP server did not accept the sign-in mail');
  }
}

function consumeSignInCode(
  { pool, clock, config }: Dependencies,
  email: string,
  code: string,
): Promise<boolean> {
  return runTransaction(pool, async (transaction) => {
    const stored = await lockSignInCode(transaction, email);
    if (!stored || stored.expiresAt <= clock.now()) return false;
    if (stored.failedAttemptCount >= MAX_FAILED_ATTEMPT_COUNT) return false;

    const isMatch = timingSafeEqual(stored.codeHash, hashCode(config.HMAC_SECRET, email, code));
    if (isMatch) await deleteSignInCode(transaction, email);
    else await countFailedAttempt(transaction, email);
    return isMatch;
  });
}

export async function createSignIn(dependencies: Dependencies, userId: string): Promise<SignIn> {
  return {
    token: await createSession(dependencies, userId),
    user: await getUser(dependencies, userId),
  };
}

export async function verifySignInCode(
  dependencies: Dependencies,
  { email, code, clientAddress }: { email: string; code: string; clientAddress: string },
): Promise<SignIn> {
  await consumeRateLimit(dependencies, WRONG_CODE_RATE_LIMIT, clientAddress);
  if (!(await consumeSignInCode(dependencies, email, code))) {
    throw new ApiError('invalid_or_expired_code', 'The sign-in code is invalid or expired');
  }
  await refundRateLimit(dependencies, WRONG_CODE_RATE_LIMIT, clientAddress);
  const account = await findOrCreateAccount(dependencies.pool, email, dependencies.clock.now());
  if (account.isDeactivated) throw new ApiError('forbidden', 'The account is deactivated');
  return createSignIn(dependencies, account.id);
}
