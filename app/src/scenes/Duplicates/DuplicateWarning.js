import { fullName, leadChangesSchema } from '@admissions/rules';
import { useNavigation } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner } from '../../components';
import { useOnline } from '../../hooks/useOnline';
import { useWrite } from '../../hooks/useWrite';

const TYPING_PAUSE_MS = 300;
const MOST_SHOWN = 3;

/** The server's matches for what is typed, or null until it has answered. */
function useTypedMatches(typed) {
  const { write } = useWrite();
  const online = useOnline();
  const [answer, setAnswer] = useState(null);
  const question = typed.phone || typed.email ? JSON.stringify(typed) : null;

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

  return answer?.question === question ? answer.matches : null;
}

/** Warns, without blocking, that another lead has the phone or email being typed. */
export function DuplicateWarning({ values, country, leadId }) {
  const { t } = useTranslation('duplicates');
  const navigation = useNavigation();
  const whole = (field) => leadChangesSchema(country).safeParse({ [field]: values[field] }).data?.[field];
  const matches = useTypedMatches({ phone: whole('phone'), email: whole('email'), lead_id: leadId, owner_id: values.owner_id }) ?? [];

  return matches
    .slice(0, MOST_SHOWN)
    .map((match, index) => (
      <Banner
        key={match.id ?? index}
        tone="warning"
        title={t('possible')}
        message={match.visible ? t(`typed.${match.matched.join('_')}`, { name: fullName(match) }) : t('hidden', { owner: match.owner_name })}
        action={match.visible && { label: t('open', { name: fullName(match) }), onPress: () => navigation.push('Student', { id: match.id }) }}
      />
    ));
}
