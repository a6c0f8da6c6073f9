import { signInSchema } from '@admissions/rules';
import { useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, EmailField, Form, PasswordField, Screen, ScrollBody, Stack, useForm } from '../../components';
import { useSession } from '../../hooks/useSession';
import { wordFor } from '../../locales/words';

const ACCOUNT_REFUSALS = ['portal_mismatch', 'inactive'];

export function SignInScreen({ navigation }) {
  const { t } = useTranslation('access');
  const { portal, signIn } = useSession();
  const passwordInput = useRef(null);

  const form = useForm({
    initialValues: { email: '', password: '' },
    schema: signInSchema.omit({ portal: true }),
    onSubmit: (credentials) =>
      signIn(credentials).catch((error) => {
        throw ACCOUNT_REFUSALS.includes(error.code) ? Object.assign(error, { message: t(`signIn.${error.code}`) }) : error;
      }),
  });

  return (
    <Screen title={t('signIn.title')} subtitle={t('signIn.portal', { portal: wordFor('role', portal) })}>
      <ScrollBody ref={form.scrollRef}>
        <Form form={form}>
          <EmailField
            name="email"
            label={t('email')}
            autoComplete="username"
            enterKeyHint="next"
            onSubmitEditing={() => passwordInput.current.focus()}
          />
          <PasswordField ref={passwordInput} name="password" label={t('signIn.password')} submitOnEnter />
          <Stack gap={6}>
            <Button variant="filled" label={t('signIn.title')} busy={Boolean(form.busyWith)} onPress={() => form.submit()} />
            <Button variant="text" compact label={t('signIn.forgot')} onPress={() => navigation.navigate('ResetPassword')} />
            <Button variant="text" compact label={t('signIn.changePortal')} onPress={() => navigation.popTo('PortalChooser')} />
          </Stack>
        </Form>
      </ScrollBody>
    </Screen>
  );
}
