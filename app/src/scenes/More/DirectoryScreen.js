import SearchX from 'lucide-react-native/icons/search-x';
import { useTranslation } from 'react-i18next';
import { AddDisc, PagedList, Screen, SearchPill } from '../../components';
import { useOfflineReason } from '../../hooks/useOfflineReason';

/** A searchable list from `useSearchedList`. `add` ({label, onPress}) gives it the add disc, and `filters` goes to the search pill. */
export function DirectoryScreen({ title, searchLabel, list, filters, add, empty, children, ...rest }) {
  const { t } = useTranslation();
  const disabledReason = useOfflineReason();
  const nothing = list.search.value ? { icon: SearchX, message: t('search.noMatch') } : { action: add && { ...add, disabledReason }, ...empty };
  return (
    <Screen title={title} header={<SearchPill label={searchLabel} {...list.search} {...filters} />}>
      <PagedList query={list} empty={nothing} keyboardDismissMode="on-drag" clearDisc={Boolean(add)} {...rest} />
      {add && <AddDisc {...add} disabledReason={disabledReason} />}
      {children}
    </Screen>
  );
}
