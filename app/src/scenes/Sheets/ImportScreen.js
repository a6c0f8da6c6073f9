import Undo2 from 'lucide-react-native/icons/undo-2';
import { useTranslation } from 'react-i18next';
import { Banner, Button, Caption, confirm, MenuRow, RecordFrame, Screen, ScrollBody, SectionHeading, Stack } from '../../components';
import { useLeadFilters } from '../../hooks/useLeadFilters';
import { useOfflineReason } from '../../hooks/useOfflineReason';
import { useResource } from '../../hooks/useResource';
import { useWrite } from '../../hooks/useWrite';
import { formatDateTime } from '../../locales/dates';
import { sentenceFor } from '../../locales/words';
import { useOpenLead } from '../Student/useOpenLead';
import { BadRows } from './BadRows';
import { Counts } from './Counts';
import { LONG_WRITE } from './useCommit';

const TYPED_WORD_FROM = 50;

function KeptLeads({ leads, count }) {
  const { t } = useTranslation('sheets');
  const openLead = useOpenLead(leads);
  return (
    <Stack gap={8}>
      <SectionHeading title={t('undo.keptTitle')} />
      <Caption>{t('undo.keptHelp')}</Caption>
      {leads.map((lead) => (
        <MenuRow key={lead.id} label={lead.name} onPress={() => openLead(lead)} />
      ))}
      {count > leads.length && <Caption>{t('undo.keptUnlisted', { count: count - leads.length })}</Caption>}
    </Stack>
  );
}

function Outcome({ record: { id, name, status, counts, has_problems, kept, created_at }, refresh, navigation }) {
  const { t } = useTranslation('sheets');
  const { write, busy, error } = useWrite();
  const { setFilters } = useLeadFilters();
  const offlineReason = useOfflineReason();
  const { imported, invalid, removed } = counts;
  const isUndone = status === 'undone';

  async function undo() {
    const question = { title: t('undo.question'), message: t('undo.message', { count: imported }), confirmLabel: t('undo.confirm'), danger: true };
    if (!(await confirm({ ...question, typedWord: imported >= TYPED_WORD_FROM ? t('undo.word') : undefined }))) return;
    // The hook keeps a failure for the banner.
    await write('POST', `/imports/${id}/undo`, undefined, LONG_WRITE).catch(() => {});
  }

  function showLeads() {
    setFilters({});
    navigation.navigate('Leads', { view: 'leads' });
  }

  return (
    <Screen title={name} subtitle={formatDateTime(created_at)} footer={<Button variant="filled" label={t('result.showLeads')} onPress={showLeads} />}>
      <ScrollBody gap={14} onRefresh={refresh}>
        {isUndone ? (
          <>
            <Banner icon={Undo2} title={t('undo.done')} message={t('undo.doneHelp')} />
            <Counts figures={{ imported, removed, kept: counts.kept }} />
            {counts.kept > 0 && <KeptLeads leads={kept} count={counts.kept} />}
          </>
        ) : (
          <>
            <Banner tone={imported > 0 ? 'success' : 'primary'} title={t('result.imported', { count: imported })} />
            <Counts figures={{ imported, skipped: counts.new + counts.duplicate - imported, invalid }} flagged={counts.flagged} />
          </>
        )}
        {has_problems && <BadRows id={id} count={invalid} />}
        {!isUndone && imported > 0 && (
          <Stack gap={8}>
            <SectionHeading title={t('undo.title')} />
            <Caption>{t('undo.help')}</Caption>
            {error && <Banner tone="danger" message={sentenceFor(error)} />}
            <Button compact variant="danger" icon={Undo2} label={t('undo.action')} busy={busy} disabledReason={offlineReason} onPress={undo} />
          </Stack>
        )}
      </ScrollBody>
    </Screen>
  );
}

/** What an import came to, and its undo. */
export function ImportScreen({ navigation, route }) {
  const { t } = useTranslation('sheets');
  const query = useResource(`/imports/${route.params.id}`);
  // The copy that the commit's polling left behind is still a preview, until it is fetched again.
  const data = query.data?.status === 'preview' ? undefined : query.data;
  return (
    <RecordFrame query={{ ...query, data }} title={t('title')}>
      {(record) => <Outcome record={record} refresh={query.refresh} navigation={navigation} />}
    </RecordFrame>
  );
}
