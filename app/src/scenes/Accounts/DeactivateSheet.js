import { useTranslation } from 'react-i18next';
import { Body, showToast } from '../../components';
import { useWrite } from '../../hooks/useWrite';
import { showMoved } from '../Handover/caseloadWords';
import { DecisionSheet } from '../Handover/DecisionSheet';
import { SuccessorField } from './SuccessorField';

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
