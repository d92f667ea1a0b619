import { onlineManager, type QueryClient } from '@tanstack/react-query';
import { act, render } from '@testing-library/react-native';
import { createStandInDevice, type StandInDevice } from '../dev/standIns/device';
import type { Schemas } from '../src/api/types';
import { App } from '../src/App';
import type { KeyValueStore } from '../src/device/storage';
import { createServices } from '../src/services/services';
import { createFakeNetwork, SERVER_TIME, type FakeRoutes } from './fakeNetwork';
import { createMemoryStorage } from './memoryStorage';

interface RenderAppOptions {
  /** Signs this user in. Omit it to start with the session in `storage`, or else signed out. */
  user?: Schemas['User'];
  routes?: FakeRoutes;
  /** Pass the storage of an earlier render to simulate a restart. */
  storage?: KeyValueStore;
  configureDevice?(device: StandInDevice): void;
}

const queryClients: QueryClient[] = [];

// A query with a finite gcTime holds a timer, which would keep the process alive.
afterAll(() => queryClients.forEach((queryClient) => queryClient.clear()));

/** Renders the whole app, in English, on stand-in adapters and a fake network. */
export async function renderApp({
  user,
  routes,
  storage = createMemoryStorage(),
  configureDevice,
}: RenderAppOptions = {}) {
  onlineManager.setOnline(true);
  const network = createFakeNetwork({ 'GET /me': user ?? null, ...routes });
  const device = createStandInDevice(storage, network);
  configureDevice?.(device);

  const services = await createServices(device, 'https://api.example.com');
  queryClients.push(services.queryClient);
  services.serverClock.synchronize(SERVER_TIME);
  services.preferences.language.setValue('en');
  services.preferences.hasOfferedPasskey.setValue(true);
  services.preferences.hasOfferedNotifications.setValue(true);
  if (user) await services.session.start({ token: 'session-token', user });

  render(<App services={services} />);
  await act(async () => {});
  return { device, network, services };
}
