import { can } from '@admissions/rules';
import ArchiveRestore from 'lucide-react-native/icons/archive-restore';
import Building from 'lucide-react-native/icons/building-2';
import GraduationCap from 'lucide-react-native/icons/graduation-cap';
import LifeBuoy from 'lucide-react-native/icons/life-buoy';
import ScrollText from 'lucide-react-native/icons/scroll-text';
import UserPlus from 'lucide-react-native/icons/user-plus';
import UsersRound from 'lucide-react-native/icons/users-round';

const holding = (permission) => (user) => can(user, permission);

/** The parts of the admin portal that have no tab. Each has `label` and `help` under its screen's name in more.json. */
const ROWS = [
  { screen: 'Accounts', icon: UsersRound, allow: holding('view_accounts') },
  { screen: 'AccountForm', icon: UserPlus, allow: (user) => can(user, 'manage_accounts') && !can(user, 'view_accounts') },
  { screen: 'Organisations', icon: Building, allow: holding('manage_orgs') },
  { screen: 'Institutions', icon: GraduationCap, allow: holding('manage_institutions') },
  { screen: 'RemovedLeads', icon: ArchiveRestore, allow: holding('manage_leads') },
  { screen: 'Audit', icon: ScrollText, allow: holding('view_audit') },
  { screen: 'SupportRequests', icon: LifeBuoy, allow: holding('read_support') },
];

export const rowsFor = (user) => ROWS.filter(({ allow }) => allow(user));
