import type { Schemas } from '../../api/types';
import type { Language } from '../../i18n/i18n';

export type SalaryRange = Pick<Schemas['JobPosting'], 'salaryMin' | 'salaryMax'>;

/** Returns `yen` in millions (4.4, 4.45) for English, and in 万 (440, 1,100) for Japanese. */
export function formatSalaryAmount(yen: number, language: Language): string {
  if (language === 'ja') return (Math.round(yen / 1000) / 10).toLocaleString('en-US');
  return (yen / 1_000_000).toFixed(2).replace(/0$/, '');
}

/** Returns the range that covers every stated amount. A bound that no range states stays null. */
export function mergeSalaryRanges(ranges: SalaryRange[]): SalaryRange {
  const minimums = ranges.flatMap(({ salaryMin }) => salaryMin ?? []);
  const maximums = ranges.flatMap(({ salaryMax }) => salaryMax ?? []);
  return {
    salaryMin: minimums.length > 0 ? Math.min(...minimums, ...maximums) : null,
    salaryMax: maximums.length > 0 ? Math.max(...minimums, ...maximums) : null,
  };
}
