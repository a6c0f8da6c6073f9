import { useState } from 'react';

/** Leads picked for a bulk action. They stay picked across searches, so that a set can be gathered from several. */
export function useSelection() {
  const [picked, setPicked] = useState(null);
  const leads = picked ?? [];
  const ids = new Set(leads.map(({ id }) => id));
  const has = (lead) => ids.has(lead.id);
  return {
    isOn: picked !== null,
    leads,
    has,
    start: () => setPicked([]),
    end: () => setPicked(null),
    add: (more) => setPicked([...leads, ...more.filter((lead) => !has(lead) && !lead.pending)]),
    remove: (lead) => setPicked(leads.filter(({ id }) => id !== lead.id)),
  };
}
