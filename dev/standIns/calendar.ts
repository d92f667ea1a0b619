import type { Calendar } from '../../src/device/calendar';

export function createCalendarStandIn(): Calendar {
  return {};
}
