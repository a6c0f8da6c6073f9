import { AUDIT_KINDS, can } from '@admissions/rules';
import ScrollText from 'lucide-react-native/icons/scroll-text';
import X from 'lucide-react-native/icons/x';
import { useTranslation } from 'react-i18next';
import { Byline, Caption, Card, ChoiceChip, Inline, PagedList, Screen, Select, SideBySide, Strong, Subline, useActionMenu } from '../../components';
import { usePagedList } from '../../hooks/usePagedList';
import { useSession } from '../../hooks/useSession';
import { useWholeList } from '../../hooks/useWholeList';
import { formatDateTime } from '../../locales/dates';
import { actorWords, detailLines, kindWords, recordWords } from './eventWords';

const ALARMING = ['sign_in_failed', 'lead_erased'];
const NO_FILTERS = { person: undefined, kind: undefined, record_id: undefined };

// The trail names students, and is of little use out of date, so it is not kept on the device.
const UNSAVED = { persist: false };

function EventCard({ event, onPress }) {
  const record = event.record_id !== event.actor_id && recordWords(event);
  return (
    <Card testID="audit-event" onPress={onPress}>
      <Strong tone={ALARMING.includes(event.kind) ? 'danger' : 'text'}>{kindWords(event.kind)}</Strong>
      {Boolean(record) && (
        <Subline tone="text" numberOfLines={2}>
          {record}
        </Subline>
      )}
      {detailLines(event).map((line) => (
        <Caption key={line}>{line}</Caption>
      ))}
      <Byline>{[actorWords(event), formatDateTime(event.at)].filter(Boolean).join(' · ')}</Byline>
    </Card>
  );
}

function useEventMenu(navigation) {
  const { t } = useTranslation('audit');
  const { user } = useSession();
  const openMenu = useActionMenu();
  const only = (filter) => () => navigation.setParams({ ...NO_FILTERS, ...filter });
  return ({ kind, actor_id, record_type, record_id, record_name }) => {
    const screen = { lead: 'Student', application: 'Application', account: can(user, 'view_accounts') && 'Account' }[record_type];
    const actions = [
      actor_id && { label: t('menu.person'), onPress: only({ person: actor_id }) },
      record_id && record_id !== actor_id && { label: t('menu.record'), onPress: only({ record_id }) },
      { label: t('menu.kind'), onPress: only({ kind }) },
      screen && record_name && { label: t(`menu.open.${record_type}`), onPress: () => navigation.push(screen, { id: record_id }) },
    ];
    openMenu({ title: kindWords(kind), actions });
  };
}

/** The route holds the filters, so that an account or a student's file can open its own trail. */
export function AuditScreen({ navigation, route: { params: { person, kind, record_id } = {} } }) {
  const { t } = useTranslation('audit');
  const events = usePagedList('/audit-events', { person, kind, record_id }, UNSAVED);
  const people = useWholeList('/audit-events/people', null, UNSAVED);
  const openEventMenu = useEventMenu(navigation);
  const filter = (name, value) => ({
    label: t(name),
    placeholder: t(`any.${name}`),
    value,
    clearable: true,
    onChange: (next) => navigation.setParams({ [name]: next ?? undefined }),
  });
  const recordName = events.items.find((event) => event.record_id === record_id)?.record_name;

  const filters = (
    <>
      <SideBySide>
        <Select
          {...filter('person', person)}
          valueLabel={t('onePerson')}
          options={people.items.map(({ id, full_name }) => ({ value: id, label: full_name }))}
          query={people}
        />
        <Select {...filter('kind', kind)} options={AUDIT_KINDS.map((value) => ({ value, label: kindWords(value) }))} />
      </SideBySide>
      {Boolean(record_id) && (
        <Inline>
          <ChoiceChip
            icon={X}
            label={recordName ? t('about', { name: recordName }) : t('oneRecord')}
            onPress={() => navigation.setParams({ record_id: undefined })}
          />
        </Inline>
      )}
    </>
  );
  const clear = (person || kind || record_id) && { label: t('clear'), onPress: () => navigation.setParams(NO_FILTERS) };
  return (
    <Screen title={t('title')}>
      <PagedList
        key={`${person} ${kind} ${record_id}`}
        query={events}
        header={filters}
        renderItem={(event) => <EventCard event={event} onPress={() => openEventMenu(event)} />}
        empty={{ icon: ScrollText, title: t('empty'), message: t('emptyHelp'), action: clear }}
      />
    </Screen>
  );
}
