import { ACCOUNT_STATUSES, can, ROLES } from '@admissions/rules';
import SearchX from 'lucide-react-native/icons/search-x';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { BottomSheet, Caption, Card, ChoiceChips, FilterFooter, Heading, Label, Select, Subline } from '../../components';
import { useSearchedList } from '../../hooks/useSearchedList';
import { useSession } from '../../hooks/useSession';
import { optionsFor } from '../../locales/words';
import { DirectoryScreen } from '../More/DirectoryScreen';
import { useOrganisationChoices } from '../Organisations/useOrganisationChoices';
import { AccountTags } from './AccountTags';

function FilterSheet({ filters, setFilters, onClose }) {
  const { t } = useTranslation('accounts');
  const { user } = useSession();
  const organisations = useOrganisationChoices();
  const bound = (key) => ({ label: t(key), value: filters[key], onChange: (value) => setFilters({ ...filters, [key]: value }), clearable: true });
  const footer = <FilterFooter showLabel={t('filters.show')} onReset={() => setFilters({})} onShow={onClose} />;
  return (
    <BottomSheet title={t('common:search.filters')} onClose={onClose} footer={footer}>
      <Label>{t('role')}</Label>
      <ChoiceChips options={optionsFor('role', ROLES)} {...bound('role')} />
      <Label>{t('status')}</Label>
      <ChoiceChips options={optionsFor('accountStatus', ACCOUNT_STATUSES)} {...bound('status')} />
      {can(user, 'all_orgs') && (
        <>
          <Label>{t('org_id')}</Label>
          <Select placeholder={t('filters.any')} {...organisations} {...bound('org_id')} />
        </>
      )}
    </BottomSheet>
  );
}

export function AccountsScreen({ navigation }) {
  const { t } = useTranslation('accounts');
  const { user } = useSession();
  const [filters, setFilters] = useState({});
  const [isFiltering, setFiltering] = useState(false);

  const row = (account) => (
    <Card testID="account-row" onPress={() => navigation.navigate('Account', { id: account.id })}>
      <Heading numberOfLines={3}>{account.id === user.id ? t('you', { name: account.full_name }) : account.full_name}</Heading>
      <Subline numberOfLines={2}>{account.org_name}</Subline>
      {Boolean(account.email) && <Caption>{account.email}</Caption>}
      <AccountTags account={account} />
    </Card>
  );
  return (
    <DirectoryScreen
      title={t('title')}
      searchLabel={t('search')}
      list={useSearchedList('/accounts', filters)}
      filters={{ onFilter: () => setFiltering(true), filterCount: Object.values(filters).filter(Boolean).length }}
      renderItem={row}
      add={can(user, 'manage_accounts') && { label: t('issue.title'), onPress: () => navigation.navigate('AccountForm') }}
      empty={{ icon: SearchX, title: t('filters.none'), action: { label: t('filters.clear'), onPress: () => setFilters({}) } }}>
      {isFiltering && <FilterSheet filters={filters} setFilters={setFilters} onClose={() => setFiltering(false)} />}
    </DirectoryScreen>
  );
}
