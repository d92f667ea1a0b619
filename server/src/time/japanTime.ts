import { addSeconds } from './clock.ts';

// Japan has no daylight saving time, so a fixed offset is exact.
const JAPAN_OFFSET_SECONDS = 9 * 60 * 60;
const SECONDS_PER_DAY = 24 * 60 * 60;

/** Returns the calendar date of `instant` in Japan, as YYYY-MM-DD. */
export function getJapanDate(instant: Date): string {
  return addSeconds(instant, JAPAN_OFFSET_SECONDS).toISOString().slice(0, 10);
}

/** Returns the time of day of `instant` in Japan, as HH:MM. */
export function getJapanTime(instant: Date): string {
  return addSeconds(instant, JAPAN_OFFSET_SECONDS).toISOString().slice(11, 16);
}

/** Returns the instant of `date` (YYYY-MM-DD) and `time` (HH:MM or HH:MM:SS) in Japan. */
export function getJapanInstant(date: string, time = '00:00'): Date {
  return new Date(`${date}T${time}+09:00`);
}

export function addDays(date: string, dayCount: number): string {
  return getJapanDate(addSeconds(getJapanInstant(date), dayCount * SECONDS_PER_DAY));
}
