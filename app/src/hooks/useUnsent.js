import { useMemo } from 'react';
import { useRecoilValue } from '../recoil/recoil';
import { sessionAtom } from '../recoil/session';
import { checkConnection } from '../services/network';
import { createObservable } from '../services/observable';
import { discardedWith, heldItems, isEditable } from '../services/outbox/kinds';
import { useObservable } from './reading/useAccount';

const SIGNED_OUT = createObservable([]);

/** The queue, oldest first. Each item's `state` is `waiting`, `refused`, or `held` behind a refused one. Empty when signed out. */
export function useUnsent() {
  const outbox = useRecoilValue(sessionAtom).account?.outbox;
  const queued = useObservable(outbox?.items ?? SIGNED_OUT);

  return useMemo(() => {
    const held = new Set(heldItems(queued));
    const stateOf = (item) => (item.refusal ? 'refused' : held.has(item) ? 'held' : 'waiting');
    const refused = queued.filter((item) => item.refusal).length;
    return {
      items: queued.map((item) => ({ ...item, state: stateOf(item), editable: isEditable(item) })),
      waiting: queued.length - refused,
      refused,
      retry: outbox?.retry,
      discard: outbox?.discard,
      countDependants: (id) => discardedWith(id, queued).length,
      sendNow: () => checkConnection().then(outbox.flush),
    };
  }, [outbox, queued]);
}
