import { useScrollToTop } from '@react-navigation/native';
import dayjs from 'dayjs';
import Flame from 'lucide-react-native/icons/flame';
import { useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { AddDisc, QueryState, Screen, ScrollBody, Stack } from '../../components';
import { useHome } from '../../hooks/useHome';
import { ApplicationCard } from '../Applications/ApplicationCard';
import { useContact } from '../Contact/useContact';
import { WorkingLeadRow } from '../Leads/WorkingLeadRow';
import { useOpenLead } from '../Student/useOpenLead';
import { TaskRow } from '../Tasks/TaskRow';
import { DaySummary } from './DaySummary';
import { FirstLead } from './FirstLead';
import { HomeSection } from './HomeSection';
import { RecentStrip } from './RecentStrip';
import { Unfinished } from './Unfinished';

const TOP_LEADS = 10;

const countsOf = ({ counts, attention, priority }) => ({
  today: counts.today,
  overdue: counts.overdue,
  attention: counts.attention ?? attention.length,
  priority: priority.length,
});

export function HomeScreen({ navigation }) {
  const { t } = useTranslation('home');
  const home = useHome();
  const openLead = useOpenLead(home.data?.priority ?? []);
  const { contact, sheet: outcomeSheet } = useContact();
  const scroller = useRef(null);
  const body = useRef(null);
  const sections = useRef({});
  useScrollToTop(scroller);

  const counts = home.data && countsOf(home.data);
  const scrollTo = (name) => sections.current[name].measureLayout(body.current, (_x, y) => scroller.current.scrollTo({ y }));
  const section = (name) => ({ name, rows: home.data[name], total: counts[name], ref: (view) => void (sections.current[name] = view) });
  const tasks = (group) => ({
    ...section(group),
    renderRow: (task) => <TaskRow task={task} />,
    onSeeAll: () => navigation.navigate('Tasks', { group }),
  });

  return (
    <Screen title={t('title')} subtitle={dayjs().format('dddd D MMMM')} header={counts && <DaySummary counts={counts} onPress={scrollTo} />}>
      <ScrollBody ref={scroller} onRefresh={home.refresh} clearDisc>
        <QueryState query={home}>
          {() => (
            <Stack gap={18} ref={body} collapsable={false}>
              <Unfinished />
              {!Object.values(counts).some(Boolean) && <FirstLead />}
              <RecentStrip />
              <HomeSection {...tasks('today')} tone="primary" />
              <HomeSection {...tasks('overdue')} tone="danger" />
              <HomeSection
                {...section('attention')}
                tone="warning"
                renderRow={(application) => <ApplicationCard application={application} showStudent reasons={application.reasons} />}
              />
              <HomeSection
                {...section('priority')}
                shown={TOP_LEADS}
                emptyIcon={Flame}
                renderRow={(lead) => <WorkingLeadRow lead={lead} onOpen={openLead} contact={contact} />}
              />
            </Stack>
          )}
        </QueryState>
      </ScrollBody>
      <AddDisc label={t('leads:add')} onPress={() => navigation.navigate('LeadForm')} />
      {outcomeSheet}
    </Screen>
  );
}
