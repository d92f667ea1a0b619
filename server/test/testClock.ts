import { addSeconds, type Clock } from '../src/time/clock.ts';
import { getJapanInstant } from '../src/time/japanTime.ts';

/** The date, in Japan, on which every test starts. It is a Saturday. */
export const TODAY = '2027-01-23';

export class TestClock implements Clock {
  private instant = getJapanInstant(TODAY, '11:00');

  now(): Date {
    return this.instant;
  }

  advanceSeconds(seconds: number): void {
    this.instant = addSeconds(this.instant, seconds);
  }

  setJapanTime(date: string, time: string): void {
    this.instant = getJapanInstant(date, time);
  }
}
