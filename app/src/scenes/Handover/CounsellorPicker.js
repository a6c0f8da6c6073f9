import { holds } from '@admissions/rules';
import UserRoundX from 'lucide-react-native/icons/user-round-x';
import { useTranslation } from 'react-i18next';
import { Select, SelectField } from '../../components';
import { useSession } from '../../hooks/useSession';
import { useWholeList } from '../../hooks/useWholeList';

/**
 * A picker's `options`, `query` and `empty`. Each option carries its `counsellor`, with `org_id` and `default_country`.
 * `active` keeps to those who can be given leads, `org_id` to one organisation, and `except` leaves one out.
 */
export function useCounsellorChoices({ active, org_id, except, enabled } = {}) {
  const { t } = useTranslation('handover');
  const { user } = useSession();
  const query = useWholeList('/counsellors', { active }, { enabled });
  const describe = ({ role, status, org_name }) =>
    [!org_id && holds(user, 'all_orgs') && org_name, (status !== 'active' || role !== 'counsellor') && t('former')].filter(Boolean).join(' · ');
  const options = query.items
    .filter((counsellor) => counsellor.id !== except && (!org_id || counsellor.org_id === org_id))
    .map((counsellor) => ({ value: counsellor.id, label: counsellor.full_name, description: describe(counsellor), counsellor }));
  return { options, query, empty: { icon: UserRoundX, title: t('noCounsellors'), message: t('noCounsellorsHelp') } };
}

const withChoices = (Picker) =>
  function CounsellorPicker({ active, org_id, except, ...rest }) {
    return <Picker {...useCounsellorChoices({ active, org_id, except })} {...rest} />;
  };

export const CounsellorField = withChoices(SelectField);
export const CounsellorSelect = withChoices(Select);
