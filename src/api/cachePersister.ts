import { createAsyncStoragePersister } from '@tanstack/query-async-storage-persister';
import type { Persister } from '@tanstack/react-query-persist-client';
import type { KeyValueStore } from '../device/storage';

/**
 * Stores the query cache, and skips the write while no query's data has changed. React Query asks
 * for a write at the start and the end of every request, and each one serializes the whole cache.
 */
export function createCachePersister(storage: KeyValueStore): Persister {
  const persister = createAsyncStoragePersister({ storage, key: 'queryCache' });
  let storedDataByQuery = new Map<string, unknown>();

  return {
    restoreClient: persister.restoreClient,
    persistClient(client) {
      const { queries } = client.clientState;
      // Structural sharing keeps the identity of `data` when a refetch returns an equal response.
      const isUnchanged =
        queries.length === storedDataByQuery.size &&
        queries.every(({ queryHash, state }) => storedDataByQuery.get(queryHash) === state.data);
      if (isUnchanged) return;
      storedDataByQuery = new Map(queries.map(({ queryHash, state }) => [queryHash, state.data]));
      return persister.persistClient(client);
    },
    removeClient() {
      storedDataByQuery = new Map();
      return persister.removeClient();
    },
  };
}
