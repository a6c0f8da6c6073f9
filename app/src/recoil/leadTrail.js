import { followAccount } from './followAccount';
import { atom } from './recoil';

/** The ids of the list from which a file was opened, and that list's `filters` while it has further pages. */
export const leadTrailAtom = atom({ key: 'leadTrail', default: { ids: [] }, effects: [followAccount()] });
