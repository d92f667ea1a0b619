import { readFileSync } from 'node:fs';
import { parseEnv } from 'node:util';
import { expect, test } from 'vitest';
import { createDevConfig } from '../dev/config.ts';
import { ConfigSchema, parseConfig } from './config.ts';

const exampleText = readFileSync(new URL('../.env.example', import.meta.url), 'utf8');
const exampleVariables = parseEnv(exampleText) as Record<string, string>;

test('.env.example documents every variable', () => {
  expect(Object.keys(exampleVariables).sort()).toEqual(Object.keys(ConfigSchema.shape).sort());
});

test('a copy of .env.example leaves the dev defaults in place', () => {
  expect(createDevConfig(exampleVariables)).toEqual(createDevConfig({}));
});

test('names an empty required variable as unset', () => {
  expect(() => parseConfig({ HMAC_SECRET: '' })).toThrow('HMAC_SECRET: Must be set');
});

test.for([
  { name: 'HMAC_SECRET', value: 'short', cause: 'Must have at least 32 characters' },
  { name: 'DATABASE_URL', value: 'mysql://localhost/meguri', cause: 'Must be a postgres:// URL' },
  { name: 'PRIVACY_URL', value: 'http://example.test', cause: 'Must be an https:// URL' },
  { name: 'TRUSTED_PROXY_ADDRESSES', value: 'proxy', cause: 'Must be an IP address' },
])('names the cause of an invalid $name', ({ name, value, cause }) => {
  expect(() => createDevConfig({ [name]: value })).toThrow(`${name}: ${cause}`);
});
