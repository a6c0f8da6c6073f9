import { can } from '@admissions/rules';
import { useCallback, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { showToast } from '../../components';
import { useDraftStore } from '../../hooks/useDrafts';
import { useSession } from '../../hooks/useSession';
import { OutcomeSheet } from './OutcomeSheet';
import { WAYS } from './ways';

const AWAITING_OUTCOME = 'contact';

function useOutcomeSheet(drafts, first) {
  const [attempt, setAttempt] = useState(first);
  const awaiting = {
    drop: () => drafts.drop(AWAITING_OUTCOME),
    restore: () => drafts.keep(AWAITING_OUTCOME, { startedAt: new Date().toISOString(), ...attempt }),
  };
  function close() {
    awaiting.drop();
    setAttempt(null);
  }
  return [attempt && <OutcomeSheet {...attempt} alsoKept={awaiting} onClose={close} />, setAttempt];
}

/** `contact(lead, way)` opens the phone's own app. Render `sheet`, which then waits for the person's return and asks how it went. */
export function useContact() {
  const { t } = useTranslation('contact');
  const { user } = useSession();
  const drafts = useDraftStore();
  const [sheet, setAttempt] = useOutcomeSheet(drafts, null);

  const contact = useCallback(
    async (lead, way) => {
      const address = WAYS[way].addressOf(lead);
      if (!address) return showToast(t(`${way}.missing`));
      const { id, first_name, last_name } = lead;
      const attempt = can(user, 'work_leads') && { lead: { id, first_name, last_name }, way };
      // Stored before the other app comes to the front, since the phone may end this one at any moment after that.
      if (attempt) drafts.keep(AWAITING_OUTCOME, { ...attempt, startedAt: new Date().toISOString() });
      if (await WAYS[way].open(address)) return setAttempt(attempt);
      drafts.drop(AWAITING_OUTCOME);
      showToast(t(`${way}.notOpened`, { address }));
    },
    [t, user, drafts, setAttempt]
  );

  return { contact, sheet };
}

/** Asks about the call or message during which the app was ended, if there was one. */
export function InterruptedContact() {
  const drafts = useDraftStore();
  const [sheet] = useOutcomeSheet(drafts, () => drafts?.get(AWAITING_OUTCOME));
  return sheet;
}
