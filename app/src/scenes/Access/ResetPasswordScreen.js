import { resetRequestSchema } from '@admissions/rules';
import MailCheck from 'lucide-react-native/icons/mail-check';
import UserCog from 'lucide-react-native/icons/user-cog';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Body, Button, EmailField, EmptyState, Form, Screen, ScrollBody, useForm } from '../../components';
import { useWrite } from '../../hooks/useWrite';

export function ResetPasswordScreen({ navigation }) {
  const { t } = useTranslation('access');
  const { write } = useWrite();
  const [outcome, setOutcome] = useState(null);

  const form = useForm({
    initialValues: { email: '' },
    schema: resetRequestSchema,
    onSubmit: (request) => write('POST', '/auth/reset', request),
    onSaved: ({ mail }, { values: { email } }) =>
      setOutcome(
        mail
          ? { icon: MailCheck, title: t('reset.sentTitle'), message: t('reset.sent', { email: email.trim() }) }
          : { icon: UserCog, title: t('reset.noMailTitle'), message: t('reset.noMail') }
      ),
  });

  return (
    <Screen title={t('reset.title')}>
      <ScrollBody ref={form.scrollRef}>
        {outcome ? (
          <EmptyState {...outcome} action={{ label: t('reset.backToSignIn'), onPress: () => navigation.goBack() }} />
        ) : (
          <Form form={form}>
            <Body tone="quiet">{t('reset.intro')}</Body>
            <EmailField name="email" label={t('email')} autoComplete="email" submitOnEnter />
            <Button variant="filled" label={t('reset.submit')} busy={Boolean(form.busyWith)} onPress={() => form.submit()} />
          </Form>
        )}
      </ScrollBody>
    </Screen>
  );
}
