import type { TFunction } from 'i18next';
import { CONSTRAINTS } from '../../api/constraints';
import type { Schemas } from '../../api/types';

export interface ChoiceGroup<Value> {
  title: string;
  choices: { value: Value; label: string }[];
}

// prettier-ignore
const PREFECTURE_AREAS = [
  ['hokkaidoTohoku', ['hokkaido', 'aomori', 'iwate', 'miyagi', 'akita', 'yamagata', 'fukushima']],
  ['kanto', ['ibaraki', 'tochigi', 'gunma', 'saitama', 'chiba', 'tokyo', 'kanagawa']],
  ['hokurikuKoshinetsu', ['niigata', 'toyama', 'ishikawa', 'fukui', 'yamanashi', 'nagano']],
  ['tokai', ['gifu', 'shizuoka', 'aichi', 'mie']],
  ['kansai', ['shiga', 'kyoto', 'osaka', 'hyogo', 'nara', 'wakayama']],
  ['chugoku', ['tottori', 'shimane', 'okayama', 'hiroshima', 'yamaguchi']],
  ['shikoku', ['tokushima', 'kagawa', 'ehime', 'kochi']],
  ['kyushuOkinawa', ['fukuoka', 'saga', 'nagasaki', 'kumamoto', 'oita', 'miyazaki', 'kagoshima', 'okinawa']],
] as const;

// prettier-ignore
const JOB_CATEGORIES = [
  ['business', ['sales', 'office_administration', 'accounting', 'human_resources', 'marketing', 'customer_service']],
  ['engineering', ['mechanical_engineering', 'electrical_engineering', 'software_engineering', 'it_infrastructure', 'research']],
  ['production', ['production_planning', 'quality_control', 'machine_maintenance', 'factory_operations', 'construction_management', 'logistics']],
  ['specialist', ['healthcare', 'design', 'other']],
] as const;

export function createPrefectureGroups(t: TFunction): ChoiceGroup<Schemas['Prefecture']>[] {
  return PREFECTURE_AREAS.map(([area, prefectures]) => ({
    title: t(`profile.areas.${area}`),
    choices: prefectures.map((value) => ({ value, label: t(`enums.prefecture.${value}`) })),
  }));
}

export function createJobTypeGroups(t: TFunction): ChoiceGroup<Schemas['JobType']>[] {
  return JOB_CATEGORIES.map(([category, jobTypes]) => ({
    title: t(`profile.jobCategories.${category}`),
    choices: jobTypes.map((value) => ({ value, label: t(`enums.jobType.${value}`) })),
  }));
}

/** Groups the birth years that the server accepts in `currentYear` by decade, latest first. */
export function createBirthYearGroups(t: TFunction, currentYear: number): ChoiceGroup<number>[] {
  const { minimum, maximum } = CONSTRAINTS.SeekerAge.age;
  const years = Array.from(
    { length: maximum - minimum + 1 },
    (_value, index) => currentYear - maximum + index,
  );
  const decades = [...new Set(years.map((year) => year - (year % 10)))].reverse();

  return decades.map((decade) => ({
    title: t('profile.decade', { decade }),
    choices: years
      .filter((year) => year >= decade && year < decade + 10)
      .map((year) => ({ value: year, label: t('common.profile.yearValue', { year }) })),
  }));
}
