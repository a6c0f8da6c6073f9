import { STAGES } from '@admissions/rules';
import GraduationCap from 'lucide-react-native/icons/graduation-cap';
import SearchX from 'lucide-react-native/icons/search-x';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Caption, PagedList, Screen, SearchPill } from '../../components';
import { useAfterPause } from '../../hooks/useAfterPause';
import { useApplicationList } from '../../hooks/useApplicationList';
import { ApplicationCard } from './ApplicationCard';
import { ApplicationFilters } from './ApplicationFilters';

const totalOf = (counts, stage) => (stage ? counts[stage] : STAGES.reduce((sum, each) => sum + counts[each], 0));

/** Applications across students. `frame` is its Screen's props, and `startWith` the filters that it opens under. */
export function ApplicationList({ frame, startWith = {} }) {
  const { t } = useTranslation('applications');
  const [{ q: typed = '', ...chosen }, setFilters] = useState(startWith);
  const change = (some) => setFilters((others) => ({ ...others, ...some }));
  const filters = { ...chosen, q: useAfterPause(typed.trim()) };
  const list = useApplicationList(filters);
  const { counts, countSaved } = list;

  const isFiltered = Object.values(filters).some(Boolean);
  const empty = isFiltered
    ? { icon: SearchX, title: t('list.noMatch'), action: { label: t('list.showAll'), onPress: () => setFilters({}) } }
    : { icon: GraduationCap, title: t('segment.empty'), message: t('list.emptyHelp') };

  return (
    <Screen
      {...frame}
      header={
        <>
          {frame.header}
          <SearchPill label={t('list.search')} value={typed} onChange={(q) => change({ q })} />
        </>
      }>
      <PagedList
        query={list}
        header={
          <>
            {(isFiltered || list.items.length > 0) && <ApplicationFilters filters={filters} countSaved={countSaved} onChange={change} />}
            {counts && list.items.length > 0 && <Caption aria-live="polite">{t('list.count', { count: totalOf(counts, filters.stage) })}</Caption>}
          </>
        }
        renderItem={(application) => <ApplicationCard application={application} showStudent />}
        empty={empty}
      />
    </Screen>
  );
}

/** The same list pushed on the stack, as from a figure of the dashboard. */
export function ApplicationsScreen({ route: { params: { stage, org_id } = {} } }) {
  const { t } = useTranslation('applications');
  const startWith = { stage: STAGES.includes(stage) ? stage : undefined, org_id };
  return <ApplicationList key={`${stage} ${org_id}`} frame={{ title: t('title') }} startWith={startWith} />;
}
