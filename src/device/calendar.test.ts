import { createEventInCalendarAsync, requestCalendarPermissionsAsync } from 'expo-calendar/legacy';
import { Platform } from 'react-native';
import { createNativeCalendar } from './calendar';

jest.mock('expo-calendar/legacy', () => ({
  createEventInCalendarAsync: jest.fn(async () => ({ action: 'saved' })),
  requestCalendarPermissionsAsync: jest.fn(async () => ({ granted: false })),
}));

const EVENT = {
  title: 'Meguri',
  location: 'Sakae Event Hall',
  startDate: new Date('2027-01-23T02:00:00Z'),
  endDate: new Date('2027-01-23T08:00:00Z'),
};

function addEventOn(system: 'ios' | 'android', version: string) {
  jest.replaceProperty(Platform, 'OS', system);
  jest.spyOn(Platform, 'Version', 'get').mockReturnValue(version);
  return createNativeCalendar().addEvent(EVENT);
}

beforeEach(() => jest.clearAllMocks());

test.each([
  ['ios', '17.0'],
  ['android', '34'],
] as const)('opens the dialog without a permission on %s %s', async (system, version) => {
  await addEventOn(system, version);

  expect(requestCalendarPermissionsAsync).not.toHaveBeenCalled();
  expect(createEventInCalendarAsync).toHaveBeenCalledWith({ ...EVENT, timeZone: 'Asia/Tokyo' });
});

test('returns denied when iOS 16 refuses the permission', async () => {
  expect(await addEventOn('ios', '16.4')).toBe('denied');
});
