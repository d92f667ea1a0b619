import { act, fireEvent, screen } from '@testing-library/react-native';
import { pressButton } from '../../../test/actions';
import { CHECKED_IN_ATTENDEE } from '../../../test/attendeeSamples';
import { failRequest, SERVER_TIME, type FakeRoutes } from '../../../test/fakeNetwork';
import { renderApp } from '../../../test/renderApp';
import { FAIR, STAFF } from '../../../test/samples';
import type { Schemas } from '../../api/types';

const BRAND = { id: 'brand-1', name: 'Kiso Pay' };

const EXIT: Schemas['StaffExit'] = {
  id: 'request-1',
  name: 'Haruka Mizuno',
  nameKana: 'ミズノ ハルカ',
  reservationNumber: '7K4-M92',
  fair: FAIR,
  units: 2,
  brands: [BRAND, BRAND],
  confirmedAt: null,
  redemption: null,
};

function buildConfirmedExit(status: 'pending' | 'issued'): Schemas['StaffExit'] {
  const isPending = status === 'pending';
  return {
    ...EXIT,
    confirmedAt: SERVER_TIME,
    redemption: {
      id: 'redemption-1',
      status,
      pendingReason: isPending ? 'out_of_stock' : null,
      outOfStockBrandName: isPending ? BRAND.name : null,
      createdAt: SERVER_TIME,
    },
  };
}

async function openTab(name: string | RegExp, routes: FakeRoutes) {
  const app = await renderApp({
    user: STAFF,
    routes: { 'GET /fairs': { items: [FAIR] }, ...routes },
  });
  const tab = await screen.findByRole('tab', { name });
  await act(async () => fireEvent.press(tab));
  return app;
}

async function scanExitCode(routes: FakeRoutes) {
  const app = await openTab('Exit', {
    'POST /exits/preview': { result: 'ready', exit: EXIT },
    ...routes,
  });
  await screen.findByText("Point the camera at the attendee's exit code");
  await act(async () => app.device.camera.detectCode('EXIT-TOKEN'));
  return app;
}

const PENDING_ROUTES = {
  'GET /redemptions/pending': {
    items: [buildConfirmedExit('pending')],
    nextCursor: null,
    totalCount: 1,
  },
  'GET /fairs/fair-1/gift-totals': { exitCount: 40, items: [{ brand: BRAND, issuedCount: 57 }] },
  'POST /redemptions/redemption-1/retry': buildConfirmedExit('issued'),
};

jest.useFakeTimers({ now: Date.parse(SERVER_TIME) });

test.each([
  [{ result: 'code_expired' }, 'Code expired'],
  [{ result: 'selection_outdated' }, 'Selection outdated'],
  [{ result: 'invalid_code' }, 'Not a Meguri code'],
  [{ result: 'token_purpose_mismatch', tokenPurpose: 'booth' }, 'This is a booth code'],
  [{ result: 'already_used', exit: buildConfirmedExit('issued') }, 'Already used'],
])('shows a distinct result, case %#', async (result, title) => {
  await scanExitCode({ 'POST /exits/preview': result });

  expect(await screen.findByText(title)).toBeOnTheScreen();
});

test('offers Record exit for zero units', async () => {
  const exit = { ...EXIT, units: 0, brands: [] };
  await scanExitCode({ 'POST /exits/preview': { result: 'ready', exit } });

  expect(await screen.findByRole('button', { name: 'Record exit' })).toBeOnTheScreen();
});

test('ignores another code until the result is dismissed', async () => {
  const { device, network } = await scanExitCode({});
  await screen.findByRole('button', { name: 'Issue' });

  await act(async () => device.camera.detectCode('OTHER-TOKEN'));

  expect(network.getRequests('POST /exits/preview')).toHaveLength(1);
});

test('keeps the result when the second tap of a double tap follows Issue', async () => {
  await scanExitCode({ 'POST /exits': { result: 'ok', exit: buildConfirmedExit('issued') } });
  await pressButton('Issue');

  await pressButton('Next attendee');

  expect(screen.getByText('Gifts issued')).toBeOnTheScreen();
});

