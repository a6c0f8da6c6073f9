import { followAccount } from './followAccount';
import { atom } from './recoil';

/** The Leads tab's search, filters and sort, under the keys of `GET /leads`. */
export const leadFiltersAtom = atom({ key: 'leadFilters', default: {}, effects: [followAccount()] });
