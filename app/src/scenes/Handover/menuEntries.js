import { can } from '@admissions/rules';
import { EraseFileSheet } from './EraseSheet';
import { CaseloadSheet, ReassignFileSheet, ReassignLeadsSheet } from './ReassignSheets';

// What an admin finds in the menus of the Leads tab and of a student's file.

const allow = (user) => can(user, 'manage_leads');

export const ADMIN_LEAD_MENU = [
  { label: 'handover:whole.title', allow, Sheet: CaseloadSheet },
  { label: 'handover:removed.title', allow, screen: 'RemovedLeads' },
];

export const ADMIN_BULK_ACTIONS = [{ label: 'handover:reassign.action', allow, Sheet: ReassignLeadsSheet }];

export const ADMIN_STUDENT_ACTIONS = [
  { label: 'handover:reassign.action', allow, Sheet: ReassignFileSheet },
  { label: 'audit:title', allow: (user) => can(user, 'view_audit'), screen: 'Audit', params: ({ file }) => ({ record_id: file.id }) },
  { label: 'handover:erase.menu', allow, danger: true, Sheet: EraseFileSheet },
];
