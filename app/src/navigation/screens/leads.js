import { DuplicatesScreen } from '../../scenes/Duplicates/DuplicatesScreen';
import { MergeScreen } from '../../scenes/Duplicates/MergeScreen';
import { HomeScreen } from '../../scenes/Home/HomeScreen';
import { LeadFormScreen } from '../../scenes/Leads/LeadFormScreen';
import { LeadsScreen } from '../../scenes/Leads/LeadsScreen';
import { StudentScreen } from '../../scenes/Student/StudentScreen';

export const leadScreens = [
  { name: 'Home', component: HomeScreen, path: 'home', allow: 'counsel' },
  { name: 'Leads', component: LeadsScreen, path: 'leads', allow: 'read_leads' },
  { name: 'LeadForm', component: LeadFormScreen, path: 'lead-form', allow: 'work_leads' },
  { name: 'Student', component: StudentScreen, path: 'leads/:id', allow: 'read_leads' },
  { name: 'Duplicates', component: DuplicatesScreen, path: 'leads/:id/duplicates', allow: 'read_leads' },
  { name: 'Merge', component: MergeScreen, path: 'leads/:id/merge/:other_id', allow: 'work_leads' },
];
