import { STAGES } from '@admissions/rules';
import { useTranslation } from 'react-i18next';
import { Banner, SideBySide, Stack, StatCard } from '../../components';
import { inDigits, wordFor } from '../../locales/words';
import { Chart } from './Chart';
import { useListOpeners } from './useListOpeners';

export function KeyFigures({ board: { leads, conversion_rate, overdue_tasks }, org_id }) {
  const { t } = useTranslation('dashboard');
  const open = useListOpeners();
  const showOwnerless = open.leads(leads.needs_owner.filters);
  const newLeads = (days, { count, filters }) => (
    <StatCard label={t('newLeads')} note={t('lastDays', { days })} value={inDigits(count)} onPress={open.leads(filters)} />
  );
  return (
    <Stack gap={10}>
      {leads.needs_owner.count > 0 && (
        <Banner
          tone="warning"
          title={t('needsOwner.title', { count: leads.needs_owner.count })}
          message={t('needsOwner.help')}
          action={showOwnerless && { label: t('needsOwner.show', { count: leads.needs_owner.count }), onPress: showOwnerless }}
        />
      )}
      <SideBySide>
        {newLeads(7, leads.new_7_days)}
        {newLeads(30, leads.new_30_days)}
      </SideBySide>
      <SideBySide>
        <StatCard
          label={t('conversion')}
          value={conversion_rate === null ? '–' : `${Math.round(conversion_rate * 100)}%`}
          note={t(conversion_rate === null ? 'noConversion' : 'conversionNote', { converted: leads.converted.count, total: leads.new_90_days.count })}
          onPress={open.leads(leads.converted.filters)}
        />
        <StatCard
          label={t('overdueTasks')}
          note={t('overdueNote')}
          value={inDigits(overdue_tasks)}
          tone={overdue_tasks ? 'danger' : 'primary'}
          onPress={open.overdueTasks({ org_id })}
        />
      </SideBySide>
    </Stack>
  );
}

export function StageChart({ board: { applications_by_stage: counts }, org_id }) {
  const { t } = useTranslation('dashboard');
  const open = useListOpeners();
  const bar = (stage) => ({ label: wordFor('stage', stage), value: counts[stage], onPress: open.applications({ stage, org_id }) });
  return <Chart title={t('byStage')} bars={STAGES.filter((stage) => counts[stage] > 0).map(bar)} empty={t('noApplications')} />;
}

export function RegionChart({ board: { by_region, other_regions: others } }) {
  const { t } = useTranslation('dashboard');
  const open = useListOpeners();
  const bar = ({ region, count, filters }) => ({
    label: region ?? t('noRegion'),
    value: count,
    tone: region ? 'primary' : 'quiet',
    onPress: open.leads(filters),
  });
  return (
    <Chart
      title={t('byRegion')}
      bars={by_region.map(bar)}
      empty={t('noLeads')}
      note={others.regions > 0 && t('otherRegions', { count: others.regions, leads: others.count })}
    />
  );
}
