import type { Schemas } from '../../api/types';
import { getGiftProgress } from '../../domain/points';
import { useServerTime } from '../../hooks/useServerTime';
import { getJapanDate, getJapanInstant } from '../../i18n/japanTime';

type Fair = Schemas['Fair'];

/** How far the seeker has come with one fair, which decides the next action. */
export type FairStage =
  | 'reserve'
  | 'countdown'
  | 'checkIn'
  | 'scanBooths'
  | 'collectGifts'
  | 'finished'
  | 'unavailable'
  | 'cancelled';

/** The time is checked again here, because a cached fair can be older than its `closeAt`. */
function isPastClosingTime({ date, closeAt }: Fair, now: Date): boolean {
  return now > getJapanInstant(date, closeAt);
}

export function isFairReservable(fair: Fair, now: Date): boolean {
  return fair.isReservable && !isPastClosingTime(fair, now);
}

export function getFairStage(fair: Fair, now: Date): FairStage {
  const { reservation, status } = fair;
  if (getGiftProgress(fair.pointBalance).giftUnitCount > 0) return 'collectGifts';
  if (status === 'cancelled') return 'cancelled';
  if (reservation?.status === 'checked_in') {
    const hasEnded = status === 'closed' || isPastClosingTime(fair, now);
    return hasEnded || reservation.exitedAt ? 'finished' : 'scanBooths';
  }
  if (reservation?.status === 'reserved' && status !== 'closed') {
    return fair.date > getJapanDate(now) ? 'countdown' : 'checkIn';
  }
  return isFairReservable(fair, now) ? 'reserve' : 'unavailable';
}

export function useFairStage(fair: Fair): FairStage {
  return useServerTime((now) => getFairStage(fair, now), 10_000);
}
