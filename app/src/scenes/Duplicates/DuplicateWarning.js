import { fullName, leadChangesSchema } from '@admissions/rules';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { Banner } from '../../components';
import { useDuplicateCheck } from '../../hooks/useDuplicateCheck';

const MOST_SHOWN = 3;

/** Warns, without blocking, that another lead has the phone or email in a form's `values`. */
export function DuplicateWarning({ values, country, leadId }) {
  const { t } = useTranslation('duplicates');
  const navigation = useNavigation();
  const whole = (field) => leadChangesSchema(country).safeParse({ [field]: values[field] }).data?.[field];
  const matches = useDuplicateCheck({ phone: whole('phone'), email: whole('email'), lead_id: leadId, owner_id: values.owner_id });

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
