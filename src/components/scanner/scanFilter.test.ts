import { createScanFilter } from './scanFilter';

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

test('accepts a code once however long it stays in view', () => {
  const isNewScan = createScanFilter();

  const results = Array.from({ length: 300 }, () => {
    jest.advanceTimersByTime(100);
    return isNewScan('code');
  });

  expect(results.filter(Boolean)).toHaveLength(1);
});

test('accepts each of two codes once when both are in view', () => {
  const isNewScan = createScanFilter();

  expect(['first', 'second', 'first', 'second'].filter((text) => isNewScan(text))).toEqual([
    'first',
    'second',
  ]);
});

test('accepts a code again after it has been out of view for over 3 seconds', () => {
  const isNewScan = createScanFilter();
  isNewScan('code');

  jest.advanceTimersByTime(3001);

  expect(isNewScan('code')).toBe(true);
});

test('accepts a code that came into view during a pause when the pause ends', () => {
  const isNewScan = createScanFilter();

  expect([isNewScan('code', true), isNewScan('code', false)]).toEqual([false, true]);
});
