import X from 'lucide-react-native/icons/x';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';
import { useTheme } from 'styled-components/native';
import { ChoiceChip } from '../../components';
import { useLeadFilters } from '../../hooks/useLeadFilters';
import { useCounsellorChoices } from '../Handover/CounsellorPicker';
import { filterInWords } from './filterInWords';

/** The keys that narrow the list, the search aside. */
export const activeFilters = (filters) => Object.keys(filters).filter((key) => key !== 'q' && key !== 'sort' && String(filters[key]) !== 'false');

const NAME_OF = {
  owner: (id, counsellors) => counsellors.find((counsellor) => counsellor.id === id)?.full_name,
  org_id: (id, counsellors) => counsellors.find((counsellor) => counsellor.org_id === id)?.org_name,
};

/** Gives the function that puts one of the `filters` into words, by its key. */
export function useFilterWords(filters) {
  const counsellors = useCounsellorChoices({ enabled: Boolean(filters.owner || filters.org_id) }).query.items;
  return (key) => filterInWords(key, NAME_OF[key] ? NAME_OF[key](filters[key], counsellors) : filters[key]);
}

/** A chip for each filter in force, whoever set it, that takes it off when tapped. */
export function ActiveFilters() {
  const { t } = useTranslation('leads');
  const { gutter } = useTheme();
  const { filters, changeFilters } = useLeadFilters();
  const wordsOf = useFilterWords(filters);
  const keys = [...activeFilters(filters), ...(filters.sort ? ['sort'] : [])];
  if (keys.length === 0) return null;

  const chip = (key) => {
    const words = wordsOf(key);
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
