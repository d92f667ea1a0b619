import { fireEvent, screen } from '@testing-library/react-native';
import { setStringAsync } from 'expo-clipboard';
import { pressButton } from '../../../test/actions';
import { createErrorResponse, SERVER_TIME, type FakeRoutes } from '../../../test/fakeNetwork';
import { renderApp } from '../../../test/renderApp';
import { FAIR, RESERVATION, SEEKER } from '../../../test/samples';
import type { Schemas } from '../../api/types';

jest.mock('expo-clipboard', () => ({ setStringAsync: jest.fn(async () => true) }));

const BRAND = { id: 'brand-1', name: 'Kiso Pay' };
const PAST_FAIR = { ...FAIR, id: 'fair-0', date: '2026-11-14', status: 'closed', isCurrent: false };

const REDEMPTION: Schemas['GiftRedemption'] = {
  id: 'redemption-1',
  fair: FAIR,
  units: 1,
  brands: [BRAND],
  codes: ['KISO-1234'],
  status: 'issued',
  createdAt: SERVER_TIME,
  issuedAt: SERVER_TIME,
};

const OPEN_REQUEST: Schemas['ExitRequest'] = {
  id: 'request-1',
  brands: [BRAND.id],
  status: 'open',
  confirmedAt: null,
  redemption: null,
};

const QR_TOKEN = {
  token: 'A'.repeat(60),
  issuedAt: SERVER_TIME,
  expiresAt: '2027-01-23T02:10:00.000Z',
};

function buildSummary(balance: number): Schemas['PointSummary'] {
  const company = { id: 'company-1', name: 'Seto Ceramics Lab' };
  return {
    balance,
    giftUnitCount: Math.floor(balance / 500),
    entries: [{ id: '1', reason: 'interview', amount: 100, createdAt: SERVER_TIME, company }],
  };
}

function buildExitState(
  balance: number,
  request: Schemas['ExitRequest'] | null = null,
): Schemas['ExitStateWithToken'] {
  return {
    isCheckedIn: true,
    canEarnPoints: true,
    balance,
    giftUnitCount: Math.floor(balance / 500),
    activeBrands: [BRAND],
    request,
    qrToken: request?.status === 'open' ? QR_TOKEN : null,
  };
}

async function openPoints(balance: number, routes: FakeRoutes = {}) {
  const reservation = { ...RESERVATION, status: 'checked_in', checkedInAt: SERVER_TIME };
  const app = await renderApp({
    user: SEEKER,
    routes: {
      'GET /fairs': { items: [{ ...FAIR, reservation }] },
      'GET /me/past-fairs': { items: [] },
      'GET /me/redemptions': { items: [] },
      'GET /fairs/fair-1/points': buildSummary(balance),
      'POST /fairs/fair-1/exit': buildExitState(balance),
      ...routes,
    },
  });
  fireEvent.press(await screen.findByRole('tab', { name: 'Points' }));
  return app;
}

async function openExit(balance: number, routes: FakeRoutes = {}) {
  const app = await openPoints(balance, routes);
  const name = balance >= 500 ? 'Choose gifts and leave' : 'Leave the fair';
  await pressButton(name);
  return app;
}

test('shows the progress to the next gift', async () => {
  await openPoints(900);

  expect(await screen.findByText('100 more for your next gift')).toBeOnTheScreen();
});

test('says that the remainder lapses', async () => {
  await openPoints(900);

  expect(await screen.findByText(/Any remainder below 500 lapses/)).toBeOnTheScreen();
});

test('explains how to earn points while there are none', async () => {
  await openPoints(0, { 'GET /fairs/fair-1/points': { ...buildSummary(0), entries: [] } });

  expect(await screen.findByText('How to earn points')).toBeOnTheScreen();
});

