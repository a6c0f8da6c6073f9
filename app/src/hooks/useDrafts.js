import { useRecoilValue } from '../recoil/recoil';
import { sessionAtom } from '../recoil/session';
import { useAccount, useObservable } from './reading/useAccount';

/** The signed-in account's `{get, keep, drop}`, or nothing while signed out. */
export const useDraftStore = () => useRecoilValue(sessionAtom).account?.drafts;

/** The drafts of whole screens, the latest first. */
export function useScreenDrafts() {
  const { all, drop } = useAccount().account.drafts;
  const items = Object.entries(useObservable(all))
    .filter(([, draft]) => draft.screen)
    .map(([key, draft]) => ({ ...draft, key }))
    .sort((a, b) => b.kept_at - a.kept_at);
  return { items, drop };
}
