import SearchX from 'lucide-react-native/icons/search-x';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { PagedList, Screen, SearchPill, Segments } from '../../components';
import { useSearchedList } from '../../hooks/useSearchedList';
import { useSession } from '../../hooks/useSession';
import { ApplicationCard } from '../Applications/ApplicationCard';
import { Insights } from './Insights';
import { StageCards } from './StageCards';

const VIEWS = ['cases', 'insights'];

export function InstitutionHomeScreen() {
  const { t } = useTranslation('institution');
  const { user } = useSession();
  const [view, setView] = useState('cases');
  const [stage, setStage] = useState(null);
  const cases = useSearchedList('/applications', { stage });
  const insights = cases.extra.insights?.total > 0 && cases.extra.insights;

  function showCases(atStage) {
    cases.search.onChange('');
    setStage(atStage);
    setView('cases');
  }

  const empty =
    cases.search.value || stage
      ? { icon: SearchX, title: t('noMatch'), action: { label: t('showAll'), onPress: () => showCases(null) } }
      : { title: t('empty'), message: t('emptyHelp') };

  const header = (
    <>
      <Segments label={t('views.label')} options={VIEWS.map((value) => ({ value, label: t(`views.${value}`) }))} value={view} onChange={setView} />
      {view === 'cases' && <SearchPill label={t('search')} {...cases.search} />}
    </>
  );

  return (
    <Screen title={t('title')} subtitle={user.org_name} header={header}>
      {view === 'insights' && insights ? (
        <Insights insights={insights} onRefresh={cases.refresh} onStage={showCases} />
      ) : (
        <PagedList
          query={cases}
          header={insights && <StageCards insights={insights} stage={stage} onChange={setStage} />}
          renderItem={(application) => <ApplicationCard application={application} showStudent />}
          empty={empty}
        />
      )}
    </Screen>
  );
}
