import { useCallback, useRef, useState, useSyncExternalStore } from 'react';
import { useRecoilValue } from '../../recoil/recoil';
import { sessionAtom } from '../../recoil/session';
import { changesSince } from '../../services/outbox/changes';
import { isCreateOf } from '../../services/outbox/kinds';

export const useObservable = (observable) => useSyncExternalStore(observable.subscribe, observable.get);

/** The signed-in account and user. A screen still sliding away after sign-out keeps the closed account that it opened with. */
export function useAccount() {
  const current = useRecoilValue(sessionAtom);
  const [first] = useState(current);
  return current.account ? current : first;
}

const sameItems = (one, other) => one.length === other.length && one.every((item, index) => item === other[index]);

/**
 * This device's writes that pass `matters` and that an answer from `asOf` cannot include. Saved data lacks only what is still queued.
 * Other writes cause no render, which is what keeps a save from redrawing every screen behind the form.
 */
export function useChanges(matters, asOf = Infinity) {
  const { outbox } = useAccount().account;
  const last = useRef([]);
  const subscribe = useCallback(
    (listener) => {
      const stops = [outbox.sent.subscribe(listener), outbox.items.subscribe(listener)];
      return () => stops.forEach((stop) => stop());
    },
    [outbox]
  );
  return useSyncExternalStore(subscribe, () => {
    const changes = changesSince(asOf, outbox.sent.get(), outbox.items.get()).filter(matters);
    if (!sameItems(changes, last.current)) last.current = changes;
    return last.current;
  });
}

/** Whether a record exists only in the queue, so that the server cannot be asked about it. */
export function useIsUnsent(id) {
  const { items } = useAccount().account.outbox;
  return useSyncExternalStore(items.subscribe, () => items.get().some((item) => isCreateOf(item, id)));
}
