import { useTranslation } from 'react-i18next';
import type { Schemas } from '../../api/types';
import { useFormat } from '../../i18n/useFormat';
import { formatSalaryAmount, type SalaryRange } from './salary';

/** Formats the facts of a company that both the list and the detail show. */
export function useCompanyFormat() {
  const { t } = useTranslation();
  const { language, formatNumber } = useFormat();

  /** Returns undefined for a range without bounds. */
  function formatSalary({ salaryMin, salaryMax }: SalaryRange): string | undefined {
    const min = salaryMin === null ? undefined : formatSalaryAmount(salaryMin, language);
    const max = salaryMax === null ? undefined : formatSalaryAmount(salaryMax, language);
    if (min && max) {
      return t(min === max ? 'exhibitors.salary.exact' : 'exhibitors.salary.range', { min, max });
    }
    if (min) return t('exhibitors.salary.from', { min });
    if (max) return t('exhibitors.salary.upTo', { max });
    return undefined;
  }

  function formatIndustryAndSize({ industry, employees }: Schemas['Company']): string {
    const size = t('exhibitors.employees', { count: employees, number: formatNumber(employees) });
    return `${t(`enums.industry.${industry}`)} · ${size}`;
  }

  function formatLocation(prefecture: Schemas['Prefecture'], city: string | null): string {
    const prefectureName = t(`enums.prefecture.${prefecture}`);
    if (!city) return prefectureName;
    if (city.includes(prefectureName)) return city;
    return t('exhibitors.location', { prefecture: prefectureName, city });
  }

  return { formatSalary, formatIndustryAndSize, formatLocation };
}
