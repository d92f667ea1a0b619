import { z } from 'zod';
import { PrefectureSchema } from './enums.ts';

const CommaSeparatedSchema = z.string().transform((value) =>
  value
    .split(',')
    .map((item) => item.trim())
    .filter((item) => item !== ''),
);

const ConfigSchema = z.object({
  DATABASE_URL: z.url({ protocol: /^postgres(ql)?$/ }),
  DATABASE_POOL_SIZE: z.coerce.number().int().min(2).default(10),
  PORT: z.coerce.number().int().min(0).max(65535).default(3000),
  TRUSTED_PROXY_ADDRESSES: CommaSeparatedSchema.default([]),
  LOG_LEVEL: z.enum(['debug', 'info', 'warn', 'error', 'silent']).default('info'),
  HMAC_SECRET: z.string().min(32),
  SMTP_URL: z.url({ protocol: /^smtps?$/ }),
  MAIL_FROM: z.email(),
  REGION_PREFECTURES: CommaSeparatedSchema.pipe(z.array(PrefectureSchema).min(1)),
  ORGANIZER_NAME: z.string().min(1),
  ORGANIZER_EMAIL: z.email(),
  TERMS_URL: z.url({ protocol: /^https$/ }),
  PRIVACY_URL: z.url({ protocol: /^https$/ }),
  PASSKEY_ORIGIN: z.url({ protocol: /^https?$/ }),
  APPLE_APP_ID: z.string().optional(),
  ANDROID_PACKAGE_NAME: z.string().optional(),
  ANDROID_CERTIFICATE_FINGERPRINTS: CommaSeparatedSchema.default([]),
});

export type Config = z.infer<typeof ConfigSchema>;

export function parseConfig(environment: Record<string, string | undefined>): Config {
  const result = ConfigSchema.safeParse(environment);
  if (!result.success) {
    throw new Error(`Invalid configuration:\n${z.prettifyError(result.error)}`);
  }
  return result.data;
}