test('leads to the unredeemed gifts of a past fair', async () => {
  await openPoints(300, {
    'GET /me/past-fairs': { items: [{ ...PAST_FAIR, pointBalance: 500 }] },
    'GET /fairs/fair-0/points': buildSummary(500),
  });

  fireEvent.press(await screen.findByText('1 gift still to collect'));

  expect(await screen.findByRole('button', { name: 'Choose gifts' })).toBeOnTheScreen();
});

test('copies a gift code', async () => {
  await openPoints(100, { 'GET /me/redemptions': { items: [REDEMPTION] } });

  await pressButton(/Copy the Kiso Pay code/);
  await screen.findByText('Copied');

  expect(setStringAsync).toHaveBeenCalledWith('KISO-1234');
});

test('shows gift codes when the balance fails to load', async () => {
  await openPoints(100, {
    'GET /me/redemptions': { items: [REDEMPTION] },
    'GET /fairs/fair-1/points': createErrorResponse(500, 'internal_error'),
  });

  expect(await screen.findByText('KISO-1234')).toBeOnTheScreen();
});

test('hints at the two booths that would earn another gift', async () => {
  await openExit(800);

  expect(await screen.findByText('Scan 2 more booths to earn it')).toBeOnTheScreen();
});

test('gives no hint when three booths are missing', async () => {
  await openExit(700);
  await screen.findByText('You earned');

  expect(screen.queryByText(/within reach/)).toBeNull();
});

test('requires a brand for every unit', async () => {
  await openExit(1000);

  fireEvent.press((await screen.findAllByRole('radio', { name: BRAND.name }))[0]);

  expect(screen.getByRole('button', { name: '1 gift left to choose' })).toBeDisabled();
});

test('shows an exit code with zero units', async () => {
  await openExit(300, {
    'POST /fairs/fair-1/exit': buildExitState(300, { ...OPEN_REQUEST, brands: [] }),
  });

  expect(await screen.findByText('Show this at the exit')).toBeOnTheScreen();
  expect(screen.getByText('No gift this time')).toBeOnTheScreen();
});

test('requests the exit again after a recorded exit', async () => {
  const request = { ...OPEN_REQUEST, brands: [] };
  await openExit(300, {
    'POST /fairs/fair-1/exit': buildExitState(300, {
      ...request,
      status: 'confirmed',
      confirmedAt: SERVER_TIME,
    }),
    'PUT /fairs/fair-1/exit-request': buildExitState(300, { ...request, id: 'request-2' }),
  });

  await pressButton('Came back in? Get a new exit code');

  expect(await screen.findByText('Show this at the exit')).toBeOnTheScreen();
});

test('asks for a new choice when the selection is outdated', async () => {
  await openExit(1000, {
    'POST /fairs/fair-1/exit': buildExitState(1000, { ...OPEN_REQUEST, status: 'outdated' }),
  });

  expect(await screen.findByText(/have changed. Please choose again/)).toBeOnTheScreen();
});

test('does not ask to choose again after an exit code with zero units', async () => {
  const request: Schemas['ExitRequest'] = { ...OPEN_REQUEST, brands: [], status: 'outdated' };
  await openExit(500, { 'POST /fairs/fair-1/exit': buildExitState(500, request) });

  await screen.findByText('You earned');

  expect(screen.queryByText(/Please choose again/)).toBeNull();
});

test('announces the codes by polling while the socket is down', async () => {
  const { network, device } = await openExit(500, {
    'POST /fairs/fair-1/exit': buildExitState(500, OPEN_REQUEST),
  });
  const playFeedback = jest.spyOn(device.haptics, 'playFeedback');
  await screen.findByText('Show this at the exit');

  network.routes['GET /fairs/fair-1/exit'] = buildExitState(0, {
    ...OPEN_REQUEST,
    status: 'confirmed',
    confirmedAt: SERVER_TIME,
    redemption: REDEMPTION,
  });

  expect(await screen.findByText('KISO-1234')).toBeOnTheScreen();
  expect(playFeedback).toHaveBeenCalledWith('success');
});
