import { FormikProvider } from 'formik';
import PencilLine from 'lucide-react-native/icons/pencil-line';
import { createContext } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Banner } from '../Banner';
import { Stack } from '../Layout';

export const FormContext = createContext(null);

/** Binds the fields inside it to a `useForm`, under the sentence of a refusal that no field can show. */
export function Form({ form, children }) {
  const { t } = useTranslation();
  return (
    <FormikProvider value={form.formik}>
      <FormContext value={form}>
        <View ref={form.bodyRef} collapsable={false}>
          <Stack gap={18}>
            {Boolean(form.problem) && <Banner tone="danger" message={form.problem} />}
            {form.isResumed && <Banner icon={PencilLine} message={t('form.resumed')} />}
            {typeof children === 'function' ? children(form) : children}
          </Stack>
        </View>
      </FormContext>
    </FormikProvider>
  );
}