test('accepts a code that came into view before the dismissal', async () => {
  const { device, network } = await scanExitCode({});
  await screen.findByRole('button', { name: 'Issue' });
  await act(async () => device.camera.detectCode('OTHER-TOKEN'));

  await pressButton('Cancel');
  await act(async () => device.camera.detectCode('OTHER-TOKEN'));

  await screen.findByRole('button', { name: 'Issue' });
  expect(network.getRequests('POST /exits/preview')[1]?.body).toEqual({ token: 'OTHER-TOKEN' });
});

test('plays the error haptic when a scan gets no response', async () => {
  const { device } = await scanExitCode({ 'POST /exits/preview': failRequest });

  await screen.findByText('No connection');

  expect(device.haptics.playedFeedback).toEqual(['error']);
});

test('lets staff cancel a scan whose response is slow', async () => {
  await scanExitCode({ 'POST /exits/preview': () => new Promise(() => {}) });

  await pressButton('Cancel');

  expect(await screen.findByText(/^Point the camera/)).toBeOnTheScreen();
});

test('repeats the idempotency key when Issue got no response', async () => {
  const { network } = await scanExitCode({
    'POST /exits': failRequest,
  });
  await pressButton('Issue');
  await screen.findByText(/No answer yet/);
  network.routes['POST /exits'] = { result: 'ok', exit: buildConfirmedExit('issued') };

  await pressButton('Issue');
  await screen.findByText('Gifts issued');

  const [firstRequest, secondRequest] = network.getRequests('POST /exits');
  expect(firstRequest.body).toEqual({ token: 'EXIT-TOKEN', idempotencyKey: expect.any(String) });
  expect(secondRequest.body).toEqual(firstRequest.body);
});

test('retries a pending redemption from the scan result', async () => {
  await scanExitCode({
    ...PENDING_ROUTES,
    'POST /exits': { result: 'ok', exit: buildConfirmedExit('pending') },
  });
  await pressButton('Issue');
  await screen.findByText('Gifts pending');

  await pressButton('Retry');

  expect(await screen.findByText('Gifts issued')).toBeOnTheScreen();
});

test('counts the pending redemptions on the Gifts tab', async () => {
  await openTab(/^Gifts/, PENDING_ROUTES);

  expect(await screen.findByRole('tab', { name: 'Gifts, 1 waiting' })).toBeOnTheScreen();
});

test('names the reason of a pending redemption', async () => {
  await openTab(/^Gifts/, PENDING_ROUTES);

  expect(await screen.findByText('Out of stock: Kiso Pay')).toBeOnTheScreen();
});

test('removes a redemption from the list after a successful retry', async () => {
  const { network } = await openTab(/^Gifts/, { ...PENDING_ROUTES });
  await screen.findByText('Haruka Mizuno');
  network.routes['GET /redemptions/pending'] = { items: [], nextCursor: null, totalCount: 0 };

  await pressButton('Retry');

  expect(await screen.findByText('Nothing is pending')).toBeOnTheScreen();
});

test('sends the brands that staff chose for an attendee without a phone', async () => {
  const exitRoute = 'POST /reservations/reservation-1/exits';
  const { network } = await openTab('Attendees', {
    'POST /fairs/fair-1/attendees/search': { items: [CHECKED_IN_ATTENDEE], nextCursor: null },
    'GET /reservations/reservation-1/exit-preview': {
      ...EXIT,
      isCheckedIn: true,
      balance: 500,
      giftUnitCount: 1,
      activeBrands: [BRAND],
      exitedAt: null,
    },
    [exitRoute]: { result: 'ok', exit: buildConfirmedExit('issued') },
  });
  await pressButton(/Haruka Mizuno/);
  await pressButton('Record exit');

  fireEvent.press(await screen.findByRole('radio', { name: BRAND.name }));
  await pressButton('Issue');
  await screen.findByText('Gifts issued');

  expect(network.getRequests(exitRoute)[0].body).toMatchObject({ brands: [BRAND.id] });
});
