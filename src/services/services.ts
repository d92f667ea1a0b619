import { onlineManager } from '@tanstack/react-query';
import createQueryHooks from 'openapi-react-query';
import { createContext, use } from 'react';
import { createCachePersister } from '../api/cachePersister';
import { createHttpClient } from '../api/httpClient';
import { createQueryClient } from '../api/queryClient';
import type { Device } from '../device/device';
import { createI18n } from '../i18n/i18n';
import { createChatServices } from './chat/chatServices';
import { loadPreferences } from './preferences';
import { loadServerClock } from './serverClock';
import { loadSession } from './session';
import { loadSessionRevoker } from './sessionRevoker';

export type Services = Awaited<ReturnType<typeof createServices>>;

export async function createServices(device: Device, apiUrl: string) {
  const queryClient = createQueryClient();
  const persister = createCachePersister(device.storage);
  const preferences = await loadPreferences(device.storage);
  const serverClock = await loadServerClock(device.storage);
  const session = await loadSession(device, queryClient, persister);
  const i18n = await createI18n(preferences.language.getValue());

  const http = createHttpClient({
    apiUrl,
    fetch: device.network.fetch,
    getToken: session.token.getValue,
    onServerResponse(serverTime) {
      serverClock.synchronize(serverTime);
      onlineManager.setOnline(true);
    },
    onUnreachable: () => onlineManager.setOnline(false),
    onUnauthenticated: () => void session.end(),
  });

  return {
    device,
    http,
    api: createQueryHooks(http),
    queryClient,
    persister,
    preferences,
    serverClock,
    session,
    sessionRevoker: await loadSessionRevoker(device, apiUrl),
    i18n,
    chat: createChatServices({ device, apiUrl, http, queryClient, session, serverClock }),
  };
}

export const ServicesContext = createContext<Services | null>(null);

export function useServices(): Services {
  const services = use(ServicesContext);
  if (!services) throw new Error('useServices requires a ServicesContext provider');
  return services;
}
