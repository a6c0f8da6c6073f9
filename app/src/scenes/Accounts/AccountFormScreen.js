import { accountSchema, can, mayGiveRole, rolesOpenTo } from '@admissions/rules';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, EmailField, FormScreen, Screen, ScrollBody, SelectField, TextField } from '../../components';
import { useOfflineReason } from '../../hooks/useOfflineReason';
import { useSession } from '../../hooks/useSession';
import { useWrite } from '../../hooks/useWrite';
import { useOrganisationChoices } from '../Organisations/useOrganisationChoices';
import { AccessFields } from './AccessFields';
import { InvitationLink } from './InvitationLink';

const firstRoleIn = (orgType) => rolesOpenTo(orgType)[0];

function IssueForm({ onIssued }) {
  const { t } = useTranslation('accounts');
  const { user } = useSession();
  const { create, write } = useWrite();
  const { options, query } = useOrganisationChoices();
  const choosesOrganisation = can(user, 'all_orgs');
  const [orgType, setOrgType] = useState(choosesOrganisation ? null : user.org_type);

  // A second try after a lost reply finds the account, but its link was in that reply.
  async function issue(input) {
    const account = await create('/accounts', input);
    return account.invitation_url ? account : write('POST', `/accounts/${account.id}/invitation`);
  }

  return (
    <FormScreen
      title={t('issue.title')}
      submitLabel={t('issue.action')}
      disabledReason={useOfflineReason()}
      schema={accountSchema}
      initialValues={{ full_name: '', email: '', org_id: orgType && user.org_id, role: firstRoleIn(orgType ?? 'agency'), permissions: [] }}
      validate={({ org_id }) => (org_id ? {} : { org_id: t('issue.chooseOrganisation') })}
      onSubmit={issue}
      onSaved={onIssued}>
      {({ setValue }) => {
        const followOrganisation = (_id, { type }) => {
          if (type === orgType) return;
          setOrgType(type);
          setValue('role', firstRoleIn(type));
          setValue('permissions', []);
        };
        return (
          <>
            <TextField name="full_name" label={t('full_name')} autoCapitalize="words" autoComplete="off" />
            <EmailField name="email" label={t('email')} hint={t('issue.emailHelp')} autoComplete="off" />
            {choosesOrganisation && (
              <SelectField
                name="org_id"
                label={t('org_id')}
                options={options.filter(({ type }) => mayGiveRole(user, firstRoleIn(type)))}
                query={query}
                onChange={followOrganisation}
              />
            )}
            {Boolean(orgType) && <AccessFields orgType={orgType} />}
          </>
        );
      }}
    </FormScreen>
  );
}

export function AccountFormScreen({ navigation }) {
  const { t } = useTranslation('accounts');
  const [issued, setIssued] = useState(null);
  if (!issued) return <IssueForm onIssued={(account) => setIssued(account)} />;
  const footer = (
    <>
      <Button variant="filled" label={t('common:done')} onPress={() => navigation.goBack()} />
      <Button variant="text" compact label={t('issue.another')} onPress={() => setIssued(null)} />
    </>
  );
  return (
    <Screen title={t('issue.done')} subtitle={`${issued.full_name} · ${issued.org_name}`} footer={footer}>
      <ScrollBody>
        <InvitationLink account={issued} />
      </ScrollBody>
    </Screen>
  );
}
