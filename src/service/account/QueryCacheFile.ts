import { createAsyncStoragePersister } from '@tanstack/query-async-storage-persister';
import { matchQuery } from '@tanstack/react-query';
import type {
  PersistedClient,
  PersistQueryClientOptions,
} from '@tanstack/react-query-persist-client';
import type { FileStore } from '../device/types';
import { queryKeys } from './queryKeys';

/** Increase it when a response type changes incompatibly; the server's data is then fetched anew. */
const CACHE_VERSION = '1';
const MAX_CHARACTER_COUNT = 4_000_000;
/** A restored query shows its data without an old error, and is always refetched. */
const RESTORED_STATE = {
  status: 'success',
  error: null,
  fetchFailureReason: null,
  isInvalidated: true,
};

/** Persists server data, so that visited screens open offline however long ago they were visited. */
export class QueryCacheFile {
  readonly persistOptions: Omit<PersistQueryClientOptions, 'queryClient'>;
  private isClosed = false;

  constructor(fileStore: FileStore, path: string) {
    const persister = createAsyncStoragePersister({
      key: path,
      serialize: serializeNewestQueries,
      storage: {
        getItem: () => fileStore.readText(path),
        setItem: async (_key, text) =>
          this.isClosed ? undefined : fileStore.writeText(path, text),
        removeItem: () => fileStore.deleteFile(path),
      },
    });
    this.persistOptions = {
      persister,
      buster: CACHE_VERSION,
      maxAge: Infinity,
      dehydrateOptions: {
        // The default drops a query whose latest refetch failed, which is when its data matters.
        shouldDehydrateQuery: (query) =>
          query.state.data !== undefined && matchQuery({ queryKey: queryKeys.server }, query),
      },
    };
  }

  /** Stops a throttled write from recreating the file after sign-out. */
  stopWriting(): void {
    this.isClosed = true;
  }
}

export function serializeNewestQueries(client: PersistedClient): string {
  let characterCount = 0;
  const queries = client.clientState.queries
    .map((query) => ({
      ...query,
      state: { ...query.state, ...RESTORED_STATE },
    }))
    .sort((left, right) => right.state.dataUpdatedAt - left.state.dataUpdatedAt)
    .filter((query) => (characterCount += JSON.stringify(query).length) <= MAX_CHARACTER_COUNT);
  return JSON.stringify({ ...client, clientState: { mutations: [], queries } });
}
