import { session } from '../services/session';

/** An atom effect that runs `follow` for each account that signs in, and resets the atom in between. */
export const followAccount =
  (follow) =>
  ({ setSelf, resetSelf }) => {
    let { account } = session.get();
    let stopFollowing = account && follow?.(account, setSelf);
    const stopWatching = session.subscribe((next) => {
      if (next.account === account) return;
      ({ account } = next);
      stopFollowing?.();
      resetSelf();
      stopFollowing = account && follow?.(account, setSelf);
    });
    return () => {
      stopFollowing?.();
      stopWatching();
    };
  };
