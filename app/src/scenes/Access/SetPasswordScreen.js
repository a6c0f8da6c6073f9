import { setPasswordSchema } from '@admissions/rules';
import { useTranslation } from 'react-i18next';
import { Button, Form, PasswordField, Screen, ScrollBody, showToast, useForm } from '../../components';
import { useSession } from '../../hooks/useSession';
import { useWrite } from '../../hooks/useWrite';

/** Opened from the one-time link of an invitation or a reset. */
export function SetPasswordScreen({ navigation, route }) {
  const { t } = useTranslation('access');
  const { user, choosePortal } = useSession();
  const { write } = useWrite();

  const form = useForm({
    initialValues: { password: '' },
    schema: setPasswordSchema,
    toInput: (values) => ({ ...values, token: route.params?.token }),
    onSubmit: (request) => write('POST', '/auth/password', request),
    onSaved({ role }) {
      showToast(t('setPassword.done'));
      if (user) return navigation.popToTop();
      choosePortal(role);
      navigation.reset({ routes: [{ name: 'PortalChooser' }, { name: 'SignIn' }] });
    },
  });

  return (
    <Screen title={t('setPassword.title')}>
      <ScrollBody ref={form.scrollRef}>
        <Form form={form}>
          <PasswordField isNew name="password" label={t('setPassword.password')} hint={t('setPassword.hint')} submitOnEnter />
          <Button variant="filled" label={t('setPassword.submit')} busy={Boolean(form.busyWith)} onPress={() => form.submit()} />
          {Boolean(form.errors.token) && !user && <Button label={t('setPassword.newLink')} onPress={() => navigation.replace('ResetPassword')} />}
        </Form>
      </ScrollBody>
    </Screen>
  );
}
