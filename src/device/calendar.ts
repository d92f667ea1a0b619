// The newer addEventWithForm needs calendar access, which this dialog does not.
import { createEventInCalendarAsync, requestCalendarPermissionsAsync } from 'expo-calendar/legacy';
import { Platform } from 'react-native';

export interface CalendarEvent {
  title: string;
  location: string;
  startDate: Date;
  endDate: Date;
}

/** `closed` also covers every outcome on Android, which does not report whether the user saved. */
export type CalendarResult = 'saved' | 'closed' | 'denied';

export interface Calendar {
  /** Opens the system's new-event dialog, filled with `event`. */
  addEvent(event: CalendarEvent): Promise<CalendarResult>;
}

async function requestDialogPermission(): Promise<boolean> {
  const isRequired = Platform.OS === 'ios' && parseInt(Platform.Version, 10) < 17;
  return !isRequired || (await requestCalendarPermissionsAsync()).granted;
}

export function createNativeCalendar(): Calendar {
  return {
    async addEvent(event) {
      if (!(await requestDialogPermission())) return 'denied';
      const { action } = await createEventInCalendarAsync({ ...event, timeZone: 'Asia/Tokyo' });
      return action === 'saved' ? 'saved' : 'closed';
    },
  };
}
