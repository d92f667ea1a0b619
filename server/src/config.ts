import { z } from 'zod';
import { PrefectureSchema } from './enums.ts';

const CommaSeparatedSchema = z.string().transform((value) =>
  value
    .split(',')
    .map((item) => item.trim())
    .filter((item) => item !== ''),
);

const AddressRangeSchema = z.union([z.ipv4(), z.ipv6(), z.cidrv4(), z.cidrv6()], {
  error: 'Must be an IP address or a CIDR range',
});

export const ConfigSchema = z.object({
  DATABASE_URL: z.url({ protocol: /^postgres(ql)?$/, error: 'Must be a postgres:// URL' }),
  DATABASE_POOL_SIZE: z.coerce.number().int().min(2).default(10),
  HOST: z.string().optional(),
  PORT: z.coerce.number().int().min(0).max(65535).default(3000),
  TRUSTED_PROXY_ADDRESSES: CommaSeparatedSchema.pipe(z.array(AddressRangeSchema)).default([]),
  LOG_LEVEL: z.enum(['debug', 'info', 'warn', 'error', 'silent']).default('info'),
  HMAC_SECRET: z.string().min(32, 'Must have at least 32 characters'),
  SMTP_URL: z.url({ protocol: /^smtps?$/, error: 'Must be an smtp:// or smtps:// URL' }),
  MAIL_FROM: z.email(),
  REGION_PREFECTURES: CommaSeparatedSchema.pipe(z.array(PrefectureSchema).min(1)),
  ORGANIZER_NAME: z.string().min(1),
  ORGANIZER_EMAIL: z.email(),
  TERMS_URL: z.url({ protocol: /^https$/, error: 'Must be an https:// URL' }),
  PRIVACY_URL: z.url({ protocol: /^https$/, error: 'Must be an https:// URL' }),
  PASSKEY_ORIGIN: z.url({ protocol: /^https?$/ }),
  APPLE_APP_ID: z.string().optional(),
  ANDROID_PACKAGE_NAME: z.string().optional(),
  ANDROID_CERTIFICATE_FINGERPRINTS: CommaSeparatedSchema.default([]),
});

export type Config = z.infer<typeof ConfigSchema>;

type Environment = Record<string, string | undefined>;

/** Validates `environment` over `defaults`. A variable with an empty value counts as unset. */
export function parseConfig(environment: Environment, defaults: Environment = {}): Config {
  const setVariables = Object.entries(environment).filter(([, value]) => value?.trim());
  const variables = { ...defaults, ...Object.fromEntries(setVariables) };
  const result = ConfigSchema.safeParse(variables);
  if (result.success) return result.data;

  const lines = result.error.issues.map(({ path, message }) => {
    const name = String(path[0]);
    return `  ${name}: ${name in variables ? message : 'Must be set'}`;
  });
  throw new Error(['Invalid configuration (see .env.example):', ...lines].join('\n'));
}
