import { useNavigation } from '@react-navigation/native';
import { useLeadTrail } from '../../hooks/useLeadTrail';

/**
 * Opens a file with next and previous among `leads`; `filters` fetch the rest of a list that has further pages.
 * The order is kept as it is at the tap, because working on a student moves them in the list.
 */
export function useOpenLead(leads, filters) {
  const navigation = useNavigation();
  const { setTrail } = useLeadTrail();
  return ({ id }) => {
    setTrail({ ids: leads.map((lead) => lead.id), filters });
    navigation.navigate('Student', { id, from: 'list' });
  };
}
