import type { Schemas } from '../src/api/types';
import { SERVER_TIME } from './fakeNetwork';

export const RESERVED_ATTENDEE: Schemas['ListedAttendee'] = {
  reservationId: 'reservation-1',
  number: '7K4-M92',
  name: 'Haruka Mizuno',
  nameKana: 'ミズノ ハルカ',
  note: 'Can I book a career consultation?',
  status: 'reserved',
  checkedInAt: null,
  exitedAt: null,
};

export const CHECKED_IN_ATTENDEE: Schemas['ListedAttendee'] = {
  ...RESERVED_ATTENDEE,
  status: 'checked_in',
  checkedInAt: SERVER_TIME,
};

export const OK_OUTCOME: Schemas['CheckInOutcome'] = {
  result: 'ok',
  attendee: CHECKED_IN_ATTENDEE,
};
