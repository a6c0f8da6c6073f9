import { formatPhone, fullName, LIMITS } from '@admissions/rules';
import ArchiveRestore from 'lucide-react-native/icons/archive-restore';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, Caption, Card, Chip, Heading, Inline, showError, showToast, Subline } from '../../components';
import { useOfflineReason } from '../../hooks/useOfflineReason';
import { useSearchedList } from '../../hooks/useSearchedList';
import { useWrite } from '../../hooks/useWrite';
import { formatDate, formatDateTime } from '../../locales/dates';
import { DirectoryScreen } from '../More/DirectoryScreen';
import { EraseSheet } from './EraseSheet';

function RemovedLead({ lead, onErase }) {
  const { t } = useTranslation('handover');
  const { write, busy } = useWrite();
  const disabledReason = useOfflineReason();
  const name = fullName(lead);
  const restore = () =>
    write('POST', `/leads/${lead.id}/restore`).then(() => showToast(t('removed.restored', { name, owner: lead.owner_name })), showError);
  return (
    <Card testID="removed-lead">
      <Heading numberOfLines={2}>{name}</Heading>
      <Subline numberOfLines={1}>{lead.phone ? formatPhone(lead.phone) : lead.email}</Subline>
      <Caption>
        {t(lead.deleted_by_name ? 'removed.by' : 'removed.when', { name: lead.deleted_by_name, when: formatDateTime(lead.deleted_at) })}
      </Caption>
      <Chip tone="warning" label={t('removed.until', { date: formatDate(lead.erased_at) })} />
      <Inline wrap style={{ marginTop: 6 }}>
        <Button compact icon={ArchiveRestore} label={t('removed.restore')} busy={busy} disabledReason={disabledReason} onPress={restore} />
        <Button compact variant="danger" label={t('removed.erase')} disabledReason={disabledReason} onPress={onErase} />
      </Inline>
    </Card>
  );
}

export function RemovedLeadsScreen() {
  const { t } = useTranslation('handover');
  const [erasing, setErasing] = useState(null);
  return (
    <DirectoryScreen
      title={t('removed.title')}
      searchLabel={t('removed.search')}
      list={useSearchedList('/leads/removed')}
      renderItem={(lead) => <RemovedLead key={lead.id} lead={lead} onErase={() => setErasing(lead)} />}
      empty={{ icon: ArchiveRestore, title: t('removed.empty'), message: t('removed.emptyHelp', { days: LIMITS.restoreDays }) }}>
      {erasing && <EraseSheet lead={erasing} onClose={() => setErasing(null)} />}
    </DirectoryScreen>
  );
}
