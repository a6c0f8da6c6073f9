import { leadTrailAtom } from '../recoil/leadTrail';
import { useRecoilState, useSetRecoilState } from '../recoil/recoil';

export function useLeadTrail() {
  const [trail, setTrail] = useRecoilState(leadTrailAtom);
  return { trail, setTrail };
}

/** For a list, which would otherwise draw itself again between the tap and the file. */
export const useSetLeadTrail = () => useSetRecoilState(leadTrailAtom);
