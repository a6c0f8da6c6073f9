import { LeadFormScreen } from '../../scenes/Leads/LeadFormScreen';
import { LeadsScreen } from '../../scenes/Leads/LeadsScreen';
import { StudentScreen } from '../../scenes/Student/StudentScreen';

export const leadScreens = [
  { name: 'Leads', component: LeadsScreen, path: 'leads', allow: 'read_leads' },
  { name: 'LeadForm', component: LeadFormScreen, path: 'lead-form', allow: 'work_leads' },
  { name: 'Student', component: StudentScreen, path: 'leads/:id', allow: 'read_leads' },
];
