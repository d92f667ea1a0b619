import { act, screen } from '@testing-library/react-native';
import { pressButton } from '../test/actions';
import { createErrorResponse, failRequest, SERVER_TIME } from '../test/fakeNetwork';
import { renderApp } from '../test/renderApp';
import { FAIR, RESERVATION, SEEKER } from '../test/samples';
import * as TextModule from './components/Text';

const FAIRS = { items: [{ ...FAIR, reservation: RESERVATION }] };
const OFFLINE_BANNER = "You're offline. Showing what was saved.";

function advanceTime(durationMs: number): Promise<void> {
  return act(() => jest.advanceTimersByTimeAsync(durationMs));
}

function stallRequest(): Promise<never> {
  return new Promise(() => {});
}

async function openHome(routes = {}) {
  const app = await renderApp({ user: SEEKER, routes: { 'GET /fairs': FAIRS, ...routes } });
  await screen.findByText(FAIR.venueName);
  await advanceTime(2000);
  return app;
}

async function refetchFairs({ services }: Awaited<ReturnType<typeof renderApp>>): Promise<void> {
  await act(() => services.queryClient.refetchQueries({ queryKey: ['get', '/fairs'] }));
  await advanceTime(2000);
}

beforeEach(() => jest.useFakeTimers({ now: Date.parse(SERVER_TIME) }));
afterEach(() => jest.useRealTimers());

describe('the cache', () => {
  test('stays on the screen after a failed refetch', async () => {
    const app = await openHome();
    app.network.routes['GET /fairs'] = failRequest;

    await refetchFairs(app);

    expect(screen.getByText(FAIR.venueName)).toBeOnTheScreen();
  });

  test('paints after a failed refetch and a restart, before any response arrives', async () => {
    const app = await openHome();
    app.network.routes['GET /fairs'] = failRequest;
    await refetchFairs(app);
    screen.unmount();

    await renderApp({
      storage: app.device.storage,
      configureDevice: ({ network }) => void (network.fetch = stallRequest),
    });

    expect(await screen.findByText(FAIR.venueName)).toBeOnTheScreen();
  });

  test('is not written again when a refetch returns the same data', async () => {
    const app = await openHome();
    const setItem = jest.spyOn(app.device.storage, 'setItem');

    await refetchFairs(app);

    expect(setItem).not.toHaveBeenCalledWith('queryCache', expect.anything());
  });

  test('is written when a refetch returns other data', async () => {
    const app = await openHome();
    app.network.routes['GET /fairs'] = { items: [{ ...FAIR, venueName: 'Port Messe' }] };

    await refetchFairs(app);

    expect(await app.device.storage.getItem('queryCache')).toContain('Port Messe');
  });
});

test('refetches by itself when the server is reachable again', async () => {
  const app = await openHome({ 'GET /health': {} });
  app.network.routes['GET /fairs'] = failRequest;
  await refetchFairs(app);
  expect(screen.getByText(OFFLINE_BANNER)).toBeOnTheScreen();
  app.network.routes['GET /fairs'] = { items: [{ ...FAIR, venueName: 'Port Messe' }] };

  await advanceTime(5000);

  expect(await screen.findByText('Port Messe')).toBeOnTheScreen();
  expect(screen.queryByText(OFFLINE_BANNER)).toBeNull();
});

test('does not repeat requests in a loop while one route is unreachable', async () => {
  const { network } = await renderApp({
    user: SEEKER,
    routes: {
      'GET /fairs': () => new Promise((resolve) => setTimeout(() => resolve(FAIRS), 50)),
      'GET /me/notifications': () =>
        new Promise((resolve) => setTimeout(resolve, 10)).then(failRequest),
    },
  });

  await advanceTime(1000);

  expect(network.getRequests('GET /fairs')).toHaveLength(1);
});

test('loads a screen with Retry after an error', async () => {
  const routes = { 'GET /fairs': createErrorResponse(500, 'internal_error') };
  const { network } = await renderApp({ user: SEEKER, routes });
  await screen.findByText("That didn't load");
  network.routes['GET /fairs'] = FAIRS;

  await pressButton('Retry');

  expect(await screen.findByText(FAIR.venueName)).toBeOnTheScreen();
});

test('renders only the countdown at a tick of a QR code', async () => {
  const renderText = jest.spyOn(TextModule, 'Text');
  const expiresAt = new Date(Date.parse(SERVER_TIME) + 90_000).toISOString();
  await openHome({
    'GET /fairs/fair-1/check-in-token': { token: 'TOKEN', issuedAt: SERVER_TIME, expiresAt },
  });
  await pressButton('My check-in code');
  await screen.findByRole('timer');
  await advanceTime(1000);
  renderText.mockClear();

  await advanceTime(1000);

  const renderedTexts = renderText.mock.calls.map(([{ children }]) => children);
  expect(renderedTexts).toEqual([expect.stringMatching(/^5\d$/)]);
});

test('hides an open sheet while a notification covers its screen', async () => {
  const { device } = await openHome({
    'GET /fairs': { items: [FAIR, { ...FAIR, id: 'fair-2', venueName: 'Port Messe' }] },
  });
  await pressButton(/^Switch fair/);
  expect(screen.getAllByRole('radio')).toHaveLength(2);

  act(() => device.notifications.tapNotification({ kind: 'fair_announced', fairId: 'fair-2' }));

  expect(screen.queryAllByRole('radio', { includeHiddenElements: true })).toEqual([]);
});
