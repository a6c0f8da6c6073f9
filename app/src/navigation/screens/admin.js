import { can } from '@admissions/rules';
import { useUnreadCount } from '../../hooks/useInbox';
import { AccountEditScreen } from '../../scenes/Accounts/AccountEditScreen';
import { AccountFormScreen } from '../../scenes/Accounts/AccountFormScreen';
import { AccountScreen } from '../../scenes/Accounts/AccountScreen';
import { AccountsScreen } from '../../scenes/Accounts/AccountsScreen';
import { AuditScreen } from '../../scenes/Audit/AuditScreen';
import { DashboardScreen } from '../../scenes/Dashboard/DashboardScreen';
import { RemovedLeadsScreen } from '../../scenes/Handover/RemovedLeadsScreen';
import { InstitutionFormScreen } from '../../scenes/Institutions/InstitutionFormScreen';
import { InstitutionsScreen } from '../../scenes/Institutions/InstitutionsScreen';
import { rowsFor } from '../../scenes/More/moreRows';
import { AdminHomeScreen, MoreScreen } from '../../scenes/More/MoreScreen';
import { OrganisationFormScreen } from '../../scenes/Organisations/OrganisationFormScreen';
import { OrganisationsScreen } from '../../scenes/Organisations/OrganisationsScreen';

const hasWorkTab = (user) => ['view_dashboard', 'view_leads', 'view_tasks'].some((permission) => can(user, permission));

export const adminScreens = [
  { name: 'Dashboard', component: DashboardScreen, path: 'dashboard', allow: 'view_dashboard' },
  { name: 'More', component: MoreScreen, path: 'more', allow: hasWorkTab, useBadge: useUnreadCount },
  { name: 'AdminHome', component: AdminHomeScreen, path: 'administration', allow: (user) => !hasWorkTab(user) && rowsFor(user).length > 0 },
  { name: 'Accounts', component: AccountsScreen, path: 'accounts', allow: 'view_accounts' },
  { name: 'Account', component: AccountScreen, path: 'accounts/:id', allow: 'view_accounts' },
  { name: 'AccountForm', component: AccountFormScreen, path: 'account-form', allow: 'manage_accounts' },
  {
    name: 'AccountEdit',
    component: AccountEditScreen,
    path: 'account-edit',
    allow: (user) => can(user, 'view_accounts') && can(user, 'manage_accounts'),
  },
  { name: 'Organisations', component: OrganisationsScreen, path: 'organisations', allow: 'manage_orgs' },
  { name: 'OrganisationForm', component: OrganisationFormScreen, path: 'organisation-form', allow: 'manage_orgs' },
  { name: 'Institutions', component: InstitutionsScreen, path: 'institutions', allow: 'manage_institutions' },
  { name: 'InstitutionForm', component: InstitutionFormScreen, path: 'institution-form', allow: 'manage_institutions' },
  { name: 'RemovedLeads', component: RemovedLeadsScreen, path: 'removed-leads', allow: 'manage_leads' },
  { name: 'Audit', component: AuditScreen, path: 'audit', allow: 'view_audit' },
];
