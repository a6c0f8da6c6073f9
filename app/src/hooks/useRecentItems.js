import { useRecoilValue } from '../recoil/recoil';
import { recentItemsAtom } from '../recoil/recentItems';
import { useAccount } from './reading/useAccount';

export function useRecentItems() {
  const { open, drop } = useAccount().account.recent;
  return { items: useRecoilValue(recentItemsAtom), open, drop };
}
