export type Calendar = object;

export function createNativeCalendar(): Calendar {
  return {};
}
