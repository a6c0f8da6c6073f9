import { useRecoilValue } from '../recoil/recoil';
import { recentItemsAtom } from '../recoil/recentItems';
import { useAccount } from './reading/useAccount';

export const useRecentItems = () => useRecoilValue(recentItemsAtom);

/** Apart from the list, so that a screen is not drawn again for noting that it was opened. */
export function useRecentActions() {
  const { open, drop } = useAccount().account.recent;
  return { open, drop };
}
