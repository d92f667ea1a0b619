import { focusManager } from '@tanstack/react-query';
import { act, screen } from '@testing-library/react-native';
import QrCode from 'react-native-qrcode-svg';
import { pressButton } from '../../../test/actions';
import { SERVER_TIME } from '../../../test/fakeNetwork';
import { renderApp } from '../../../test/renderApp';
import { FAIR, RESERVATION, SEEKER } from '../../../test/samples';

const TOKEN_ROUTE = 'GET /fairs/fair-1/check-in-token';
const TEN_MINUTES_MS = 10 * 60 * 1000;
const RESERVED_FAIR = { ...FAIR, reservation: RESERVATION };
const CHECKED_IN_FAIR = {
  ...FAIR,
  pointBalance: 300,
  reservation: { ...RESERVATION, status: 'checked_in', checkedInAt: SERVER_TIME },
};

/** Opens the code from Home, against a server whose clock runs and whose tokens are numbered. */
async function openCheckInCode({ fair = RESERVED_FAIR, phoneClockErrorMs = 0 } = {}) {
  jest.useFakeTimers({ now: Date.parse(SERVER_TIME) + phoneClockErrorMs });
  const getServerTime = (offsetMs = 0) =>
    new Date(Date.now() - phoneClockErrorMs + offsetMs).toISOString();
  const connection = { isOffline: false, socket: undefined as WebSocket | undefined };
  let tokenCount = 0;

  const app = await renderApp({
    user: SEEKER,
    routes: {
      'GET /fairs': { items: [fair] },
      [TOKEN_ROUTE]: () => ({
        token: `TOKEN${++tokenCount}`,
        issuedAt: getServerTime(),
        expiresAt: getServerTime(90_000),
      }),
    },
    configureDevice({ network }) {
      const { fetch, openSocket } = network;
      network.openSocket = (url, protocols) => (connection.socket = openSocket(url, protocols));
      network.fetch = async (request, init) => {
        if (connection.isOffline) throw new TypeError('Network request failed');
        const response = await fetch(request, init);
        response.headers.set('X-Server-Time', getServerTime());
        return response;
      };
    },
  });
  await pressButton('My check-in code');
  await screen.findByRole('img', { name: 'QR code' });
  return { ...app, connection };
}

async function advanceSeconds(seconds: number): Promise<void> {
  for (let second = 0; second < seconds; second += 1) {
    await act(() => jest.advanceTimersByTimeAsync(1000));
  }
}

function getShownToken(): string {
  return screen.UNSAFE_getByType(QrCode).props.value;
}

afterEach(() => {
  act(() => focusManager.setFocused(undefined));
  jest.useRealTimers();
});

test('shows the name and the reservation number with the code', async () => {
  await openCheckInCode();

  expect(screen.getByText('Haruka Mizuno')).toBeOnTheScreen();
  expect(screen.getByText('7K4-M92')).toBeOnTheScreen();
});

test.each([0, TEN_MINUTES_MS, -TEN_MINUTES_MS])(
  'counts down and refreshes after 60 seconds on a phone whose clock is off by %d ms',
  async (phoneClockErrorMs) => {
    await openCheckInCode({ phoneClockErrorMs });

    await advanceSeconds(58);
    expect(getShownToken()).toBe('TOKEN1');
    expect(screen.getByRole('timer', { name: /^[123] seconds/ })).toBeOnTheScreen();
    expect(screen.queryByText(/expired/)).toBeNull();

    await advanceSeconds(3);
    expect(getShownToken()).toBe('TOKEN2');
  },
);

test('keeps the code on screen while the next one loads', async () => {
  const { network } = await openCheckInCode();
  network.routes[TOKEN_ROUTE] = () => new Promise(() => {});

  await advanceSeconds(62);

  expect(network.getRequests(TOKEN_ROUTE)).toHaveLength(2);
  expect(getShownToken()).toBe('TOKEN1');
});

test('refreshes the code on return to the foreground', async () => {
  await openCheckInCode();

  act(() => focusManager.setFocused(false));
  act(() => focusManager.setFocused(true));
  await advanceSeconds(1);

  expect(getShownToken()).toBe('TOKEN2');
});

