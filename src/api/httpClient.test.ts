import { createErrorResponse, createFakeNetwork, SERVER_TIME } from '../../test/fakeNetwork';
import { createHttpClient, REQUEST_TIMEOUT_MS } from './httpClient';

function createClient(overrides) {
  const options = {
    apiUrl: 'https://api.example.com',
    getToken: () => 'session-token',
    onServerResponse: jest.fn(),
    onUnreachable: jest.fn(),
    onUnauthenticated: jest.fn(),
    ...overrides,
  };
  return { http: createHttpClient(options), options };
}

function waitForAbort(_request, { signal }) {
  return new Promise((_resolve, reject) => signal.addEventListener('abort', reject));
}

afterEach(() => jest.useRealTimers());

test('sends the session token as a bearer token', async () => {
  const network = createFakeNetwork({ 'GET /fairs': { items: [] } });

  await createClient({ fetch: network.fetch }).http.GET('/fairs');

  const [request] = network.getRequests('GET /fairs');
  expect(request.headers.get('Authorization')).toBe('Bearer session-token');
});

test("reports the server's time", async () => {
  const { fetch } = createFakeNetwork({ 'GET /fairs': { items: [] } });
  const { http, options } = createClient({ fetch });

  await http.GET('/fairs');

  expect(options.onServerResponse).toHaveBeenCalledWith(SERVER_TIME);
});

test('fails with timeout after 15 seconds without a response', async () => {
  jest.useFakeTimers();
  const failure = createClient({ fetch: waitForAbort })
    .http.GET('/fairs')
    .catch((error) => error);

  await jest.advanceTimersByTimeAsync(REQUEST_TIMEOUT_MS);

  expect(await failure).toMatchObject({ code: 'timeout' });
});

test('fails with unreachable when the connection fails', async () => {
  const { http } = createClient({ fetch: () => Promise.reject(new TypeError('Network failed')) });

  await expect(http.GET('/fairs')).rejects.toMatchObject({ code: 'unreachable' });
});

test('fails with unreachable when a Wi-Fi login page answers', async () => {
  const { http } = createClient({ fetch: async () => new Response('<html>Log in</html>') });

  await expect(http.GET('/fairs')).rejects.toMatchObject({ code: 'unreachable' });
});

test.each(['', '{"items":[{"id"'])(
  'fails with unreachable when the body ends at %j',
  async (body) => {
    const headers = { 'X-Server-Time': SERVER_TIME };
    const { http } = createClient({ fetch: async () => new Response(body, { headers }) });

    await expect(http.GET('/fairs')).rejects.toMatchObject({ code: 'unreachable' });
  },
);

test("fails with the server's error code", async () => {
  const { http } = createClient({ fetch: async () => createErrorResponse(429, 'rate_limited') });

  await expect(http.GET('/fairs')).rejects.toMatchObject({ code: 'rate_limited' });
});

test('ignores a 401 for a token that is no longer current', async () => {
  const { http, options } = createClient({
    fetch: async () => createErrorResponse(401, 'unauthenticated'),
    getToken: jest.fn().mockReturnValueOnce('old-token').mockReturnValue('new-token'),
  });

  await expect(http.GET('/fairs')).rejects.toThrow();

  expect(options.onUnauthenticated).not.toHaveBeenCalled();
});
