import { ApplicationFormScreen } from '../../scenes/Applications/ApplicationFormScreen';
import { ApplicationsScreen } from '../../scenes/Applications/ApplicationList';
import { ApplicationScreen } from '../../scenes/Applications/ApplicationScreen';
import { InstitutionHomeScreen } from '../../scenes/Institution/InstitutionHomeScreen';

export const applicationScreens = [
  { name: 'Applications', component: ApplicationsScreen, path: 'applications', allow: 'read_leads' },
  { name: 'Application', component: ApplicationScreen, path: 'applications/:id', allow: 'read_cases' },
  { name: 'ApplicationForm', component: ApplicationFormScreen, path: 'application-form', allow: 'work_leads' },
  { name: 'InstitutionHome', component: InstitutionHomeScreen, path: 'cases', allow: 'follow_cases' },
];
