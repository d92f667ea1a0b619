import { createStandInDevice } from '../../dev/standIns/device';
import { createErrorResponse, createFakeNetwork } from '../../test/fakeNetwork';
import { createMemoryStorage } from '../../test/memoryStorage';
import { SEEKER } from '../../test/samples';
import { createServices } from './services';

const API_URL = 'https://api.example.com';

async function startSession(routes = {}) {
  const device = {
    ...createStandInDevice(createMemoryStorage(), createFakeNetwork(routes)),
    secureStore: createMemoryStorage(),
  };
  const services = await createServices(device, API_URL);
  await services.session.start({ token: 'first-token', user: SEEKER });
  return services;
}

test('restores the session after a restart', async () => {
  const { device } = await startSession();

  const { session } = await createServices(device, API_URL);

  expect(session.token.getValue()).toBe('first-token');
});

test('ignores a token that the keychain kept through a reinstall', async () => {
  const { device } = await startSession();

  const { session } = await createServices({ ...device, storage: createMemoryStorage() }, API_URL);

  expect(session.token.getValue()).toBeNull();
});

test('removes the token from the keychain when the session ends', async () => {
  const { device, session } = await startSession();

  await session.end();

  expect(await device.secureStore.getItem('sessionToken')).toBeNull();
});

test('clears the cached responses when the session ends', async () => {
  const { queryClient, session } = await startSession();

  await session.end();

  expect(queryClient.getQueryCache().getAll()).toEqual([]);
});

test('keeps a new session when a request of the previous one gets a 401', async () => {
  const { http, session } = await startSession({
    async 'GET /me'() {
      await session.start({ token: 'second-token', user: SEEKER });
      return createErrorResponse(401, 'unauthenticated');
    },
  });

  await expect(http.GET('/me')).rejects.toMatchObject({ code: 'unauthenticated' });

  expect(session.token.getValue()).toBe('second-token');
});
