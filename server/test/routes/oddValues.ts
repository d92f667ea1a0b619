import fc from 'fast-check';

const SEED = 20270123;

export const ODD_STRINGS = [
  '',
  '\u3000',
  'a\0b',
  '\uD800',
  'a\uDC00',
  '\u202E\uFEFF\u0301',
  '𠮷髙﨑👨‍👩‍👧',
  'ﾊﾟ１２３',
  '\uFDFA'.repeat(50),
  '%_\\\'"; --',
  '=1+1\r\nX: y',
  '{a,"b"}',
  '-1',
  '2147483648',
  '1e999',
  '9999999999999_ffffffff-ffff-ffff-ffff-ffffffffffff',
  '00000000-0000-0000-0000-000000000000',
  '6F9619FF-8B86-4011-B42D-00C04FC964FF',
  'A'.repeat(60),
  'あ'.repeat(1100),
  ...fc.sample(fc.string({ unit: 'binary', minLength: 1 }), { seed: SEED, numRuns: 6 }),
];

const ODD_VALUES: unknown[] = [
  ...ODD_STRINGS,
  null,
  true,
  -1,
  1.5,
  2 ** 31,
  1e308,
  [],
  [null],
  ['a\0'],
  Array(5000).fill('aichi'),
  {},
  ...fc.sample(fc.jsonValue({ stringUnit: 'binary' }), { seed: SEED, numRuns: 6 }),
];

/** Bytes that are not an acceptable JSON object. */
export const MALFORMED_BODIES = [
  '',
  '{',
  'null',
  '[]',
  '"text"',
  '{"__proto__":{"role":"staff"}}',
  `${'['.repeat(10_000)}${']'.repeat(10_000)}`,
  JSON.stringify({ padding: 'x'.repeat(70_000) }),
  Buffer.from([0x7b, 0x22, 0xff, 0xfe, 0x22, 0x3a, 0x31, 0x7d]),
];

/** Returns a copy of `value` for each odd value in each of its fields, nested ones included. */
export function listMutations(value: unknown): unknown[] {
  if (typeof value !== 'object' || value === null || Array.isArray(value)) return [];
  return Object.entries(value).flatMap(([key, field]) =>
    [...ODD_VALUES, ...listMutations(field)].map((oddValue) => ({ ...value, [key]: oddValue })),
  );
}
