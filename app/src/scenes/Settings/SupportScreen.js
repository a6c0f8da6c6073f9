import { LIMITS, supportRequestSchema } from '@admissions/rules';
import { useTranslation } from 'react-i18next';
import { FormScreen, MultilineField, showToast, Subline, TextField } from '../../components';
import { useOfflineReason } from '../../hooks/useOfflineReason';
import { useSession } from '../../hooks/useSession';
import { useWrite } from '../../hooks/useWrite';

export function SupportScreen({ navigation }) {
  const { t } = useTranslation('settings');
  const { user } = useSession();
  const { create } = useWrite();
  return (
    <FormScreen
      title={t('support.title')}
      schema={supportRequestSchema}
      initialValues={{ subject: '', message: '' }}
      submitLabel={t('support.send')}
      disabledReason={useOfflineReason()}
      onSubmit={(request) => create('/support-requests', request)}
      onSaved={() => {
        showToast(t('support.sent'));
        navigation.goBack();
      }}>
      <Subline tone="quiet">{t('support.goesTo', { email: user.email })}</Subline>
      <TextField name="subject" label={t('support.subject')} />
      <MultilineField name="message" label={t('support.message')} hint={t('support.hint')} limit={LIMITS.longText} />
    </FormScreen>
  );
}
