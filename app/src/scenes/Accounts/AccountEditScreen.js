import { accountChangesSchema } from '@admissions/rules';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { FormScreen, showToast, TextField } from '../../components';
import { useOfflineReason } from '../../hooks/useOfflineReason';
import { wordFor } from '../../locales/words';
import { EditFrame } from '../Editing/EditFrame';
import { useEdit } from '../Editing/useEdit';
import { showMoved } from '../Handover/caseloadWords';
import { AccessFields } from './AccessFields';
import { permissionNames } from './permissionWords';
import { SuccessorField } from './SuccessorField';

function AccountEdit({ account }) {
  const { t } = useTranslation('accounts');
  const navigation = useNavigation();
  const { id, full_name, role, permissions } = account;
  const fields = {
    full_name: { label: t('full_name') },
    role: { label: t('role'), format: (value) => wordFor('role', value) },
    permissions: { label: t('permissions'), format: permissionNames },
    successor_id: { label: t('successor.label') },
  };
  const finish = ({ handover }) => {
    navigation.goBack();
    if (handover) showMoved(handover);
    else showToast(t('edit.done'));
  };
  return (
    <FormScreen
      title={t('edit.title')}
      subtitle={account.email}
      disabledReason={useOfflineReason()}
      schema={accountChangesSchema}
      initialValues={{ full_name, role, permissions, successor_id: null }}
      toInput={(values) => (values.role === role ? { ...values, successor_id: null } : values)}
      onSubmit={useEdit({ path: `/accounts/${id}`, record: account, fields })}
      onSaved={finish}>
      {({ values }) => (
        <>
          <TextField name="full_name" label={fields.full_name.label} autoCapitalize="words" autoComplete="off" />
          <AccessFields orgType={account.org_type} account={account}>
            {values.role !== role && <SuccessorField account={account} />}
          </AccessFields>
        </>
      )}
    </FormScreen>
  );
}

export function AccountEditScreen({ route: { params } }) {
  const { t } = useTranslation('accounts');
  return (
    <EditFrame path={`/accounts/${params?.id}`} title={t('edit.title')}>
      {(account) => <AccountEdit account={account} />}
    </EditFrame>
  );
}
