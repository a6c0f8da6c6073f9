import { leadTrailAtom } from '../recoil/leadTrail';
import { useRecoilState } from '../recoil/recoil';

export function useLeadTrail() {
  const [trail, setTrail] = useRecoilState(leadTrailAtom);
  return { trail, setTrail };
}
