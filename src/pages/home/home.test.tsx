import { fireEvent, screen } from '@testing-library/react-native';
import { createErrorResponse } from '../../../test/fakeNetwork';
import { renderApp } from '../../../test/renderApp';
import { FAIR, RESERVATION, SEEKER } from '../../../test/samples';
import type { Schemas } from '../../api/types';

const CHECKED_IN: Schemas['Reservation'] = { ...RESERVATION, status: 'checked_in' };

function renderHome(...values: Partial<Schemas['Fair']>[]) {
  const items = values.map((value, index) => ({
    ...FAIR,
    id: `fair-${index}`,
    isCurrent: index === 0,
    ...value,
  }));
  return renderApp({ user: SEEKER, routes: { 'GET /fairs': { items } } });
}

test.each<[string, Partial<Schemas['Fair']>]>([
  ['Reserve', {}],
  ['Choose booths to visit', { reservation: RESERVATION, date: '2027-02-06', exhibitorCount: 9 }],
  ['My check-in code', { reservation: RESERVATION }],
  ['Scan a booth code', { reservation: CHECKED_IN, pointBalance: 300 }],
  ['Collect my gifts', { reservation: CHECKED_IN, pointBalance: 600 }],
])('offers "%s" on the featured card at its stage', async (label, values) => {
  await renderHome(values);

  expect(await screen.findByLabelText(label)).toBeOnTheScreen();
});

test('counts the days to a reserved fair', async () => {
  await renderHome({ date: '2027-02-06', reservation: RESERVATION });

  expect(await screen.findByText('Your fair is in 14 days')).toBeOnTheScreen();
});

test('marks a cancelled fair among the next fairs', async () => {
  await renderHome({}, { date: '2027-02-06', status: 'cancelled', isReservable: false });

  expect(await screen.findByText('Cancelled')).toBeOnTheScreen();
});

test('omits a cached fair whose date has passed', async () => {
  await renderHome({ date: '2027-01-22' });

  expect(await screen.findByText('No fairs are scheduled yet.')).toBeOnTheScreen();
});

test('switches the balance between two fairs on one day', async () => {
  await renderHome(
    { reservation: CHECKED_IN, pointBalance: 400 },
    { reservation: CHECKED_IN, pointBalance: 300, format: 'engineer' },
  );
  await screen.findByText('400 points');

  fireEvent.press(screen.getByRole('button', { name: /^Switch fair/ }));
  fireEvent.press(await screen.findByRole('radio', { name: /Engineer fair/ }));

  expect(await screen.findByText('300 points')).toBeOnTheScreen();
});

test('loads the fairs again on Retry', async () => {
  const routes = { 'GET /fairs': createErrorResponse(500, 'internal_error') };
  const { network } = await renderApp({ user: SEEKER, routes });
  const retryButton = await screen.findByRole('button', { name: 'Retry' });
  network.routes['GET /fairs'] = { items: [FAIR] };

  fireEvent.press(retryButton);

  expect(await screen.findByText(FAIR.venueName)).toBeOnTheScreen();
});
