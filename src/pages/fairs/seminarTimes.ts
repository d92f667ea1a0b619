import type { Schemas } from '../../api/types';
import { getJapanDate } from '../../i18n/japanTime';

type Seminar = Schemas['Seminar'];

type SeminarPhase = 'ended' | 'running' | 'next' | 'later';

export function getSeminarEnd({ startAt, durationMinutes }: Seminar): Date {
  return new Date(Date.parse(startAt) + durationMinutes * 60_000);
}

/** `seminars` is the fair's whole schedule. Seminars that start together are all `next`. */
export function getSeminarPhase(seminar: Seminar, seminars: Seminar[], now: Date): SeminarPhase {
  const start = new Date(seminar.startAt);
  if (now >= getSeminarEnd(seminar)) return 'ended';
  if (now >= start) return 'running';

  const hasEarlierStart = seminars
    .map(({ startAt }) => new Date(startAt))
    .some((otherStart) => otherStart > now && otherStart < start);
  return getJapanDate(start) === getJapanDate(now) && !hasEarlierStart ? 'next' : 'later';
}