test('releases the brightness and the wake lock in the background', async () => {
  const { device } = await openCheckInCode();
  expect(device.display.requestCounts).toEqual({ brightness: 1, awake: 1 });

  act(() => focusManager.setFocused(false));

  expect(device.display.requestCounts).toEqual({ brightness: 0, awake: 0 });
});

test('releases the brightness and the wake lock on leaving', async () => {
  const { device } = await openCheckInCode();

  await pressButton('Back');

  expect(device.display.requestCounts).toEqual({ brightness: 0, awake: 0 });
});

test('turns to Checked in on the socket event, before the first poll', async () => {
  const { network, connection } = await openCheckInCode();
  network.routes['GET /fairs'] = { items: [CHECKED_IN_FAIR] };
  const data = JSON.stringify({ type: 'points.changed', fairId: FAIR.id });

  connection.socket?.dispatchEvent(Object.assign(new Event('message'), { data }));
  await advanceSeconds(1);

  expect(screen.getByRole('heading', { name: 'Checked in' })).toBeOnTheScreen();
});

test('turns to Checked in with +300 and one haptic while the socket is down', async () => {
  const { network, device } = await openCheckInCode();
  network.routes['GET /fairs'] = { items: [CHECKED_IN_FAIR] };

  await advanceSeconds(5);

  expect(screen.getByRole('heading', { name: 'Checked in' })).toBeOnTheScreen();
  expect(screen.getByText('+300')).toBeOnTheScreen();
  expect(device.haptics.playedFeedback).toEqual(['success']);
});

test('shows the last code, its expiry time and a banner while offline', async () => {
  const { connection } = await openCheckInCode();
  connection.isOffline = true;

  await advanceSeconds(5);

  expect(getShownToken()).toBe('TOKEN1');
  expect(screen.getByText('Valid until 11:01')).toBeOnTheScreen();
  expect(screen.getByText(/A connection is needed/)).toBeOnTheScreen();
});

test('points to the reservation number once the offline code has expired', async () => {
  const { connection } = await openCheckInCode();
  connection.isOffline = true;

  await advanceSeconds(92);

  expect(screen.getByText('This code expired at 11:01')).toBeOnTheScreen();
  expect(screen.getByText(/with your reservation number, 7K4-M92/)).toBeOnTheScreen();
});

test('says when the code can be used before the fair date', async () => {
  await openCheckInCode({ fair: { ...RESERVED_FAIR, date: '2027-02-06' } });

  expect(screen.getByText(/can be used at reception on Sat, Feb 6/)).toBeOnTheScreen();
});

test('replaces the code with a notice when the fair is cancelled', async () => {
  const { network } = await openCheckInCode();
  const reservation = { ...RESERVATION, status: 'cancelled' };
  network.routes['GET /fairs'] = { items: [{ ...FAIR, status: 'cancelled', reservation }] };

  await advanceSeconds(5);

  expect(screen.getByRole('heading', { name: 'This fair is cancelled' })).toBeOnTheScreen();
  expect(screen.queryByRole('img', { name: 'QR code' })).toBeNull();
});

test('returns to the code after an undo while the socket is down', async () => {
  const { network } = await openCheckInCode();
  network.routes['GET /fairs'] = { items: [CHECKED_IN_FAIR] };
  await advanceSeconds(5);

  network.routes['GET /fairs'] = { items: [RESERVED_FAIR] };
  await advanceSeconds(5);

  expect(screen.getByRole('img', { name: 'QR code' })).toBeOnTheScreen();
});

test('invalidates the cached points after a check-in while the socket is down', async () => {
  const { network, services } = await openCheckInCode();
  const queryKey = ['points'];
  const meta = { invalidateOn: ['points.changed'] } as const;
  await services.queryClient.prefetchQuery({ queryKey, queryFn: () => 0, meta });
  network.routes['GET /fairs'] = { items: [CHECKED_IN_FAIR] };

  await advanceSeconds(5);

  expect(services.queryClient.getQueryState(queryKey)?.isInvalidated).toBe(true);
});
