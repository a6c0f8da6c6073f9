import { createContext, useContext, useState } from 'react';

/** Navigation fills this with the account's store of drafts: {get, keep, drop}. */
export const DraftsContext = createContext(null);

/** The same screen with the same params has the same key, whether a tap or a link opened it. */
export function screenDraftKey({ name, params = {} }) {
  const given = Object.entries(params).filter(([, value]) => value != null);
  return [name, ...given.map((param) => param.join('=')).sort()].join(' ');
}

/** One form's place in the store, with what was `found` there when it opened. Without a `key` it keeps nothing. */
export function useDraft({ key, ...about } = {}) {
  const current = useContext(DraftsContext);
  // A form stays with the account that opened it, even while it slides away after sign-out.
  const [store] = useState(key ? current : null);
  const [found] = useState(() => store?.get(key));
  return { found, keep: (draft) => store?.keep(key, { ...about, ...draft }), drop: () => store?.drop(key) };
}
