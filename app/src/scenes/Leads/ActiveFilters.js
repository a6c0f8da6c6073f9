import X from 'lucide-react-native/icons/x';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';
import { useTheme } from 'styled-components/native';
import { ChoiceChip } from '../../components';
import { useLeadFilters } from '../../hooks/useLeadFilters';
import { formatDate } from '../../locales/dates';
import { wordFor } from '../../locales/words';
import { useCounsellorChoices } from '../Handover/CounsellorPicker';

/** The keys that narrow the list, the search aside. */
export const activeFilters = (filters) => Object.keys(filters).filter((key) => key !== 'q' && key !== 'sort' && String(filters[key]) !== 'false');

const IN_WORDS = {
  status: (status) => wordFor('status', status),
  sort: (sort) => wordFor('sort', sort),
  created_since: formatDate,
  owner: (id, counsellors) => counsellors.find((counsellor) => counsellor.id === id)?.full_name,
  org_id: (id, counsellors) => counsellors.find((counsellor) => counsellor.org_id === id)?.org_name,
};

/** A chip for each filter in force, whoever set it, that takes it off when tapped. */
export function ActiveFilters() {
  const { t } = useTranslation('leads');
  const { gutter } = useTheme();
  const { filters, changeFilters } = useLeadFilters();
  const counsellors = useCounsellorChoices({ enabled: Boolean(filters.owner || filters.org_id) }).query.items;
  const keys = [...activeFilters(filters), ...(filters.sort ? ['sort'] : [])];
  if (keys.length === 0) return null;

  const chip = (key) => {
    const value = (IN_WORDS[key] ?? String)(filters[key], counsellors);
    const words = t(`active.${key}`, { value, context: value ? undefined : 'unnamed' });
    return <ChoiceChip key={key} icon={X} label={words} aria-label={t('active.remove', { words })} onPress={() => changeFilters({ [key]: null })} />;
  };
  return (
    <View>
      <ScrollView
        horizontal
        showsHorizontalScrollIndicator={false}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={{ gap: 8, paddingHorizontal: gutter, paddingTop: 10, paddingBottom: 2 }}>
        {keys.map(chip)}
      </ScrollView>
    </View>
  );
}
