import { useInfiniteQuery, useQuery } from '@tanstack/react-query';
import { useCallback, useMemo, useState } from 'react';
import { checkConnection } from '../../services/network';
import { uniqueById } from '../../services/outbox/changes';
import { listQuery, recordQuery, sameSubject } from '../../services/reads';
import { RequestError } from '../../services/RequestError';
import { useAccount } from './useAccount';

const NO_ITEMS = [];

function withOptions(query, path, { enabled = true, persist, onAnswer, ...queryOptions }) {
  return {
    ...query,
    ...queryOptions,
    enabled: enabled && Boolean(path),
    placeholderData: (previous, previousQuery) => (previousQuery && sameSubject(previousQuery.queryKey, query.queryKey) ? previous : undefined),
  };
}

/** What records and lists have in common. `answer` is the envelope, for a list that of its first page. */
function useReadState(query, answer) {
  const { outbox } = useAccount().account;
  const { refetch, isEnabled } = query;
  const [refreshing, setRefreshing] = useState(false);
  const gone = useMemo(() => answer?.gone && new RequestError(answer.gone), [answer?.gone]);

  const refresh = useCallback(async () => {
    setRefreshing(true);
    await checkConnection();
    outbox.flush();
    if (isEnabled) await refetch();
    setRefreshing(false);
  }, [outbox, refetch, isEnabled]);

  return {
    answered: Boolean(answer) && !gone,
    asOf: answer?.asOf,
    gone,
    failure: query.error,
    moreFailed: query.isFetchNextPageError,
    waiting: isEnabled && query.isPending,
    stale: query.isPlaceholderData,
    refreshing,
    refresh,
  };
}

export function useServerRecord(path, params, options = {}) {
  const { account } = useAccount();
  const query = useQuery(withOptions(recordQuery(account, path, params, options), path, options));
  return { ...useReadState(query, query.data), data: query.data?.data };
}

export function useServerList(path, params, options = {}) {
  const { account } = useAccount();
  const query = useInfiniteQuery(withOptions(listQuery(account, path, params, options), path, options));
  const { fetchNextPage, hasNextPage, isPlaceholderData } = query;
  const pages = query.data?.pages;
  const hasMore = hasNextPage && !isPlaceholderData;

  // A row that moved between two pages' requests can be in both.
  const items = useMemo(() => (pages ? uniqueById(pages.flatMap((page) => page.data ?? [])) : NO_ITEMS), [pages]);
  const extra = useMemo(() => {
    const { ok, data, next_cursor, asOf, gone, ...rest } = pages?.[0] ?? {};
    return rest;
  }, [pages]);

  // A refetch under way would swallow the request, so it is made again once that has ended.
  const loadMore = useCallback(async () => {
    if (!hasMore) return;
    const result = await fetchNextPage({ cancelRefetch: false });
    if (!result.isError && result.hasNextPage && result.data.pages.length === pages.length) await fetchNextPage({ cancelRefetch: false });
  }, [hasMore, fetchNextPage, pages?.length]);

  return { ...useReadState(query, pages?.[0]), items, extra, hasMore, loadingMore: query.isFetchingNextPage, loadMore };
}

/** The part of a read that screens see. A failed refresh is no error while there is something to show. */
export function statusOf(read, hasContent, stillLooking = false) {
  const error = read.gone ?? ((hasContent || stillLooking) && !read.moreFailed ? null : read.failure);
  return { error, loading: !error && !hasContent && (read.waiting || stillLooking), refreshing: read.refreshing, refresh: read.refresh };
}

export const pagingOf = ({ hasMore, loadingMore, loadMore }) => ({ hasMore, loadingMore, loadMore });

/** For a list that may come from saved data, which is whole and so has no further pages. */
export function listStatusOf(read, fromSaved, hasContent, stillLooking) {
  const shown = fromSaved ? { ...read, hasMore: false, moreFailed: false } : read;
  return { ...statusOf(shown, fromSaved || hasContent, stillLooking), ...pagingOf(shown) };
}
