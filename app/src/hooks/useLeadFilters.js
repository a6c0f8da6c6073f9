import { useCallback } from 'react';
import { leadFiltersAtom } from '../recoil/leadFilters';
import { useRecoilState } from '../recoil/recoil';
import { withoutBlanks } from '../services/http';

/** `setFilters` replaces them all; `changeFilters` changes some, and a blank value removes its key. */
export function useLeadFilters() {
  const [filters, setState] = useRecoilState(leadFiltersAtom);
  const setFilters = useCallback((next) => setState(withoutBlanks(next)), [setState]);
  const changeFilters = useCallback((changes) => setState((current) => withoutBlanks({ ...current, ...changes })), [setState]);
  return { filters, setFilters, changeFilters };
}
