import { getJapanDate, getJapanTime } from '../time/japanTime.ts';

/** Returns `instant` in Japan time, as YYYY-MM-DD HH:MM. */
export function formatInstant(instant: Date): string {
  return `${getJapanDate(instant)} ${getJapanTime(instant)}`;
}
