import type { CalendarEvent, CalendarResult } from '../../src/device/calendar';

export function createCalendarStandIn() {
  const events: CalendarEvent[] = [];
  return {
    events,
    async addEvent(event: CalendarEvent): Promise<CalendarResult> {
      events.push(event);
      return 'saved';
    },
  };
}
