import { can } from '@admissions/rules';
import { useTranslation } from 'react-i18next';
import { Banner, Body, showToast } from '../../components';
import { useSession } from '../../hooks/useSession';
import { useWrite } from '../../hooks/useWrite';
import { CounsellorField } from '../Handover/CounsellorPicker';
import { DecisionSheet } from '../Handover/DecisionSheet';
import { caseloadWords, showMoved } from '../Handover/ReassignSheets';

export const hasCaseload = ({ caseload }) => Boolean(caseload?.leads || caseload?.open_tasks);

/** For a counsellor who is about to stop being one. An admin who may not name a successor is told what will happen instead. */
export function SuccessorField({ account }) {
  const { t } = useTranslation('accounts');
  const { user } = useSession();
  if (account.role !== 'counsellor' || !account.has_password || (account.caseload && !hasCaseload(account))) return null;
  if (!can(user, 'manage_leads')) return <Banner tone="warning" message={t('successor.notYours')} />;
  const hint = t('successor.help', { what: caseloadWords(account.caseload.leads, account.caseload.open_tasks) });
  return (
    <CounsellorField
      active
      clearable
      name="successor_id"
      label={t('successor.label')}
      placeholder={t('successor.nobody')}
      hint={hint}
      org_id={account.org_id}
      except={account.id}
    />
  );
}

export function DeactivateSheet({ account, onClose }) {
  const { t } = useTranslation('accounts');
  const { write } = useWrite();
  const name = account.full_name;
  return (
    <DecisionSheet
      danger
      title={t('deactivate.title', { name })}
      submitLabel={t('deactivate.action')}
      initialValues={{ status: 'deactivated', successor_id: null }}
      onSubmit={(input) => write('PATCH', `/accounts/${account.id}`, input)}
      onSaved={({ handover }) => (handover ? showMoved(handover) : showToast(t('deactivate.done', { name })))}
      onClose={onClose}>
      <Body>{t(account.has_password ? 'deactivate.help' : 'deactivate.helpInvited')}</Body>
      <SuccessorField account={account} />
    </DecisionSheet>
  );
}
