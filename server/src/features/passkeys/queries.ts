import type { WebAuthnCredential } from '@simplewebauthn/server';
import { queryOptionalRow, queryRow, queryRows, type Database } from '../../db/query.ts';
import type { Passkey } from './schemas.ts';

const PROVIDER_NAMES_BY_AAGUID: Record<string, string> = {
  'fbfc3007-154e-4ecc-8c0b-6e020557d7bd': 'iCloud Keychain',
  'ea9b8d66-4d01-1d21-3ce4-b6b48cb575d4': 'Google Password Manager',
  '53414d53-554e-4700-0000-000000000000': 'Samsung Pass',
  'bada5566-a7aa-401f-bd96-45619a55120d': '1Password',
  'd548826e-79b4-db40-a3d8-11116f7e8349': 'Bitwarden',
};

export async function listPasskeys(database: Database, userId: string): Promise<Passkey[]> {
  const rows = await queryRows<{
    id: string;
    aaguid: string;
    createdAt: Date;
    lastUsedAt: Date | null;
  }>(
    database,
    `SELECT id, aaguid, created_at AS "createdAt", last_used_at AS "lastUsedAt"
     FROM passkeys WHERE user_id = $1 ORDER BY created_at DESC, id`,
    [userId],
  );
  return rows.map(({ id, aaguid, createdAt, lastUsedAt }) => ({
    id,
    providerName: PROVIDER_NAMES_BY_AAGUID[aaguid] ?? null,
    createdAt: createdAt.toISOString(),
    lastUsedAt: lastUsedAt?.toISOString() ?? null,
  }));
}

export function getPasskeyOwner(database: Database, userId: string) {
  return queryRow<{ authId: string; email: string; credentialIds: string[] }>(
    database,
    `SELECT auth_id AS "authId", email,
       array(SELECT credential_id FROM passkeys WHERE user_id = $1) AS "credentialIds"
     FROM users WHERE id = $1`,
    [userId],
  );
}

interface NewPasskey {
  userId: string;
  credential: WebAuthnCredential;
  aaguid: string;
  createdAt: Date;
}

/** Returns false if any account already has a passkey with the credential's id. */
export async function insertPasskey(
  database: Database,
  { userId, credential, aaguid, createdAt }: NewPasskey,
): Promise<boolean> {
  const rows = await queryRows(
    database,
    `INSERT INTO passkeys (user_id, credential_id, public_key, sign_count, aaguid, created_at)
     VALUES ($1, $2, $3, $4, $5, $6)
     ON CONFLICT (credential_id) DO NOTHING RETURNING id`,
    [userId, credential.id, credential.publicKey, credential.counter, aaguid, createdAt],
  );
  return rows.length > 0;
}

interface StoredCredential extends WebAuthnCredential {
  userId: string;
  isDeactivated: boolean;
}

export function findCredential(database: Database, credentialId: string) {
  // pg returns a bigint as a string. A float8 holds the 32-bit counter exactly.
  return queryOptionalRow<StoredCredential>(
    database,
    `SELECT credential_id AS id, public_key AS "publicKey", sign_count::float8 AS counter,
       user_id AS "userId", deactivated_at IS NOT NULL AS "isDeactivated"
     FROM passkeys JOIN users ON users.id = user_id WHERE credential_id = $1`,
    [credentialId],
  );
}

export async function recordCredentialUse(
  database: Database,
  credentialId: string,
  signCount: number,
  now: Date,
): Promise<void> {
  await queryRows(
    database,
    `UPDATE passkeys SET sign_count = greatest(sign_count, $2), last_used_at = $3
     WHERE credential_id = $1`,
    [credentialId, signCount, now],
  );
}

/** Returns false if the user has no such passkey. */
export async function deletePasskey(
  database: Database,
  userId: string,
  passkeyId: string,
): Promise<boolean> {
  const rows = await queryRows(
    database,
    'DELETE FROM passkeys WHERE id = $1 AND user_id = $2 RETURNING id',
    [passkeyId, userId],
  );
  return rows.length > 0;
}
