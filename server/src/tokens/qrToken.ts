import { createHmac, timingSafeEqual } from 'node:crypto';
import { z } from '@hono/zod-openapi';
import { base32nopad } from '@scure/base';
import type { Dependencies } from '../dependencies.ts';
import { normalizeWidth } from '../text/normalize.ts';

// Layout: purpose index (1 byte), UUID (16), issuedAt in Unix seconds (4), truncated HMAC (16).
// The 37 bytes are 60 base32 characters, which fit QR version 3 at error correction level M.
const ID_OFFSET = 1;
const ISSUED_AT_OFFSET = 17;
const PAYLOAD_BYTES = 21;
const SIGNATURE_BYTES = 16;
// The last character holds one data bit and four zero bits, so it is A or Q.
const TOKEN_PATTERN = /^[A-Z2-7]{59}[AQ]$/;

export const TokenPurposeSchema = z.enum(['check_in', 'booth', 'exit']).openapi('TokenPurpose');
export type TokenPurpose = z.infer<typeof TokenPurposeSchema>;

const LIFETIME_SECONDS: Record<TokenPurpose, number> = { check_in: 90, booth: 600, exit: 600 };

export const QrTokenSchema = z
  .object({ token: z.string(), issuedAt: z.date(), expiresAt: z.date() })
  .openapi('QrToken');
export type QrToken = z.infer<typeof QrTokenSchema>;

/** The text of any scanned QR code. Text that is no token is a scan result, not a 400. */
export const ScannedTextSchema = z.string().max(8192);

export interface VerifiedQrToken {
  purpose: TokenPurpose;
  id: string;
  isExpired: boolean;
}

type TokenDependencies = Pick<Dependencies, 'config' | 'clock'>;

function signPayload(secret: string, payload: Buffer): Buffer {
  const hmac = createHmac('sha256', secret).update('qr-token:').update(payload);
  return hmac.digest().subarray(0, SIGNATURE_BYTES);
}

function toUnixSeconds(instant: Date): number {
  return Math.floor(instant.getTime() / 1000);
}

function formatUuid(bytes: Buffer): string {
  return bytes.toString('hex').replace(/^(.{8})(.{4})(.{4})(.{4})/, '$1-$2-$3-$4-');
}

export function issueQrToken(
  { config, clock }: TokenDependencies,
  purpose: TokenPurpose,
  id: string,
): QrToken {
  const issuedAtSeconds = toUnixSeconds(clock.now());
  const payload = Buffer.alloc(PAYLOAD_BYTES);
  payload.writeUInt8(TokenPurposeSchema.options.indexOf(purpose));
  payload.write(id.replaceAll('-', ''), ID_OFFSET, 'hex');
  payload.writeUInt32BE(issuedAtSeconds, ISSUED_AT_OFFSET);

  return {
    token: base32nopad.encode(Buffer.concat([payload, signPayload(config.HMAC_SECRET, payload)])),
    issuedAt: new Date(issuedAtSeconds * 1000),
    expiresAt: new Date((issuedAtSeconds + LIFETIME_SECONDS[purpose]) * 1000),
  };
}

/** Returns the token's content, or undefined if `scannedText` is not a token of this server. */
export function verifyQrToken(
  { config, clock }: TokenDependencies,
  scannedText: string,
): VerifiedQrToken | undefined {
  const token = normalizeWidth(scannedText).replace(/\s/g, '');
  if (!TOKEN_PATTERN.test(token)) return undefined;

  const bytes = Buffer.from(base32nopad.decode(token));
  const payload = bytes.subarray(0, PAYLOAD_BYTES);
  const signature = bytes.subarray(PAYLOAD_BYTES);
  if (!timingSafeEqual(signature, signPayload(config.HMAC_SECRET, payload))) return undefined;

  const purpose = TokenPurposeSchema.options[payload.readUInt8()];
  if (!purpose) return undefined;

  const ageSeconds = toUnixSeconds(clock.now()) - payload.readUInt32BE(ISSUED_AT_OFFSET);
  return {
    purpose,
    id: formatUuid(payload.subarray(ID_OFFSET, ISSUED_AT_OFFSET)),
    isExpired: ageSeconds > LIFETIME_SECONDS[purpose],
  };
}
