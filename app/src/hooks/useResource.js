import { statusOf, useServerRecord } from './reading/useServerRead';

/** A cached, saved read of any route. A null `path` reads nothing. */
export function useResource(path, params, options) {
  const read = useServerRecord(path, params, options);
  return { data: read.data, ...statusOf(read, read.answered) };
}
