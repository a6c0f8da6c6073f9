import { useTranslation } from 'react-i18next';
import { Banner, Button, Form, PasswordField, ScrollBody, useForm } from '../../../components';

export function PasswordPrompt({ wasWrong, onPassword }) {
  const { t } = useTranslation('documents');
  const form = useForm({
    initialValues: { password: '' },
    validate: ({ password }) => (password ? {} : { password: t('viewer.noPassword') }),
    onSubmit: ({ password }) => onPassword(password),
  });
  return (
    <ScrollBody ref={form.scrollRef}>
      <Form form={form}>
        <Banner tone={wasWrong ? 'danger' : 'info'} message={t(wasWrong ? 'viewer.wrongPassword' : 'viewer.locked')} />
        <PasswordField name="password" label={t('viewer.password')} autoComplete="off" submitOnEnter />
        <Button label={t('viewer.unlock')} onPress={() => form.submit()} />
      </Form>
    </ScrollBody>
  );
}
