import { LIMITS } from '@admissions/rules';
import { useState } from 'react';
import { useAfterPause } from './useAfterPause';
import { usePagedList } from './usePagedList';

/** A list that the server searches by `q` when typing pauses. `search` is a SearchPill's value and onChange. */
export function useSearchedList(path, params) {
  const [typed, setTyped] = useState('');
  const q = useAfterPause(typed.trim());
  const list = usePagedList(path, { ...params, q }, { persist: !q });
  return { ...list, search: { value: typed, onChange: (text) => setTyped(text.slice(0, LIMITS.shortText)) } };
}
