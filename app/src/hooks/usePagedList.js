import { pagingOf, statusOf, useServerList } from './reading/useServerRead';

/** A cached, saved list from any route. `extra` holds the first page's other keys, such as `counts`. */
export function usePagedList(path, params, options) {
  const read = useServerList(path, params, options);
  return { items: read.items, extra: read.extra, ...statusOf(read, read.answered), ...pagingOf(read) };
}
