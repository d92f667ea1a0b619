// Japan has no daylight saving time, so a fixed offset is exact.
const JAPAN_OFFSET_MS = 9 * 60 * 60 * 1000;
const DAY_MS = 24 * 60 * 60 * 1000;

function toJapanIsoString(instant: Date | string): string {
  return new Date(new Date(instant).getTime() + JAPAN_OFFSET_MS).toISOString();
}

/** Returns the calendar date of `instant` in Japan, as YYYY-MM-DD. */
export function getJapanDate(instant: Date | string): string {
  return toJapanIsoString(instant).slice(0, 10);
}

/** Returns the time of day of `instant` in Japan, as HH:MM. */
export function getJapanTime(instant: Date | string): string {
  return toJapanIsoString(instant).slice(11, 16);
}

/** Returns the instant of `date` (YYYY-MM-DD) and `time` (HH:MM, up to 24:00) in Japan. */
export function getJapanInstant(date: string, time: string): Date {
  const minuteCount = Number(time.slice(0, 2)) * 60 + Number(time.slice(3, 5));
  return new Date(Date.parse(date) + minuteCount * 60_000 - JAPAN_OFFSET_MS);
}

export function countDaysBetween(startDate: string, endDate: string): number {
  return (Date.parse(endDate) - Date.parse(startDate)) / DAY_MS;
}
