import AsyncStorage from '@react-native-async-storage/async-storage';
import { createAsyncStoragePersister } from '@tanstack/query-async-storage-persister';
import type { InfiniteData } from '@tanstack/react-query';
import {
  persistQueryClientRestore,
  persistQueryClientSubscribe,
  type PersistedClient,
} from '@tanstack/react-query-persist-client';
import { DAY } from '@voicematch/protocol';
import Constants from 'expo-constants';
import { queryClient } from './queryClient';

const KEY = 'voicematch.cache';
// Android reads at most 2 MB from one key.
const KEPT_QUERIES = 30;
const KEPT_PAGES = 2;

function firstPages(data: unknown): unknown {
  if (!(data instanceof Object && 'pageParams' in data)) return data;
  const { pages, pageParams } = data as InfiniteData<unknown>;
  return { pages: pages.slice(0, KEPT_PAGES), pageParams: pageParams.slice(0, KEPT_PAGES) };
}

/** Keeps the newest data, also of a query whose last refresh failed. */
function serialize(client: PersistedClient): string {
  const queries = [...client.clientState.queries]
    .sort((a, b) => b.state.dataUpdatedAt - a.state.dataUpdatedAt)
    .slice(0, KEPT_QUERIES)
    .map(({ state, ...query }) => ({
      ...query,
      state: {
        ...state,
        data: firstPages(state.data),
        status: 'success',
        error: null,
        fetchFailureReason: null,
      },
    }));
  return JSON.stringify({ ...client, clientState: { mutations: [], queries } });
}

let stopSaving: (() => void) | undefined;

/** Loads what this account left on the device, and from then on saves queries marked `persist`. */
export async function openOfflineCache(userId: string): Promise<void> {
  stopSaving?.();
  let open = true;
  const persister = createAsyncStoragePersister({
    key: KEY,
    serialize,
    storage: {
      getItem: (key) => AsyncStorage.getItem(key),
      removeItem: (key) => AsyncStorage.removeItem(key),
      // Writes are throttled, so one can come due after the wipe.
      setItem: async (key, value) => open && AsyncStorage.setItem(key, value),
    },
  });
  const options = { queryClient, persister, buster: `${Constants.expoConfig?.version} ${userId}` };

  // A cache that can't be read is discarded, and the server fills a new one.
  await persistQueryClientRestore({ ...options, maxAge: 30 * DAY }).catch(() => undefined);
  const unsubscribe = persistQueryClientSubscribe({
    ...options,
    dehydrateOptions: {
      shouldDehydrateMutation: () => false,
      shouldDehydrateQuery: ({ meta, state }) => meta?.persist === true && state.data !== undefined,
    },
  });
  stopSaving = () => {
    open = false;
    unsubscribe();
  };
}

export async function wipeOfflineCache(): Promise<void> {
  stopSaving?.();
  queryClient.clear();
  await AsyncStorage.removeItem(KEY);
}
