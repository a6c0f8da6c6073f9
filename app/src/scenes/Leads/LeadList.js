import { can, fullName, LIMITS } from '@admissions/rules';
import { useNavigation } from '@react-navigation/native';
import EllipsisVertical from 'lucide-react-native/icons/ellipsis-vertical';
import SearchX from 'lucide-react-native/icons/search-x';
import Users from 'lucide-react-native/icons/users';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { AddDisc, Button, Checkbox, PagedList, Screen, SearchPill, useActionMenu } from '../../components';
import { useLeadFilters } from '../../hooks/useLeadFilters';
import { useLeadList } from '../../hooks/useLeadList';
import { useSession } from '../../hooks/useSession';
import { useContact } from '../Contact/useContact';
import { useOpenLead } from '../Student/useOpenLead';
import { ActiveFilters, activeFilters } from './ActiveFilters';
import { FilterSheet } from './FilterSheet';
import { BULK_ACTIONS, LEAD_MENU } from './leadMenu';
import { LeadRow } from './LeadRow';
import { useKeptPlace } from './useKeptPlace';
import { useMenuEntries } from './useMenuEntries';
import { useSelection } from './useSelection';
import { WorkingLeadRow } from './WorkingLeadRow';

function useEmptyState(canEdit, addLead) {
  const { t } = useTranslation('leads');
  const navigation = useNavigation();
  const { user } = useSession();
  const { filters, setFilters } = useLeadFilters();
  const isFiltered = activeFilters(filters).length > 0;
  if (!isFiltered && !filters.q) {
    return {
      icon: Users,
      title: t(canEdit ? 'empty.none' : 'empty.noneToRead'),
      action: canEdit && { label: t('empty.add'), onPress: addLead },
      secondary: can(user, 'import_leads') && { label: t('sheets:menu.import'), onPress: () => navigation.navigate('Imports') },
    };
  }
  return {
    icon: SearchX,
    title: t('empty.noMatch'),
    message: t(isFiltered ? 'empty.loosenFilters' : 'empty.loosenSearch'),
    // The search stays when filters go, because the student is usually just outside them.
    action: isFiltered
      ? { label: t('empty.clearFilters'), onPress: () => setFilters({ q: filters.q, sort: filters.sort }) }
      : { label: t('empty.showAll'), onPress: () => setFilters({ sort: filters.sort }) },
  };
}

export function LeadList({ frame }) {
  const { t } = useTranslation('leads');
  const navigation = useNavigation();
  const { user } = useSession();
  const { filters, changeFilters } = useLeadFilters();
  const leads = useLeadList(filters);
  const list = useKeptPlace(leads, filters);
  const openLead = useOpenLead(list.items, leads.hasMore && filters);
  const openMenu = useActionMenu();
  const selection = useSelection();
  const { contact, sheet: outcomeSheet } = useContact();
  const menu = useMenuEntries(LEAD_MENU, { filters });
  const bulk = useMenuEntries(BULK_ACTIONS, { leads: selection.leads, onDone: selection.end });
  const [isFiltering, setFiltering] = useState(false);
  const canEdit = can(user, 'work_leads');
  const addLead = () => navigation.navigate('LeadForm');
  const empty = useEmptyState(canEdit, addLead);

  function renderLead(lead) {
    if (!selection.isOn) return <WorkingLeadRow lead={lead} onOpen={openLead} contact={canEdit && contact} />;
    const toggle = () => (selection.has(lead) ? selection.remove(lead) : selection.add([lead]));
    return (
      <LeadRow lead={lead} onPress={toggle} leading={<Checkbox hideLabel label={fullName(lead)} value={selection.has(lead)} onChange={toggle} />} />
    );
  }

  const actions = [...(bulk.actions.length > 0 ? [{ label: t('select.start'), onPress: selection.start }] : []), ...menu.actions];
  const browsing = {
    title: frame.title,
    actions: [actions.length > 0 && { label: t('common:moreActions'), icon: EllipsisVertical, onPress: () => openMenu({ actions }) }],
  };
  const selecting = {
    title: t('select.count', { count: selection.leads.length }),
    actions: [
      { label: t(leads.hasMore ? 'select.allLoaded' : 'select.all', { count: leads.items.length }), onPress: () => selection.add(leads.items) },
      { label: t('common:cancel'), onPress: selection.end },
    ],
    footer: bulk.actions.map(({ label, disabledReason, onPress }) => (
      <Button key={label} variant="filled" label={label} disabled={selection.leads.length === 0} disabledReason={disabledReason} onPress={onPress} />
    )),
  };

  return (
    <Screen
      {...(selection.isOn ? selecting : browsing)}
      header={
        <>
          {!selection.isOn && frame.header}
          <SearchPill
            label={t('search')}
            value={filters.q ?? ''}
            onChange={(q) => changeFilters({ q: q.slice(0, LIMITS.shortText) })}
            onFilter={() => setFiltering(true)}
            filterCount={activeFilters(filters).length}
          />
        </>
      }>
      <ActiveFilters />
      <PagedList {...list} testID="lead-list" renderItem={renderLead} empty={empty} keyboardDismissMode="on-drag" clearDisc />
      {canEdit && !selection.isOn && <AddDisc label={t('add')} onPress={addLead} />}
      {outcomeSheet}
      {isFiltering && <FilterSheet onClose={() => setFiltering(false)} />}
      {menu.sheet}
      {bulk.sheet}
    </Screen>
  );
}
