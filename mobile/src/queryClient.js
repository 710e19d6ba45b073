import AsyncStorage from '@react-native-async-storage/async-storage';
import { createAsyncStoragePersister } from '@tanstack/query-async-storage-persister';
import { QueryClient } from '@tanstack/react-query';

const KEEP_MS = 21 * 24 * 3600 * 1000;

// Android cannot read back a stored value of over 2 MB, and a Chinese character takes three bytes.
const KEEP_CHARACTERS = 650_000;

/** Spread into a query's options to keep its answer on the phone, for use offline. */
export const KEPT = { meta: { kept: true }, gcTime: KEEP_MS };

export const queryClient = new QueryClient({
  defaultOptions: {
    // A failure shows at once, with a way to try again: a silent retry would double the 15 s timeout.
    queries: { staleTime: 15_000, retry: false },
    hydrate: { queries: { gcTime: KEEP_MS } },
  },
});

/** Fetches again whatever is on screen under these keys, and marks the rest of it stale. */
export function refresh(...keys) {
  keys.forEach((queryKey) => queryClient.invalidateQueries({ queryKey }));
}

function serializeNewest(client) {
  let room = KEEP_CHARACTERS;
  const queries = [...client.clientState.queries]
    .sort((a, b) => b.state.dataUpdatedAt - a.state.dataUpdatedAt)
    .map((query) => ({ ...query, state: { ...query.state, status: 'success', error: null } }))
    .filter((query) => {
      const { length } = JSON.stringify(query);
      if (length > room) return false;
      room -= length;
      return true;
    });
  return JSON.stringify({ ...client, clientState: { mutations: [], queries } });
}

export const persistOptions = {
  persister: createAsyncStoragePersister({ storage: AsyncStorage, key: 'hopward.cache', serialize: serializeNewest }),
  maxAge: KEEP_MS,
  dehydrateOptions: { shouldDehydrateQuery: (query) => Boolean(query.meta?.kept) && query.state.data !== undefined },
};
