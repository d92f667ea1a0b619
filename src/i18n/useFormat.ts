import { format } from 'date-fns/format';
import { enUS } from 'date-fns/locale/en-US';
import { ja } from 'date-fns/locale/ja';
import { parseISO } from 'date-fns/parseISO';
import { useTranslation } from 'react-i18next';
import type { Schemas } from '../api/types';
import type { Language } from './i18n';
import { countDaysBetween, getJapanDate, getJapanTime } from './japanTime';

const LOCALES = { en: enUS, ja };

const DATE_PATTERNS = {
  full: { en: 'EEE, MMM d', ja: 'M月d日（EEE）' },
  short: { en: 'MMM d', ja: 'M月d日（EEE）' },
  withYear: { en: 'MMM d, yyyy', ja: 'yyyy年M月d日（EEE）' },
  month: { en: 'MMM', ja: 'M月' },
  day: { en: 'd', ja: 'd' },
  weekday: { en: 'EEE', ja: 'EEE曜' },
};

type DateStyle = keyof typeof DATE_PATTERNS;
type Fair = Schemas['Fair'];

/** Formats dates, times and numbers in the app's language and in Japan time. */
export function useFormat() {
  const { t, i18n } = useTranslation();
  const language: Language = i18n.language === 'ja' ? 'ja' : 'en';

  /** `date` is a calendar date (YYYY-MM-DD); pass an instant through `getJapanDate` first. */
  function formatDate(date: string, style: DateStyle = 'full'): string {
    return format(parseISO(date), DATE_PATTERNS[style][language], { locale: LOCALES[language] });
  }

  /** Returns the time for an instant of `today`, "Yesterday", or else the date. */
  function formatTimestamp(instant: string, today: string): string {
    const date = getJapanDate(instant);
    if (date === today) return getJapanTime(instant);
    if (countDaysBetween(date, today) === 1) return t('common.yesterday');
    return formatDate(date, date.slice(0, 4) === today.slice(0, 4) ? 'short' : 'withYear');
  }

  return {
    language,
    formatDate,
    formatTimestamp,
    formatNumber: (value: number) => value.toLocaleString('en-US'),
    formatList: (items: string[]) => items.join(t('common.listSeparator')),
    formatHours: ({ openAt, closeAt }: Pick<Fair, 'openAt' | 'closeAt'>) =>
      t('common.range', { start: openAt, end: closeAt }),
    formatFairLabel: (fair: Pick<Fair, 'format' | 'date'>, style: DateStyle = 'short') =>
      `${t(`enums.fairFormat.${fair.format}`)} · ${formatDate(fair.date, style)}`,
  };
}
