import { countDaysBetween, getJapanDate, getJapanInstant, getJapanTime } from './japanTime';

test('starts the Japanese date at 15:00 UTC', () => {
  expect([getJapanDate('2027-01-22T14:59:59Z'), getJapanDate('2027-01-22T15:00:00Z')]).toEqual([
    '2027-01-22',
    '2027-01-23',
  ]);
});

test('converts a Japanese date and time to an instant and back', () => {
  expect(getJapanTime(getJapanInstant('2027-01-23', '08:30'))).toBe('08:30');
});

test('reads 24:00 as the start of the next day', () => {
  expect(getJapanInstant('2027-01-23', '24:00')).toEqual(new Date('2027-01-23T15:00:00Z'));
});

test('counts days across the end of a month', () => {
  expect(countDaysBetween('2027-01-23', '2027-02-06')).toBe(14);
});
