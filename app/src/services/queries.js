import { DAY_MS } from '@admissions/rules';
import { QueryClient } from '@tanstack/react-query';
import { experimental_createQueryPersister as createQueryPersister } from '@tanstack/react-query-persist-client';

const KEEP_SAVED_READS_MS = 30 * DAY_MS;
const PREFIX = 'read';

// Being offline is an ordinary, instant failure of a request here, so the library's own pausing and retrying are off.
export const queryClient = new QueryClient({
  defaultOptions: {
    queries: { networkMode: 'always', retry: false, refetchOnWindowFocus: false, refetchOnReconnect: false },
    mutations: { networkMode: 'always', gcTime: 0 },
  },
});

const awaitingSecondFetch = new WeakSet();

/** Refetches what is on screen. A request already under way may predate the change, so it finishes and is then repeated. */
export function refreshScreens(predicate) {
  for (const query of queryClient.getQueryCache().findAll({ predicate })) {
    const refetch = () => {
      awaitingSecondFetch.delete(query);
      queryClient.invalidateQueries({ queryKey: query.queryKey, exact: true }, { cancelRefetch: false });
    };
    if (query.state.fetchStatus !== 'fetching') refetch();
    else if (!awaitingSecondFetch.has(query)) {
      awaitingSecondFetch.add(query);
      const refetchSoon = () => setTimeout(refetch);
      query.promise.then(refetchSoon, refetchSoon);
    }
  }
}

/** Keeps the last answer of each read in the account's vault. */
export function createSavedReads(vault) {
  const { persisterFn, persisterGc } = createQueryPersister({
    prefix: PREFIX,
    maxAge: KEEP_SAVED_READS_MS,
    refetchOnRestore: 'always',
    storage: {
      getItem: vault.get,
      setItem: (key, text) => vault.write([[key, text]]),
      removeItem: (key) => vault.write([[key, undefined]]),
      entries: () => vault.entries(PREFIX),
    },
  });

  /** Forgets every answer whose text passes `test`, except those on screen, which their next fetch replaces. */
  async function forget(test) {
    queryClient.removeQueries({ predicate: (query) => query.getObserversCount() === 0 && test(JSON.stringify([query.queryKey, query.state.data])) });
    const entries = await vault.entries(PREFIX);
    await vault.write(entries.filter(([, text]) => test(text)).map(([key]) => [key, undefined]));
  }

  return { persister: persisterFn, forget, forgetOld: persisterGc };
}
