import { expect, test } from 'vitest';
import { generateShortCode } from './shortCode.ts';

test('generates two groups of three characters without 0, O, 1 or I', () => {
  const codes = Array.from({ length: 1000 }, generateShortCode);

  expect(codes.filter((code) => !/^[2-9A-HJ-NP-Z]{3}-[2-9A-HJ-NP-Z]{3}$/.test(code))).toEqual([]);
});
