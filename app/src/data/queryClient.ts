import { ApiRefusal } from '@cuebird/domain/api/responses';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { createAsyncStoragePersister } from '@tanstack/query-async-storage-persister';
import { QueryClient } from '@tanstack/react-query';
import {
  persistQueryClientRestore,
  persistQueryClientSubscribe,
  type PersistedClient,
} from '@tanstack/react-query-persist-client';
import { orderBy } from 'es-toolkit';
import Constants from 'expo-constants';

import { reportStorageError } from '@/storage/storedValues';

const STALE_TIME_MS = 20_000;
// Android cannot read back a value above 2 MB, and a CJK character takes three bytes.
const MAX_CACHE_LENGTH = 600_000;

function shouldRetry(failureCount: number, error: Error): boolean {
  const isClientError = error instanceof ApiRefusal && error.statusCode < 500;
  return !isClientError && failureCount < 1;
}

/** Keeps the most recently fetched queries that fit in MAX_CACHE_LENGTH. */
function serializeCache(client: PersistedClient): string {
  let totalLength = 0;
  const queries = orderBy(
    client.clientState.queries,
    [(query) => query.state.dataUpdatedAt],
    ['desc'],
  )
    .map((query) => ({
      ...query,
      state: { ...query.state, status: 'success', error: null, fetchFailureReason: null },
    }))
    .filter((query) => {
      const { length } = JSON.stringify(query);
      if (totalLength + length > MAX_CACHE_LENGTH) return false;
      totalLength += length;
      return true;
    });
  return JSON.stringify({ ...client, clientState: { queries, mutations: [] } });
}

/** Creates a query client whose `isPersisted` queries are restored from and saved to storageKey. */
export async function openQueryClient(
  storageKey: string,
): Promise<{ queryClient: QueryClient; close(): void }> {
  const queryClient = new QueryClient({
    defaultOptions: {
      // In the default network mode an offline request waits for ever, and its screen with it.
      queries: {
        networkMode: 'always',
        refetchOnReconnect: true,
        staleTime: STALE_TIME_MS,
        retry: shouldRetry,
      },
      mutations: { networkMode: 'always', gcTime: 0 },
    },
  });
  let isOpen = true;
  const storage = {
    getItem: AsyncStorage.getItem,
    removeItem: AsyncStorage.removeItem,
    // Writes are throttled, so one can come due after the account's data was deleted.
    setItem: async (key: string, text: string) => isOpen && AsyncStorage.setItem(key, text),
  };
  const options = {
    queryClient,
    persister: createAsyncStoragePersister({ storage, key: storageKey, serialize: serializeCache }),
    // Responses can change shape between releases; the cache holds nothing that the server lacks.
    buster: Constants.expoConfig?.version,
  };
  await persistQueryClientRestore({
    ...options,
    maxAge: Infinity,
    hydrateOptions: { defaultOptions: { queries: { gcTime: Infinity } } },
  }).catch(reportStorageError);
  const unsubscribe = persistQueryClientSubscribe({
    ...options,
    dehydrateOptions: {
      shouldDehydrateQuery: (query) =>
        query.meta?.isPersisted === true && query.state.data !== undefined,
    },
  });
  return {
    queryClient,
    close() {
      isOpen = false;
      unsubscribe();
      queryClient.clear();
    },
  };
}
