import { can } from '@admissions/rules';
import { useTranslation } from 'react-i18next';
import { Banner } from '../../components';
import { useSession } from '../../hooks/useSession';
import { caseloadWords } from '../Handover/caseloadWords';
import { CounsellorField } from '../Handover/CounsellorPicker';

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
