import { LIMITS } from '@admissions/rules';
import { useEffect } from 'react';
import { usePagedList } from './usePagedList';

/** Every page of a short list, so that a picker can name its value and search without the server. */
export function useWholeList(path, params, options) {
  const list = usePagedList(path, { ...params, limit: LIMITS.pageRows }, options);
  const { hasMore, loadingMore, error, loadMore } = list;
  useEffect(() => {
    if (hasMore && !loadingMore && !error) loadMore();
  }, [hasMore, loadingMore, error, loadMore]);
  return list;
}
