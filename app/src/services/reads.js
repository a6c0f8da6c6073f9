import { withoutBlanks } from './http';
import { nextTick } from './ids';

const FIRST_PAGE = 50;
const LATER_PAGES = 200;

export const readKey = (shape, path, params) => [shape, path, withoutBlanks(params)];

/**
 * Answers with the server's envelope and `asOf`, the moment it was asked for.
 * A record that is gone answers `{ gone }`, which replaces every copy of it, in memory and on disk.
 */
async function fetchAnswer(account, path, params, signal, onAnswer) {
  const asOf = nextTick();
  const answer = await account.request({ path, params, signal }).catch((error) => {
    if (!error.isGone) throw error;
    if (error.status === 403) account.recheckUser();
    return { gone: error.toJSON() };
  });
  onAnswer?.({ ...answer, asOf });
  return { ...answer, asOf };
}

/** Searches are not worth keeping: each keystroke is one. */
const persisterFor = (account, params, persist) => (persist && !params?.q ? { persister: account.savedReads.persister } : {});

export const recordQuery = (account, path, params, { persist = true, onAnswer } = {}) => ({
  queryKey: readKey('record', path, params),
  queryFn: ({ signal }) => fetchAnswer(account, path, params, signal, onAnswer),
  ...persisterFor(account, params, persist),
});

export const listQuery = (account, path, params, { persist = true, onAnswer } = {}) => ({
  queryKey: readKey('list', path, params),
  queryFn: ({ pageParam: cursor, signal }) =>
    fetchAnswer(account, path, { limit: cursor ? LATER_PAGES : FIRST_PAGE, ...params, cursor }, signal, onAnswer),
  initialPageParam: null,
  getNextPageParam: (page) => page.next_cursor ?? null,
  ...persisterFor(account, params, persist),
});

/** Whether two reads ask about the same thing, so that one's answer may stand in while the other's loads. */
export function sameSubject([, path, params], [, otherPath, otherParams]) {
  return path === otherPath && ['lead_id', 'application_id'].every((key) => params[key] === otherParams[key]);
}

/** The one lead that a read is about, if it is about only one. */
export function leadOfRead({ queryKey: [, path, params], state }) {
  const [, asked, rest] = path?.match(/^\/leads\/([0-9a-f-]{36})(.*)/) ?? [];
  // A merged-away id answers with its survivor, and the survivor is the one that changes.
  return params.lead_id ?? (asked && !rest ? (state.data?.data?.id ?? asked) : asked);
}
