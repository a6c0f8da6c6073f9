import { can } from '@admissions/rules';
import { useNavigation } from '@react-navigation/native';
import { useLeadFilters } from '../../hooks/useLeadFilters';
import { useSession } from '../../hooks/useSession';

/** Each makes the `onPress` that opens the list behind a figure, or nothing when the account may not see that list. */
export function useListOpeners() {
  const navigation = useNavigation();
  const { user } = useSession();
  const { setFilters } = useLeadFilters();
  const opener = (permission, open) => (filters) => (can(user, permission) ? () => open(filters) : undefined);
  return {
    leads: opener('view_leads', (filters) => {
      setFilters(filters);
      navigation.navigate('Leads', { view: 'leads' });
    }),
    overdueTasks: opener('view_tasks', ({ assignee, org_id }) => navigation.navigate('Tasks', { group: 'overdue', assignee, org_id })),
    applications: opener('view_leads', (filters) => navigation.navigate('Applications', filters)),
  };
}
