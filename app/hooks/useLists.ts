import type { AlertHit, AlertRule, Match } from '@astro/contract';
import type { Thunk } from '@/store';
import { alertsApi } from '@/store/api/alerts';
import { matchesApi } from '@/store/api/matches';
import { threadsApi, type ThreadScope } from '@/store/api/threads';
import { selectThreadSummaries, type ThreadSummary } from '@/store/chat/selectors';
import { inScope, scopeKey } from '@/store/chat/threads';
import { ONCE } from '@/store/sync';
import { useLoadState, type LoadState } from './loadState';
import { useAppDispatch, useAppSelector } from './useStore';

const { useAlertsQuery, useInboxQuery } = alertsApi;
const { useMatchesQuery, useMatchQuery } = matchesApi;
const { useThreadsQuery } = threadsApi;

export interface List<Item> extends LoadState {
  items: Item[];
  /** For a list's `onEndReached`. It does nothing after the last page. */
  loadMore: () => void;
}

export function useLoadMore(
  next: string | null | undefined,
  page: (cursor: string) => Thunk<unknown>,
): () => void {
  const dispatch = useAppDispatch();
  return () => void (next && dispatch(page(next)));
}

export function useThreads(scope: ThreadScope): List<ThreadSummary> {
  const items = useAppSelector(selectThreadSummaries).filter((thread) => inScope(thread, scope));
  const list = useAppSelector((state) => state.threads.lists[scopeKey(scope)]);
  const allListed = useAppSelector((state) => state.threads.lists[scopeKey({})]?.next === null);
  return {
    items,
    ...useLoadState(Boolean(list) || allListed || items.length > 0, useThreadsQuery(scope)),
    loadMore: useLoadMore(list?.next, (cursor) =>
      threadsApi.endpoints.threads.initiate({ ...scope, cursor }, ONCE),
    ),
  };
}

export function useMatches(): List<Match> {
  const pages = useAppSelector((state) => state.matches.pages);
  return {
    items: pages?.items ?? [],
    ...useLoadState(pages !== null, useMatchesQuery({})),
    loadMore: useLoadMore(pages?.next, (cursor) => matchesApi.endpoints.matches.initiate({ cursor }, ONCE)),
  };
}

export function useMatch(matchId: string): LoadState & { match: Match | undefined } {
  const kept = useAppSelector((state) => state.matches.pages?.items.find(({ id }) => id === matchId));
  const query = useMatchQuery(matchId);
  // A match from beyond the first page leaves the list when that is read again.
  const match = kept ?? (query.isError ? undefined : query.currentData);
  return { match, ...useLoadState(match !== undefined, query) };
}

export function useAlerts(): LoadState & { items: AlertRule[] } {
  const rules = useAppSelector((state) => state.alerts.rules);
  return { items: rules ?? [], ...useLoadState(rules !== null, useAlertsQuery()) };
}

export function useInbox(): List<AlertHit> {
  const pages = useAppSelector((state) => state.alerts.inbox);
  return {
    items: pages?.items ?? [],
    ...useLoadState(pages !== null, useInboxQuery({})),
    loadMore: useLoadMore(pages?.next, (cursor) => alertsApi.endpoints.inbox.initiate({ cursor }, ONCE)),
  };
}

export const useUnreadCount = (): number => useAppSelector((state) => state.alerts.unread);
