import { useEffect, useState } from 'react';
import { isLeadChange, recordsOf, uniqueById } from '../services/outbox/changes';
import { useChanges } from './reading/useAccount';
import { useSavedData } from './reading/useSavedData';
import { useOnline } from './useOnline';
import { useWrite } from './useWrite';

const TYPING_PAUSE_MS = 300;

function useServerMatches(typed) {
  const { write } = useWrite();
  const online = useOnline();
  const [answer, setAnswer] = useState(null);
  const question = typed && JSON.stringify(typed);

  useEffect(() => {
    if (!question || !online) return;
    let isCurrent = true;
    const timer = setTimeout(async () => {
      // The warning is only advice, and the file is flagged once saved, so a failed check says nothing.
      const matches = await write('POST', '/leads/duplicate-check', JSON.parse(question), { refresh: false }).catch(() => null);
      if (isCurrent) setAnswer({ question, matches });
    }, TYPING_PAUSE_MS);
    return () => {
      isCurrent = false;
      clearTimeout(timer);
    };
  }, [question, online, write]);

  return question && answer?.question === question ? answer.matches : null;
}

/**
 * The leads that share a whole `phone` or `email`, as `POST /leads/duplicate-check` lists them. A null `typed` checks nothing.
 * Saved and queued leads answer until the server does, and offline.
 */
export function useDuplicateCheck(typed) {
  const { saved, kept } = useSavedData();
  const changes = useChanges(isLeadChange);
  const isWhole = Boolean(typed?.phone || typed?.email);
  const fromServer = useServerMatches(isWhole ? typed : null);
  if (fromServer) return fromServer;
  // An account without a caseload may add leads to several organisations, and only the server knows which is meant.
  if (!isWhole || !kept) return [];

  const sharedBy = (lead) => ['phone', 'email'].filter((field) => typed[field] && lead[field] === typed[field]);
  const known = [...saved.leads.values(), ...recordsOf('lead', changes)];
  const matches = uniqueById(known.filter((lead) => lead.id !== typed.lead_id && sharedBy(lead).length > 0));
  return matches.map((lead) => ({ ...lead, visible: true, matched: sharedBy(lead) }));
}
