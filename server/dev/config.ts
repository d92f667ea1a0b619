import { parseConfig, type Config } from '../src/config.ts';

export const DEFAULT_DATABASE_URL = 'postgres://postgres:postgres@localhost:5432/meguri_dev';

const DEV_DEFAULTS = {
  DATABASE_URL: DEFAULT_DATABASE_URL,
  HMAC_SECRET: 'development-secret-that-protects-nothing',
  SMTP_URL: 'smtp://127.0.0.1:2525',
  MAIL_FROM: 'no-reply@example.test',
  REGION_PREFECTURES: 'aichi,gifu,mie,shizuoka',
  ORGANIZER_NAME: 'Tokai Career Fair Office',
  ORGANIZER_EMAIL: 'office@example.test',
  TERMS_URL: 'https://example.test/terms',
  PRIVACY_URL: 'https://example.test/privacy',
  PASSKEY_ORIGIN: 'http://localhost:8081',
};

export function createDevConfig(overrides: Record<string, string | undefined>): Config {
  return parseConfig(overrides, DEV_DEFAULTS);
}
