import { getSeminarPhase } from './seminarTimes';

const SEMINARS = ['12:00', '13:00', '13:00', '14:00'].map((time, index) => ({
  id: `seminar-${index}`,
  title: 'Interview basics',
  startAt: `2027-01-23T${time}:00+09:00`,
  durationMinutes: 45,
  room: `Room ${index}`,
}));

function getPhases(japanTime: string) {
  const now = new Date(`${japanTime}+09:00`);
  return SEMINARS.map((seminar) => getSeminarPhase(seminar, SEMINARS, now));
}

test('marks no seminar before the fair date', () => {
  expect(getPhases('2027-01-22T23:59:59')).toEqual(['later', 'later', 'later', 'later']);
});

test('marks the first seminar as next from midnight in Japan', () => {
  expect(getPhases('2027-01-23T00:00:00')).toEqual(['next', 'later', 'later', 'later']);
});

test('marks a seminar as running from its start', () => {
  expect(getPhases('2027-01-23T12:00:00')[0]).toBe('running');
});

test('marks a seminar as ended after its duration', () => {
  expect(getPhases('2027-01-23T12:45:00')[0]).toBe('ended');
});

test('marks every seminar with the nearest start as next', () => {
  expect(getPhases('2027-01-23T12:10:00')).toEqual(['running', 'next', 'next', 'later']);
});
