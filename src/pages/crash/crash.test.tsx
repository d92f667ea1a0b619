import * as Sentry from '@sentry/react-native';
import { fireEvent, screen } from '@testing-library/react-native';
import { pressButton } from '../../../test/actions';
import { CONVERSATION, createMessage } from '../../../test/chatSamples';
import { renderApp } from '../../../test/renderApp';
import { PROFILE, SEEKER } from '../../../test/samples';
import { RequestError } from '../../api/errors';
import { createNativeCrashReporter } from '../../device/crashReporter';
import { createSentryOptions } from '../../device/sentryOptions';

const CRASH_TITLE = 'Something went wrong';
const MESSAGE_BODY = 'Could I see the plant?\n    at Ichinomiya (Friday:10:30)';
const MESSAGE = createMessage(1, { body: MESSAGE_BODY });

beforeEach(() => {
  // React logs every error that a boundary catches.
  jest.spyOn(console, 'error').mockImplementation(() => {});
});

describe('the crash screen', () => {
  /** Opens Account with a response that the screen cannot render, which is then in the cache. */
  async function crashAccountScreen() {
    const app = await renderApp({
      user: SEEKER,
      routes: { 'GET /organizer': { name: { toString: null } } },
    });
    await pressButton('Account');
    await screen.findByText(CRASH_TITLE);
    return app;
  }

  test('reports the error', async () => {
    const { device } = await crashAccountScreen();

    expect(device.crashReporter.capturedErrors).toEqual([expect.any(TypeError)]);
  });

  test('restarts the app without the network', async () => {
    const { network } = await crashAccountScreen();
    network.routes['GET /me'] = () => Promise.reject(new TypeError('Network request failed'));

    await pressButton('Restart the app');

    expect(await screen.findByRole('tab', { name: 'Home' })).toBeOnTheScreen();
  });

  test('recovers from a bad cached response', async () => {
    const { network } = await crashAccountScreen();
    network.routes['GET /organizer'] = { name: 'Tokai Career Fair Office', email: '' };

    await pressButton('Load everything again');
    await pressButton('Account');

    expect(await screen.findByText(/Tokai Career Fair Office/)).toBeOnTheScreen();
  });
});

describe('Sentry', () => {
  /** Starts the SDK with the app's options and a transport that never opens a connection. */
  function startSentry(send = jest.fn(async () => ({}))) {
    const transport = () => ({ send, flush: async () => true });
    Sentry.init({ ...createSentryOptions('https://key@sentry.invalid/1'), transport });
    return async function listEnvelopes() {
      await Sentry.flush();
      return send.mock.calls.map(([envelope]) => envelope);
    };
  }

  function getEvent([, [[, event]]]) {
    return event;
  }

  afterEach(() => Sentry.getCurrentScope().setClient(undefined));

  test('does not start without a DSN', () => {
    createNativeCrashReporter().captureError(new Error('Render failed'));

    expect(Sentry.getClient()).toBeUndefined();
  });

  test('receives none of the text of a loaded profile and chat', async () => {
    const listEnvelopes = startSentry();
    const { device, services } = await renderApp({
      user: SEEKER,
      routes: {
        'GET /conversations': { items: [CONVERSATION], nextCursor: null },
        'GET /conversations/conversation-1': CONVERSATION,
        'GET /conversations/conversation-1/messages': { items: [MESSAGE], nextCursor: null },
      },
      configureDevice: ({ crashReporter }) =>
        (crashReporter.captureError = Sentry.captureException),
    });
    fireEvent.press(await screen.findByRole('tab', { name: /^Messages/ }));
    await pressButton(/Kisogawa Precision/);
    await screen.findByText(/Ichinomiya/);

    const cachedText = JSON.stringify(services.queryClient.getQueriesData({}));
    const error = new Error(`${cachedText} session-token\n${MESSAGE_BODY}`, { cause: SEEKER });
    error.name = PROFILE.name;
    Sentry.addBreadcrumb({ message: cachedText });
    device.crashReporter.captureError(error, { user: SEEKER, extra: { cachedText } });

    const envelopes = await listEnvelopes();
    expect(envelopes).toHaveLength(1);
    expect(JSON.stringify(envelopes)).not.toMatch(
      /Haruka|ミズノ|Process audits|Kisogawa|plant|Ichinomiya|Friday|session-token|seeker-1/i,
    );
  });

  test("receives an error's type and its positions in the bundle", async () => {
    const listEnvelopes = startSentry();
    const error = new TypeError('Render failed');
    error.stack = 'TypeError: Render failed\n    at HomeScreen (address at main.jsbundle:1:4200)';

    Sentry.captureException(error);

    const [event] = (await listEnvelopes()).map(getEvent);
    expect(event.exception.values).toMatchObject([
      {
        type: 'TypeError',
        stacktrace: {
          frames: [{ filename: expect.stringMatching(/bundle$/), lineno: 1, colno: 4200 }],
        },
      },
    ]);
  });

  test('receives the code of a failed request', async () => {
    const listEnvelopes = startSentry();

    Sentry.captureException(new RequestError('timeout', 'No response'));

    expect((await listEnvelopes()).map(getEvent)[0].tags).toEqual({ failureCode: 'timeout' });
  });

  test('runs no integration for tracing, replay, sessions or breadcrumbs', () => {
    startSentry();

    const { integrations } = Sentry.getClient().getOptions();

    expect(integrations.map(({ name }) => name).sort()).toEqual([
      'Dedupe',
      'ReactNativeErrorHandlers',
      'RewriteFrames',
    ]);
  });

  test('drops an event silently while it is unreachable', async () => {
    const listEnvelopes = startSentry(jest.fn().mockRejectedValue(new TypeError('Network failed')));
    console.error.mockClear();

    Sentry.captureException(new Error('Render failed'));

    expect(await listEnvelopes()).toHaveLength(1);
    expect(console.error).not.toHaveBeenCalled();
  });
});
