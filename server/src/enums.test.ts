import { expect, test } from 'vitest';
import { PrefectureSchema } from './enums.ts';

test('has 47 prefectures', () => {
  expect(new Set(PrefectureSchema.options).size).toBe(47);
});

test.for([
  ['hokkaido', 1],
  ['tokyo', 13],
  ['aichi', 23],
  ['osaka', 27],
  ['fukuoka', 40],
  ['okinawa', 47],
] as const)('lists %s by its JIS code %i', ([prefecture, code]) => {
  expect(PrefectureSchema.options[code - 1]).toBe(prefecture);
});
