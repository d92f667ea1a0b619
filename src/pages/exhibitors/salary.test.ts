import { formatSalaryAmount, mergeSalaryRanges } from './salary';

test.each([
  [4_400_000, '4.4', '440'],
  [7_000_000, '7.0', '700'],
  [4_450_000, '4.45', '445'],
  [3_456_000, '3.46', '345.6'],
  [11_000_000, '11.0', '1,100'],
])('formats %i yen as %s million and %s man', (yen, english, japanese) => {
  expect([formatSalaryAmount(yen, 'en'), formatSalaryAmount(yen, 'ja')]).toEqual([
    english,
    japanese,
  ]);
});

test('a merged range covers a minimum that is above every maximum', () => {
  const range = mergeSalaryRanges([
    { salaryMin: 360, salaryMax: 520 },
    { salaryMin: 600, salaryMax: null },
  ]);

  expect(range).toEqual({ salaryMin: 360, salaryMax: 600 });
});

test('a merged range has no bound that none of its ranges states', () => {
  const range = mergeSalaryRanges([
    { salaryMin: 400, salaryMax: null },
    { salaryMin: null, salaryMax: null },
  ]);

  expect(range).toEqual({ salaryMin: 400, salaryMax: null });
});
