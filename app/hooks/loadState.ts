import { failureOf, OFFLINE, type Failure } from '@/services/failure';
import { useOnline } from './useSession';

/** `loading` and `failure` are set only while there is nothing to show. */
export interface LoadState {
  loading: boolean;
  failure: Failure | undefined;
  /** Resolves when the backend has answered or failed to. */
  refresh: () => Promise<void>;
}

interface Progress {
  error?: unknown;
  isFetching: boolean;
  isUninitialized: boolean;
  refetch: () => PromiseLike<unknown>;
}

export function useLoadState(known: boolean, query: Progress): LoadState {
  const online = useOnline();
  const refused = query.error && !query.isFetching ? failureOf(query.error) : undefined;
  const failure = known ? undefined : online ? refused : OFFLINE;
  return {
    loading: !known && !failure,
    failure,
    refresh: async () => void (query.isUninitialized || (await query.refetch())),
  };
}
