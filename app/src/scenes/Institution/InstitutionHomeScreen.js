import { useScrollToTop } from '@react-navigation/native';
import SearchX from 'lucide-react-native/icons/search-x';
import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, PagedList, Screen, SearchPill, SectionHeading, Stack } from '../../components';
import { useSearchedList } from '../../hooks/useSearchedList';
import { useSession } from '../../hooks/useSession';
import { wordFor } from '../../locales/words';
import { ApplicationCard } from '../Applications/ApplicationCard';
import { Insights } from './Insights';
import { StageCards } from './StageCards';

const AT_FIRST = 5;

/** Counts, cases and insights, one under another. The list starts folded, so that hundreds of cases do not bury the insights. */
export function InstitutionHomeScreen() {
  const { t } = useTranslation('institution');
  const { user } = useSession();
  const [stage, setStage] = useState(null);
  const [isUnfolded, setUnfolded] = useState(false);
  const list = useRef(null);
  useScrollToTop(list);
  const cases = useSearchedList('/applications', { stage });
  const isSearching = Boolean(cases.search.value);
  const insights = cases.extra.insights?.total > 0 && cases.extra.insights;
  const count = insights && (stage ? insights.by_stage[stage] : insights.total);
  const canFold = !isSearching && count > AT_FIRST;
  const isFolded = canFold && !isUnfolded;

  function showCases(atStage) {
    cases.search.onChange('');
    setStage(atStage);
    list.current.scrollToOffset({ offset: 0, animated: false });
  }

  const showAll = { label: t('showAll'), onPress: () => showCases(null) };
  const empty = isSearching || stage ? { icon: SearchX, title: t('noMatch'), action: showAll } : { title: t('empty'), message: t('emptyHelp') };

  // A stage that could not be loaded brings no cards, and there must still be a way back from it.
  const wayBack = stage && cases.error && <SectionHeading title={wordFor('stage', stage)} action={showAll} />;
  const header = insights && (
    <>
      <StageCards insights={insights} stage={stage} onChange={setStage} />
      <SectionHeading
        title={stage ? wordFor('stage', stage) : t('cases')}
        action={canFold && isUnfolded && { label: t('fold'), onPress: () => setUnfolded(false) }}
      />
    </>
  );

  const footer = insights && !isSearching && (
    <Stack gap={16}>
      {isFolded && <Button compact label={t('unfold', { count })} onPress={() => setUnfolded(true)} />}
      <Insights insights={insights} onStage={showCases} />
    </Stack>
  );

  return (
    <Screen title={t('title')} subtitle={user.org_name} header={<SearchPill label={t('search')} {...cases.search} />}>
      <PagedList
        ref={list}
        query={isFolded ? { ...cases, items: cases.items.slice(0, AT_FIRST), hasMore: false } : cases}
        header={header || wayBack}
        footer={footer}
        renderItem={(application) => <ApplicationCard application={application} showStudent />}
        empty={empty}
      />
    </Screen>
  );
}
