import { expect, test } from 'vitest';
import { addDays, getJapanDate, getJapanInstant, getJapanTime } from './japanTime.ts';

test('getJapanDate keeps the date until 14:59:59 UTC', () => {
  expect(getJapanDate(new Date('2027-01-23T14:59:59.999Z'))).toBe('2027-01-23');
});

test('getJapanDate advances the date at 15:00 UTC', () => {
  expect(getJapanDate(new Date('2027-01-23T15:00:00Z'))).toBe('2027-01-24');
});

test('getJapanTime applies the same offset in summer', () => {
  expect(getJapanTime(new Date('2027-07-01T02:30:00Z'))).toBe('11:30');
});

test('getJapanInstant defaults to midnight in Japan', () => {
  expect(getJapanInstant('2027-01-23')).toEqual(new Date('2027-01-22T15:00:00Z'));
});

test('getJapanInstant accepts a time with seconds', () => {
  expect(getJapanInstant('2027-01-23', '17:00:01')).toEqual(new Date('2027-01-23T08:00:01Z'));
});

test('addDays subtracts across a year boundary', () => {
  expect(addDays('2027-01-09', -14)).toBe('2026-12-26');
});

test('addDays includes a leap day', () => {
  expect(addDays('2028-02-28', 1)).toBe('2028-02-29');
});
