import { useNavigation, useRoute } from '@react-navigation/native';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronUp from 'lucide-react-native/icons/chevron-up';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { useLeadTrail } from '../../hooks/useLeadTrail';
import { usePagedList } from '../../hooks/usePagedList';

const READ_AHEAD = 3;

/** The header's previous and next, for a file opened by `useOpenLead`. */
export function useNeighbours() {
  const { t } = useTranslation('student');
  const navigation = useNavigation();
  const { id, from } = useRoute().params;
  const { trail, setTrail } = useLeadTrail();
  const { ids, filters } = trail;
  const place = from === 'list' ? ids.indexOf(id) : -1;

  const wantsMore = Boolean(filters) && place >= 0 && place >= ids.length - READ_AHEAD;
  const { items, hasMore, loadingMore, loadMore, error } = usePagedList(wantsMore ? '/leads' : null, filters || null);
  useEffect(() => {
    if (!wantsMore) return;
    const unseen = items.map((lead) => lead.id).filter((other) => !ids.includes(other));
    if (unseen.length > 0) setTrail({ ids: [...ids, ...unseen], filters });
    else if (hasMore && !loadingMore && !error) loadMore();
  }, [wantsMore, items, ids, filters, hasMore, loadingMore, loadMore, error, setTrail]);

  if (place < 0 || ids.length < 2) return [];
  const step = (label, icon, to) => ({ label, icon, disabled: !to, onPress: () => navigation.setParams({ id: to }) });
  return [step(t('previous'), ChevronUp, ids[place - 1]), step(t('next'), ChevronDown, ids[place + 1])];
}
