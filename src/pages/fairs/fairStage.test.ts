import { FAIR, RESERVATION } from '../../../test/samples';
import type { Schemas } from '../../api/types';
import { getFairStage, type FairStage } from './fairStage';

const NOON = new Date('2027-01-23T12:00:00+09:00');
const AFTER_CLOSE_AT = new Date('2027-01-23T17:00:01+09:00');
const CHECKED_IN: Schemas['Reservation'] = { ...RESERVATION, status: 'checked_in' };

test.each<[FairStage, string, Partial<Schemas['Fair']>]>([
  ['reserve', 'without a reservation', {}],
  ['reserve', 'after a cancellation', { reservation: { ...RESERVATION, status: 'cancelled' } }],
  ['countdown', 'before the fair date', { reservation: RESERVATION, date: '2027-01-24' }],
  ['checkIn', 'on the fair date', { reservation: RESERVATION }],
  ['scanBooths', 'below one gift', { reservation: CHECKED_IN, pointBalance: 400 }],
  ['collectGifts', 'with one gift', { reservation: CHECKED_IN, pointBalance: 500 }],
  ['collectGifts', 'with one gift at a cancelled fair', { status: 'cancelled', pointBalance: 500 }],
  ['finished', 'after an exit', { reservation: { ...CHECKED_IN, exitedAt: NOON.toISOString() } }],
  ['finished', 'after attending a closed fair', { reservation: CHECKED_IN, status: 'closed' }],
  ['unavailable', 'for an unreserved open fair', { status: 'open', isReservable: false }],
  ['cancelled', 'for a cancelled fair', { status: 'cancelled', isReservable: false }],
])('returns %s %s', (expectedStage, _description, values) => {
  expect(getFairStage({ ...FAIR, ...values }, NOON)).toBe(expectedStage);
});

test('returns unavailable after closeAt although the cached fair is reservable', () => {
  expect(getFairStage(FAIR, AFTER_CLOSE_AT)).toBe('unavailable');
});

test('returns checkIn from midnight in Japan', () => {
  const midnight = new Date('2027-01-22T15:00:00Z');

  expect(getFairStage({ ...FAIR, reservation: RESERVATION }, midnight)).toBe('checkIn');
});
