import { useNavigation } from '@react-navigation/native';
import Pencil from 'lucide-react-native/icons/pencil';
import { useTranslation } from 'react-i18next';
import { ReadValues, SectionHeading } from '../../components';
import { formatAgo, formatDate } from '../../locales/dates';
import { fieldLabel, fieldText, isWideField } from '../Leads/profile';
import { useChangeBlocker } from '../Unsent/useChangeBlocker';

const GROUPS = {
  contact: ['phone', 'second_phone', 'email'],
  plan: ['country_interest', 'level', 'intake'],
  origin: ['source', 'city', 'state', 'region'],
  personal: ['first_name', 'last_name', 'date_of_birth', 'nationality', 'guardian_name', 'guardian_phone', 'consent', 'consent_on', 'education'],
};

/** These are shown even when blank, as a prompt to ask. */
const EXPECTED = ['phone', 'email', 'country_interest', 'level', 'intake', 'consent'];

function Group({ title, action, values }) {
  if (values.length === 0) return null;
  return (
    <>
      <SectionHeading title={title} action={action} />
      <ReadValues values={values} />
    </>
  );
}

export function ProfileValues({ file, canEdit }) {
  const { t } = useTranslation('student');
  const navigation = useNavigation();
  const disabledReason = useChangeBlocker(file);
  const edit = canEdit && { label: t('menu.edit'), icon: Pencil, disabledReason, onPress: () => navigation.navigate('LeadForm', { id: file.id }) };

  const valuesOf = (fields) =>
    fields
      .filter((field) => (field === 'consent_on' ? file.consent && file.consent_on : file[field]) || EXPECTED.includes(field))
      .map((field) => ({ label: fieldLabel(field), value: fieldText(field, file[field]), isWide: isWideField(field) }));
  const record = [
    { label: t('record.owner'), value: file.owner_name },
    { label: t('record.added'), value: formatDate(file.created_at) },
    { label: t('record.activity'), value: file.last_activity_at ? formatAgo(file.last_activity_at) : t('record.noActivity') },
  ];

  return (
    <>
      {Object.entries(GROUPS).map(([group, fields]) => (
        <Group key={group} title={t(`leads:groups.${group}`)} action={group === 'contact' && edit} values={valuesOf(fields)} />
      ))}
      <Group title={t('record.title')} values={record} />
    </>
  );
}
