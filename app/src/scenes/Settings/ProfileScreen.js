import { profileSchema } from '@admissions/rules';
import { useTranslation } from 'react-i18next';
import { Caption, FormScreen, ReadValue, showToast, TextField } from '../../components';
import { useOfflineReason } from '../../hooks/useOfflineReason';
import { useSession } from '../../hooks/useSession';
import { wordFor } from '../../locales/words';
import { useEdit } from '../Editing/useEdit';

export function ProfileScreen({ navigation }) {
  const { t } = useTranslation('settings');
  const { user } = useSession();
  const saveEdit = useEdit({ path: '/me', record: user, fields: { full_name: { label: t('profile.name') } } });
  return (
    <FormScreen
      title={t('profile.title')}
      schema={profileSchema}
      initialValues={{ full_name: user.full_name }}
      disabledReason={useOfflineReason()}
      onSubmit={saveEdit}
      onSaved={() => {
        showToast(t('profile.saved'));
        navigation.goBack();
      }}>
      <TextField name="full_name" label={t('profile.name')} autoCapitalize="words" autoComplete="name" />
      <ReadValue label={t('profile.email')} value={user.email} />
      <ReadValue label={t('profile.role')} value={wordFor('role', user.role)} />
      <ReadValue label={t('profile.organisation')} value={user.org_name} />
      <Caption>{t('profile.fixed')}</Caption>
    </FormScreen>
  );
}
