import {
  QueryCache,
  QueryClient,
  type Query,
  type QueryKey,
} from '@tanstack/react-query';
import {getErrorCode, isPermanentError} from '../api/errors';
import type {PersistentStore} from './PersistentStore';

type CacheEntry = {queryKey: QueryKey; data: unknown};

/** Options of a query whose data is outdated within minutes, and is not kept for offline use. */
export const transientQueryOptions = {
  meta: {isTransient: true},
  gcTime: 5 * 60_000,
};

/** Options of a query that reads the phone's own state, and therefore also runs offline. */
export const deviceQueryOptions = {
  ...transientQueryOptions,
  networkMode: 'always',
} as const;

export function createQueryClient(): QueryClient {
  return new QueryClient({
    queryCache: new QueryCache({
      onError(error, query) {
        // What the server has withdrawn must not stay readable from the cache.
        if (getErrorCode(error) === 'not_found') {
          query.setState({data: undefined});
        }
      },
    }),
    defaultOptions: {
      queries: {
        gcTime: Infinity,
        retry: (failureCount, error) =>
          failureCount < 1 && !isPermanentError(error),
      },
      // An offline write fails with Retry; the default would send it at some later time.
      mutations: {networkMode: 'always', gcTime: 0},
    },
  });
}

function saveQuery(
  store: PersistentStore,
  {queryKey, queryHash, state, meta}: Query,
): void {
  if (state.data === undefined) {
    store.deleteValue(queryHash);
  } else if (
    !meta?.isTransient &&
    store.getValue<CacheEntry>(queryHash)?.data !== state.data
  ) {
    store.setValue(queryHash, {
      queryKey,
      data: state.data,
    } satisfies CacheEntry);
  }
}

export function saveAllQueries(
  queryClient: QueryClient,
  store: PersistentStore,
): void {
  for (const query of queryClient.getQueryCache().getAll()) {
    saveQuery(store, query);
  }
}

/**
 * Restores the cached queries from `store` and saves every later change.
 * Each query is one entry, because Android cannot read an entry above about 2 MB.
 */
export function persistQueries(
  queryClient: QueryClient,
  store: PersistentStore,
): void {
  for (const name of store.listNames()) {
    const {queryKey, data} = store.getValue(name) as CacheEntry;
    queryClient.setQueryData(queryKey, data, {updatedAt: 0});
  }
  queryClient.getQueryCache().subscribe(({type, query}) => {
    if (type === 'updated') {
      saveQuery(store, query);
    } else if (type === 'removed') {
      store.deleteValue(query.queryHash);
    }
  });
}
