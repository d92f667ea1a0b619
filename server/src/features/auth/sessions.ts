import { hash, randomBytes } from 'node:crypto';
import { queryOptionalRow, queryRows, type Database } from '../../db/query.ts';
import type { Dependencies } from '../../dependencies.ts';
import { dispatchUpdates } from '../../realtime/dispatch.ts';
import type { AddressedEvent } from '../../realtime/events.ts';
import { addSeconds } from '../../time/clock.ts';

const SESSION_LIFETIME_SECONDS = 90 * 24 * 60 * 60;

export type SessionUser = { id: string; sessionId: string } & (
  | { role: 'seeker'; companyId: null }
  | { role: 'staff'; companyId: null }
  | { role: 'recruiter'; companyId: string }
);

function hashSessionToken(token: string): Buffer {
  return hash('sha256', token, 'buffer');
}

/**
 * Returns a SQL condition on the tables `sessions` and `users`: the session grants access.
 * `nowParameter` is the placeholder of the current instant, such as `$2`.
 */
function buildActiveSessionCondition(nowParameter: `$${number}`): string {
  return `sessions.expires_at > ${nowParameter}
    AND users.deactivated_at IS NULL AND users.deleted_at IS NULL`;
}

/** Returns the new session's token, which is stored only as a hash. */
export async function createSession(
  { pool, clock }: Dependencies,
  userId: string,
): Promise<string> {
  const token = randomBytes(32).toString('base64url');
  await queryRows(
    pool,
    'INSERT INTO sessions (token_hash, user_id, expires_at) VALUES ($1, $2, $3)',
    [hashSessionToken(token), userId, addSeconds(clock.now(), SESSION_LIFETIME_SECONDS)],
  );
  return token;
}

export function findSessionUser(
  { pool, clock }: Dependencies,
  token: string,
): Promise<SessionUser | undefined> {
  return queryOptionalRow<SessionUser>(
    pool,
    `SELECT users.id, sessions.id AS "sessionId", users.role, users.company_id AS "companyId"
     FROM sessions JOIN users ON users.id = sessions.user_id
     WHERE sessions.token_hash = $1 AND ${buildActiveSessionCondition('$2')}`,
    [hashSessionToken(token), clock.now()],
  );
}

export async function filterActiveSessionIds(
  { pool, clock }: Dependencies,
  sessionIds: string[],
): Promise<Set<string>> {
  const sessions = await queryRows<{ id: string }>(
    pool,
    `SELECT sessions.id FROM sessions JOIN users ON users.id = sessions.user_id
     WHERE sessions.id = ANY($1) AND ${buildActiveSessionCondition('$2')}`,
    [sessionIds, clock.now()],
  );
  return new Set(sessions.map(({ id }) => id));
}

export async function deleteSessions(database: Database, userIds: string[]): Promise<void> {
  await queryRows(database, 'DELETE FROM sessions WHERE user_id = ANY($1)', [userIds]);
}

/** Returns the event that closes those of the user's sockets whose session has ended. */
export function createRevocationEvent(userId: string): AddressedEvent {
  return { audiences: [`user:${userId}`], event: { type: 'session.revoked' } };
}

export async function revokeSession(dependencies: Dependencies, user: SessionUser): Promise<void> {
  await queryRows(dependencies.pool, 'DELETE FROM sessions WHERE id = $1', [user.sessionId]);
  await dispatchUpdates(dependencies, { events: [createRevocationEvent(user.id)] });
}
