import { act, fireEvent, screen } from '@testing-library/react-native';
import { enterText, pressButton } from '../../../test/actions';
import { createErrorResponse, failRequest } from '../../../test/fakeNetwork';
import { renderApp } from '../../../test/renderApp';
import { FAIR, RESERVATION, SEEKER } from '../../../test/samples';
import { invalidateByEvents } from '../../api/queryClient';
import type { Schemas } from '../../api/types';

const RESERVATION_PATH = `/fairs/${FAIR.id}/reservation`;
const QUESTION_LABEL = 'Questions for the staff';

async function openFairDetail(values: Partial<Schemas['Fair']> = {}) {
  const routes = { 'GET /fairs': { items: [{ ...FAIR, ...values }] } };
  const app = await renderApp({ user: SEEKER, routes });
  fireEvent.press(await screen.findByText(FAIR.venueName));
  await screen.findByText('Fair details');
  return app;
}

async function enterQuestion(text: string) {
  await pressButton('Reserve');
  await enterText(QUESTION_LABEL, text);
}

test('marks the running seminar', async () => {
  const startAt = '2027-01-23T10:45:00+09:00';
  await openFairDetail({
    seminars: [{ id: 'seminar-1', title: 'Resumes', startAt, durationMinutes: 45, room: 'A' }],
  });

  expect(screen.getByText('On now')).toBeOnTheScreen();
});

test('shows a banner instead of Reserve for a cancelled fair', async () => {
  await openFairDetail({ status: 'cancelled', isReservable: false });

  expect(screen.getByText('This fair has been cancelled.')).toBeOnTheScreen();
  expect(screen.queryByLabelText('Reserve')).toBeNull();
});

test("passes the fair's hours in Japan time to the calendar", async () => {
  const { device } = await openFairDetail();

  await pressButton(/Add to calendar/);
  await screen.findByText('Added to your calendar');

  expect(device.calendar.events).toMatchObject([
    { startDate: new Date('2027-01-23T02:00:00Z'), endDate: new Date('2027-01-23T08:00:00Z') },
  ]);
});

test('links to the settings when calendar access is denied', async () => {
  const { device } = await openFairDetail();
  jest.spyOn(device.calendar, 'addEvent').mockResolvedValue('denied');

  await pressButton(/Add to calendar/);

  expect(await screen.findByRole('button', { name: 'Open settings' })).toBeOnTheScreen();
});

test('offers no cancellation after check-in', async () => {
  await openFairDetail({ reservation: { ...RESERVATION, status: 'checked_in' } });

  expect(screen.getByText(RESERVATION.number)).toBeOnTheScreen();
  expect(screen.queryByText('Cancel reservation')).toBeNull();
});

test('warns that a cancellation is final once reservations have ended', async () => {
  await openFairDetail({ reservation: RESERVATION, status: 'open', isReservable: false });

  await pressButton('Cancel reservation');

  expect(await screen.findByText(/won't be able to reserve again/)).toBeOnTheScreen();
});

test('shows why a cancellation was refused', async () => {
  const { network } = await openFairDetail({ reservation: RESERVATION });
  network.routes[`DELETE ${RESERVATION_PATH}`] = createErrorResponse(409, 'already_checked_in');

  await pressButton('Cancel reservation');
  await pressButton('Yes, cancel it');

  expect(await screen.findByText('This reservation is already checked in.')).toBeOnTheScreen();
});

test('keeps the question when reserving fails', async () => {
  const { network } = await openFairDetail();
  network.routes[`PUT ${RESERVATION_PATH}`] = createErrorResponse(500, 'internal_error');
  await enterQuestion('Is there parking?');

  await pressButton('Confirm reservation');

  expect(await screen.findByText(/Something went wrong/)).toBeOnTheScreen();
  expect(screen.getByLabelText(QUESTION_LABEL)).toHaveDisplayValue('Is there parking?');
});

test('disables the confirmation while the question is too long', async () => {
  await openFairDetail();

  await enterQuestion('あ'.repeat(501));

  expect(screen.getByRole('button', { name: 'Confirm reservation' })).toBeDisabled();
});

test('asks before discarding a question', async () => {
  await openFairDetail();
  await enterQuestion('Is there parking?');

  await pressButton('Back');

  expect(await screen.findByText('Discard your changes?')).toBeOnTheScreen();
});

test('shows the check-in code when a reservation succeeds but its response is lost', async () => {
  const { network } = await openFairDetail();
  await pressButton('Reserve');
  network.routes[`PUT ${RESERVATION_PATH}`] = failRequest;
  network.routes['GET /fairs'] = { items: [{ ...FAIR, reservation: RESERVATION }] };

  await pressButton('Confirm reservation');

  expect(await screen.findByRole('heading', { name: 'Check-in code' })).toBeOnTheScreen();
});

test.each([
  ['is no longer listed', []],
  ['has a date that has passed', [{ ...FAIR, date: '2027-01-22' }]],
])('says that the open fair is over when it %s', async (_description, items) => {
  const { network, services } = await openFairDetail();
  network.routes['GET /fairs'] = { items };

  await act(() => invalidateByEvents(services.queryClient, ['fairs.changed']));

  expect(await screen.findByText('This fair is over')).toBeOnTheScreen();
});
