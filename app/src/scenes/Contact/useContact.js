import { can } from '@admissions/rules';
import { useCallback, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { showToast } from '../../components';
import { useSession } from '../../hooks/useSession';
import { OutcomeSheet } from './OutcomeSheet';
import { WAYS } from './ways';

/** `contact(lead, way)` opens the phone's own app. Render `sheet`, which then waits for the person's return and asks how it went. */
export function useContact() {
  const { t } = useTranslation('contact');
  const { user } = useSession();
  const [attempt, setAttempt] = useState(null);

  const contact = useCallback(
    async (lead, way) => {
      const address = WAYS[way].addressOf(lead);
      if (!address) return showToast(t(`${way}.missing`));
      if (!(await WAYS[way].open(address))) return showToast(t(`${way}.notOpened`, { address }));
      if (can(user, 'work_leads')) setAttempt({ lead, way });
    },
    [t, user]
  );

  return { contact, sheet: attempt && <OutcomeSheet {...attempt} onClose={() => setAttempt(null)} /> };
}
