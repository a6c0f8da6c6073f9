import { useNavigation } from '@react-navigation/native';
import { useCallback, useEffect, useRef } from 'react';
import { useSetLeadTrail } from '../../hooks/useLeadTrail';

/**
 * Opens a file with next and previous among `leads`; `filters` fetch the rest of a list that has further pages.
 * The order is kept as it is at the tap, because working on a student moves them in the list.
 * The function stays the same as the list changes, so that it redraws no row.
 */
export function useOpenLead(leads, filters) {
  const navigation = useNavigation();
  const setTrail = useSetLeadTrail();
  const shown = useRef(null);
  useEffect(() => {
    shown.current = { leads, filters };
  });
  return useCallback(
    ({ id }) => {
      setTrail({ ids: shown.current.leads.map((lead) => lead.id), filters: shown.current.filters });
      navigation.navigate('Student', { id, from: 'list' });
    },
    [navigation, setTrail]
  );
}
