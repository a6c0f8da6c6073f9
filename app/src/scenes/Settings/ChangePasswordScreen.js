import { changePasswordSchema } from '@admissions/rules';
import { useTranslation } from 'react-i18next';
import { Caption, FormScreen, PasswordField, showToast } from '../../components';
import { useOfflineReason } from '../../hooks/useOfflineReason';
import { useWrite } from '../../hooks/useWrite';

export function ChangePasswordScreen({ navigation }) {
  const { t } = useTranslation('settings');
  const { write } = useWrite();
  return (
    <FormScreen
      title={t('password.title')}
      schema={changePasswordSchema}
      initialValues={{ current_password: '', password: '' }}
      disabledReason={useOfflineReason()}
      onSubmit={(input) => write('POST', '/me/password', input, { refresh: false })}
      onSaved={() => {
        showToast(t('password.saved'));
        navigation.goBack();
      }}>
      <PasswordField name="current_password" label={t('password.current')} />
      <PasswordField isNew name="password" label={t('password.new')} hint={t('access:setPassword.hint')} submitOnEnter />
      <Caption>{t('password.otherDevices')}</Caption>
    </FormScreen>
  );
}
