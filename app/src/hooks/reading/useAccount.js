import { useMemo, useState, useSyncExternalStore } from 'react';
import { useRecoilValue } from '../../recoil/recoil';
import { sessionAtom } from '../../recoil/session';
import { changesSince } from '../../services/outbox/changes';

export const useObservable = (observable) => useSyncExternalStore(observable.subscribe, observable.get);

/** The signed-in account and user. A screen still sliding away after sign-out keeps the closed account that it opened with. */
export function useAccount() {
  const current = useRecoilValue(sessionAtom);
  const [first] = useState(current);
  return current.account ? current : first;
}

/** This device's writes that an answer from `asOf` cannot include. Saved data lacks only what is still queued. */
export function useChanges(asOf = Infinity) {
  const { outbox } = useAccount().account;
  const [sent, queued] = [useObservable(outbox.sent), useObservable(outbox.items)];
  return useMemo(() => changesSince(asOf, sent, queued), [asOf, sent, queued]);
}

/** Whether a record exists only in the queue, so that the server cannot be asked about it. */
export function useIsUnsent(id) {
  const { items } = useAccount().account.outbox;
  return useSyncExternalStore(items.subscribe, () => items.get().some(({ kind, body }) => body.id === id && kind !== 'completion'));
}
