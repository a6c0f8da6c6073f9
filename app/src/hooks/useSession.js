import { useRecoilValue } from '../recoil/recoil';
import { sessionAtom } from '../recoil/session';
import { choosePortal, deleteAccount, signIn, signOut } from '../services/session';

export function useSession() {
  const { ready, user, portal, endedBy } = useRecoilValue(sessionAtom);
  return { ready, user, portal, endedBy, choosePortal, deleteAccount, signIn, signOut };
}
