import { can } from '@admissions/rules';
import { useIsFocused } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { QueryState, Screen, ScrollBody, SectionHeading, Select, Stack, Subline } from '../../components';
import { useResource } from '../../hooks/useResource';
import { useSession } from '../../hooks/useSession';
import { LeadRow } from '../Leads/LeadRow';
import { useOrganisationChoices } from '../Organisations/useOrganisationChoices';
import { useOpenLead } from '../Student/useOpenLead';
import { CounsellorLoads } from './CounsellorLoads';
import { KeyFigures, RegionChart, StageChart } from './Figures';
import { FirstSteps } from './FirstSteps';
import { useListOpeners } from './useListOpeners';

// Tasks fall overdue with nobody touching them.
const REFRESH_MS = 60_000;

function PriorityLeads({ leads, org_id }) {
  const { t } = useTranslation('dashboard');
  const open = useListOpeners();
  const openLead = useOpenLead(leads);
  return (
    <Stack gap={10}>
      <SectionHeading
        title={t('priority.title')}
        action={leads.length > 0 && { label: t('priority.all'), onPress: open.leads({ priority: true, org_id }) }}
      />
      {leads.length === 0 && <Subline tone="quiet">{t('priority.empty')}</Subline>}
      {leads.map((lead) => (
        <LeadRow key={lead.id} lead={lead} onPress={() => openLead(lead)} />
      ))}
    </Stack>
  );
}

/** Links follow the organisation that the figures on screen were counted for, which lags the filter while new ones load. */
function Board({ board }) {
  if (!board.setup.lead) return <FirstSteps setup={board.setup} />;
  const { org_id } = board.leads.open.filters;
  return (
    <>
      <KeyFigures board={board} org_id={org_id} />
      <StageChart board={board} org_id={org_id} />
      <RegionChart board={board} />
      {board.counsellors && <CounsellorLoads counsellors={board.counsellors} />}
      {board.priority && <PriorityLeads leads={board.priority} org_id={org_id} />}
    </>
  );
}

export function DashboardScreen() {
  const { t } = useTranslation('dashboard');
  const { user } = useSession();
  const agencies = useOrganisationChoices('agency');
  const [org_id, setOrganisation] = useState(null);
  const query = useResource('/dashboard', { org_id }, { refetchInterval: useIsFocused() && REFRESH_MS });
  const hasChoice = agencies.options.length > 1 && query.data?.setup.lead !== false;
  return (
    <Screen title={t('title')} subtitle={!can(user, 'all_orgs') && user.org_name}>
      <ScrollBody gap={16} onRefresh={query.refresh}>
        {hasChoice && (
          <Select label={t('organisation')} placeholder={t('allOrganisations')} value={org_id} onChange={setOrganisation} clearable {...agencies} />
        )}
        <QueryState query={query}>{(board) => <Board board={board} />}</QueryState>
      </ScrollBody>
    </Screen>
  );
}
