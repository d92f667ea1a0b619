import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { pressButton } from '../../../test/actions';
import { CHECKED_IN_ATTENDEE, OK_OUTCOME, RESERVED_ATTENDEE } from '../../../test/attendeeSamples';
import { createErrorResponse, type FakeRoutes } from '../../../test/fakeNetwork';
import { renderApp } from '../../../test/renderApp';
import { FAIR, STAFF } from '../../../test/samples';

const SEARCH_ROUTE = 'POST /fairs/fair-1/attendees/search';
const MANUAL_ROUTE = 'POST /fairs/fair-1/manual-check-ins';
const UNDO_ROUTE = 'DELETE /fairs/fair-1/attendees/reservation-1/check-in';
const UNDOABLE_ATTENDEE = { ...CHECKED_IN_ATTENDEE, undoableUntil: '2027-01-23T02:15:00.000Z' };

async function renderAttendees(attendee: object, routes: FakeRoutes = {}) {
  const app = await renderApp({
    user: STAFF,
    routes: {
      'GET /fairs': { items: [FAIR] },
      'GET /fairs/fair-1/attendee-counts': { reserved: 1630, checkedIn: 412, exited: 57 },
      'GET /fairs/fair-1/attendees/reservation-1': {
        undoableUntil: null,
        actions: [],
        ...attendee,
      },
      [SEARCH_ROUTE]: { items: [attendee], nextCursor: null },
      ...routes,
    },
  });
  fireEvent.press(await screen.findByRole('tab', { name: 'Attendees' }));
  await screen.findByText('Haruka Mizuno');
  return app;
}

test('shows the reserved, checked-in and exited counts', async () => {
  await renderAttendees(RESERVED_ATTENDEE);

  for (const count of ['1,630', '412', '57']) {
    expect(await screen.findByText(count)).toBeOnTheScreen();
  }
});

test('sends the search term in the body and not in the URL', async () => {
  const { network } = await renderAttendees(RESERVED_ATTENDEE);

  fireEvent.changeText(screen.getByRole('searchbox'), ' みずの ');

  await waitFor(() =>
    expect(network.getRequests(SEARCH_ROUTE).at(-1)).toMatchObject({ body: { term: 'みずの' } }),
  );
  expect(network.getRequests(SEARCH_ROUTE).at(-1)?.query).toEqual({});
});

test('says so when no one has asked a question', async () => {
  const { network } = await renderAttendees(RESERVED_ATTENDEE);
  network.routes[SEARCH_ROUTE] = { items: [], nextCursor: null };

  fireEvent.press(screen.getByRole('checkbox', { name: 'Question' }));

  expect(await screen.findByText('No one matches')).toBeOnTheScreen();
  expect(network.getRequests(SEARCH_ROUTE).at(-1)?.body).toMatchObject({ filter: 'with_question' });
});

test('shows a manual check-in in the list', async () => {
  const { network } = await renderAttendees(RESERVED_ATTENDEE, { [MANUAL_ROUTE]: OK_OUTCOME });
  await pressButton(/Haruka Mizuno/);
  network.routes[SEARCH_ROUTE] = { items: [CHECKED_IN_ATTENDEE], nextCursor: null };

  await pressButton('Check in manually');

  expect(await screen.findByText('Checked in 11:00')).toBeOnTheScreen();
});

test('shows why a manual check-in was refused', async () => {
  const refusal = { result: 'fair_not_active', attendee: RESERVED_ATTENDEE };
  await renderAttendees(RESERVED_ATTENDEE, { [MANUAL_ROUTE]: refusal });
  await pressButton(/Haruka Mizuno/);

  await pressButton('Check in manually');

  expect(await screen.findByText('Fair not running')).toBeOnTheScreen();
});

test('undoes a check-in only after a confirmation', async () => {
  const { network } = await renderAttendees(UNDOABLE_ATTENDEE, { [UNDO_ROUTE]: null });
  await pressButton(/Haruka Mizuno/);

  await pressButton('Undo check-in');
  expect(network.getRequests(UNDO_ROUTE)).toHaveLength(0);
  await pressButton('Undo and take points back');

  expect(await screen.findByText('Check-in undone')).toBeOnTheScreen();
});

test('shows a refused undo', async () => {
  const refusal = createErrorResponse(409, 'undo_not_allowed');
  await renderAttendees(UNDOABLE_ATTENDEE, { [UNDO_ROUTE]: refusal });
  await pressButton(/Haruka Mizuno/);

  await pressButton('Undo check-in');
  await pressButton('Undo and take points back');

  expect(await screen.findByText('This check-in can no longer be undone.')).toBeOnTheScreen();
});

test('offers an exit but no undo once the undo is no longer allowed', async () => {
  const actions = [{ action: 'scan', staffName: 'Suzuki', createdAt: '2027-01-23T01:00:00Z' }];
  await renderAttendees({ ...CHECKED_IN_ATTENDEE, actions });

  await pressButton(/Haruka Mizuno/);
  await screen.findByText('Scanned by Suzuki');

  expect(screen.getByRole('button', { name: 'Record exit' })).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Undo check-in' })).toBeNull();
});

test('finishes an undo that an earlier attempt has already made', async () => {
  const refusal = createErrorResponse(409, 'not_checked_in');
  await renderAttendees(UNDOABLE_ATTENDEE, { [UNDO_ROUTE]: refusal });
  await pressButton(/Haruka Mizuno/);

  await pressButton('Undo check-in');
  await pressButton('Undo and take points back');

  await waitFor(() => expect(screen.queryByText('Undo this check-in?')).toBeNull());
  expect(screen.queryByText(/check in at reception first/)).toBeNull();
});
