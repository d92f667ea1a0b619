import { onlineManager } from '@tanstack/react-query';
import { waitFor } from '@testing-library/react-native';
import { createErrorResponse, createFakeNetwork } from '../../test/fakeNetwork';
import { createMemoryStorage } from '../../test/memoryStorage';
import { loadSessionRevoker } from './sessionRevoker';

const API_URL = 'https://api.example.com';
const ROUTE = 'DELETE /auth/session';

function failRequest() {
  throw new TypeError('Network request failed');
}

/** Signs out while the server is unreachable, then makes it answer with `laterResponse`. */
async function enqueueWhileOffline(laterResponse = null) {
  const device = {
    network: createFakeNetwork({ [ROUTE]: failRequest }),
    secureStore: createMemoryStorage(),
  };
  onlineManager.setOnline(true);
  (await loadSessionRevoker(device, API_URL)).enqueueRevocation('old-token');
  await waitFor(() => expect(onlineManager.isOnline()).toBe(false));
  device.network.routes[ROUTE] = laterResponse;
  return device;
}

function listAuthorizations({ network }) {
  return network.getRequests(ROUTE).map(({ headers }) => headers.get('Authorization'));
}

test('revokes the session when the connection returns', async () => {
  const device = await enqueueWhileOffline();

  onlineManager.setOnline(true);

  await waitFor(() => expect(listAuthorizations(device)[1]).toBe('Bearer old-token'));
});

test('revokes the session after a restart', async () => {
  const device = await enqueueWhileOffline();

  await loadSessionRevoker(device, API_URL);

  await waitFor(() => expect(listAuthorizations(device)[1]).toBe('Bearer old-token'));
});

test.each([
  ['is revoked', null],
  ['has already ended', createErrorResponse(401, 'unauthenticated')],
])('forgets the token once its session %s', async (_description, response) => {
  const { secureStore } = await enqueueWhileOffline(response);

  onlineManager.setOnline(true);

  await waitFor(async () => expect(await secureStore.getItem('pendingRevocations')).toBe('[]'));
});
