import { actingRefusal, can, permissionsOpenTo, takesLeads } from '@admissions/rules';
import { useNavigation } from '@react-navigation/native';
import ArrowRightLeft from 'lucide-react-native/icons/arrow-right-left';
import Check from 'lucide-react-native/icons/check';
import ScrollText from 'lucide-react-native/icons/scroll-text';
import Users from 'lucide-react-native/icons/users';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import {
  Banner,
  Body,
  Caption,
  Fill,
  Icon,
  Inline,
  MenuRow,
  ReadValue,
  RecordFrame,
  Screen,
  ScrollBody,
  SectionHeading,
  Stack,
} from '../../components';
import { useOfflineReason } from '../../hooks/useOfflineReason';
import { useResource } from '../../hooks/useResource';
import { useSession } from '../../hooks/useSession';
import { formatDate } from '../../locales/dates';
import { useListOpeners } from '../Dashboard/useListOpeners';
import { caseloadWords } from '../Handover/caseloadWords';
import { CaseloadSheet } from '../Handover/ReassignSheets';
import { AccountActions } from './AccountActions';
import { AccountTags } from './AccountTags';
import { permissionName, permissionSentence } from './permissionWords';
import { hasCaseload } from './SuccessorField';

function StatusNotice({ account: { status, has_password, invitation_expires_at: until } }) {
  const { t } = useTranslation('accounts');
  if (status === 'deletion_requested') return <Banner tone="warning" message={t('notice.deleting')} />;
  if (status !== 'pending') return null;
  if (has_password) return <Banner message={t('notice.awaitsApproval')} />;
  return until ? <Banner message={t('notice.invited', { date: formatDate(until) })} /> : <Banner tone="warning" message={t('notice.lapsed')} />;
}

function Caseload({ account }) {
  const { t } = useTranslation('accounts');
  const { user } = useSession();
  const open = useListOpeners();
  const disabledReason = useOfflineReason();
  const [isMoving, setMoving] = useState(false);
  const { leads, open_tasks } = account.caseload;
  return (
    <Stack gap={10}>
      <SectionHeading title={t('caseload')} />
      {!takesLeads(account) && leads > 0 && <Banner tone="warning" message={t('notice.needsOwner')} />}
      <MenuRow icon={Users} label={caseloadWords(leads, open_tasks)} onPress={open.leads({ owner: account.id })} />
      {can(user, 'manage_leads') && (
        <MenuRow icon={ArrowRightLeft} label={t('handover:whole.action')} disabledReason={disabledReason} onPress={() => setMoving(true)} />
      )}
      {isMoving && <CaseloadSheet from={account} onClose={() => setMoving(false)} />}
    </Stack>
  );
}

function Permissions({ account: { role, org_type, permissions } }) {
  const { t } = useTranslation('accounts');
  const held = permissionsOpenTo(role, org_type).filter((permission) => permissions.includes(permission));
  return (
    <Stack gap={10}>
      <SectionHeading title={t('permissions')} />
      {held.length === 0 && <Body tone="quiet">{t(`withoutPermissions.${role}`)}</Body>}
      {held.map((permission) => (
        <Inline top key={permission} gap={10}>
          <Icon icon={Check} size={20} />
          <Fill>
            <Body>{permissionName(permission)}</Body>
            <Caption>{permissionSentence(permission)}</Caption>
          </Fill>
        </Inline>
      ))}
    </Stack>
  );
}

function Account({ account, onRefresh }) {
  const { t } = useTranslation('accounts');
  const navigation = useNavigation();
  const { user } = useSession();
  const disabledReason = useOfflineReason();
  const isManaged = can(user, 'manage_accounts') && account.status !== 'deletion_requested';
  const refusal = isManaged && actingRefusal(user, account);
  const mayChange = isManaged && !refusal;
  const edit = { label: t('common:edit'), disabledReason, onPress: () => navigation.navigate('AccountEdit', { id: account.id }) };
  return (
    <Screen
      title={account.full_name}
      subtitle={account.org_name}
      actions={[mayChange && edit]}
      footer={mayChange && <AccountActions account={account} />}>
      <ScrollBody gap={16} onRefresh={onRefresh}>
        <AccountTags account={account} />
        <StatusNotice account={account} />
        {Boolean(refusal) && <Banner message={refusal} />}
        <ReadValue label={t('email')} value={account.email} />
        <ReadValue label={t('issuedOn')} value={formatDate(account.created_at)} />
        {hasCaseload(account) && <Caseload account={account} />}
        <Permissions account={account} />
        {can(user, 'view_audit') && (
          <MenuRow icon={ScrollText} label={t('audit:title')} onPress={() => navigation.push('Audit', { person: account.id })} />
        )}
      </ScrollBody>
    </Screen>
  );
}

export function AccountScreen({ route: { params } }) {
  const { t } = useTranslation('accounts');
  const query = useResource(`/accounts/${params.id}`);
  return (
    <RecordFrame query={query} title={t('one')}>
      {(account) => <Account account={account} onRefresh={query.refresh} />}
    </RecordFrame>
  );
}
