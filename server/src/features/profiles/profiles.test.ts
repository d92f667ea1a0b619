import { expect } from 'vitest';
import {
  createSeeker,
  createStaff,
  createUser,
  SAMPLE_PROFILE,
} from '../../../test/fixtures/users.ts';
import { test } from '../../../test/test.ts';
import type { TestServer } from '../../../test/testServer.ts';

async function saveProfile(server: TestServer, values: object) {
  const user = await createUser(server, 'seeker');
  return (await user.api.put('/me/profile', { ...SAMPLE_PROFILE, ...values })).body;
}

test('creates a profile and returns the user', async ({ server }) => {
  expect(await saveProfile(server, {})).toMatchObject({ role: 'seeker', profile: SAMPLE_PROFILE });
});

test('replaces an existing profile', async ({ server }) => {
  const seeker = await createSeeker(server);

  await seeker.api.put('/me/profile', { ...SAMPLE_PROFILE, prefecture: 'mie' });

  expect((await seeker.api.get('/me')).body.profile.prefecture).toBe('mie');
});

test('forbids staff to save a profile', async ({ server }) => {
  const staff = await createStaff(server);

  expect((await staff.api.put('/me/profile', SAMPLE_PROFILE)).status).toBe(403);
});

test.for<[string, string, unknown, unknown]>([
  ['name', 'variant kanji as typed', '髙﨑 𠮷郎', '髙﨑 𠮷郎'],
  ['name', 'full-width letters in standard width', '\u3000Ｋｅｎ\u3000Ｉｔｏ ', 'Ken Ito'],
  ['name', 'a line break as a space', '水野\n遥', '水野 遥'],
  ['nameKana', 'hiragana as katakana', 'みずの はるか', 'ミズノ ハルカ'],
  ['nameKana', 'half-width kana in standard width', 'ﾐｽﾞﾉ ﾊﾙｶ', 'ミズノ ハルカ'],
  ['nameKana', 'a combining voicing mark composed', 'みす\u3099の', 'ミズノ'],
  ['nameKana', 'ヴ, ー and ・', 'ゔぃくたー・リー', 'ヴィクター・リー'],
  ['nameKana', 'Latin letters', "Nguyễn O'Neil-Smith", "Nguyễn O'Neil-Smith"],
  ['skills', '1,000 astral code points', '𠮷'.repeat(1000), '𠮷'.repeat(1000)],
  ['desiredAreas', 'duplicates once', ['gifu', 'aichi', 'gifu'], ['gifu', 'aichi']],
  ['education', 'blank text as null', ' ', null],
  ['education', 'an absent value as null', undefined, null],
  ['birthYear', 'the year of a 15-year-old', 2012, 2012],
])('%s stores %s', async ([field, , value, expectedValue], { server }) => {
  const user = await saveProfile(server, { [field]: value });

  expect(user.profile[field]).toEqual(expectedValue);
});

test.for<[string, string, unknown]>([
  ['name', 'only spaces', '\u3000 '],
  ['name', 'NUL', 'Ken\0'],
  ['nameKana', 'kanji', '水野 遥'],
  ['nameKana', 'digits', 'ミズノ2'],
  ['skills', 'empty text', ''],
  ['skills', '1,001 code points', 'あ'.repeat(1001)],
  ['skills', 'a lone surrogate', 'CAD \ud842'],
  ['birthYear', 'the year of a 14-year-old', 2013],
  ['birthYear', 'a two-digit year', 95],
  ['birthYear', 'a value above int4', 2 ** 31],
  ['yearsExperience', 'a negative value', -1],
  ['yearsExperience', 'a value above int4', 2 ** 31],
  ['prefecture', 'an unknown value', 'nagoya'],
  ['desiredJobTypes', 'an empty list', []],
])('%s rejects %s', async ([field, , value], { server }) => {
  const error = await saveProfile(server, { [field]: value });

  expect(error).toMatchObject({ code: 'validation_failed', fieldErrors: [{ field }] });
});

test('accepts the next birth year from New Year in Japan', async ({ server }) => {
  server.clock.setJapanTime('2028-01-01', '00:00');

  expect((await saveProfile(server, { birthYear: 2013 })).profile.birthYear).toBe(2013);
});
