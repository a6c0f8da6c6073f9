export const ROLES = ['counsellor', 'institution', 'admin'];
export const ACCOUNT_STATUSES = ['pending', 'active', 'deactivated', 'deletion_requested'];
export const ORGANISATION_TYPES = ['agency', 'institution', 'operator'];

export const LEAD_STATUSES = ['new', 'contacted', 'qualified', 'converted', 'lost'];
export const LEAD_SORTS = ['activity', 'score', 'name', 'created'];
export const LEVELS = ['foundation', 'bachelor', 'master', 'doctorate', 'other'];

/** The stages of a case that goes well, in order. */
export const STAGE_PATH = ['draft', 'submitted', 'offer_conditional', 'offer_unconditional', 'accepted', 'visa_stage', 'enrolled'];
export const ENDED_STAGES = ['rejected', 'withdrawn'];
export const STAGES = [...STAGE_PATH, ...ENDED_STAGES];
export const OPEN_STAGES = STAGE_PATH.filter((stage) => stage !== 'enrolled');

export const TASK_GROUPS = ['today', 'upcoming', 'overdue', 'done'];
export const CHANNELS = ['message', 'call', 'email', 'meeting'];
export const DIRECTIONS = ['in', 'out'];

export const DOCUMENT_KINDS = ['passport', 'transcript', 'test_score', 'sop', 'reference', 'offer_letter', 'financial', 'visa', 'other'];
export const DOCUMENT_STATUSES = ['uploaded', 'verified', 'rejected'];
export const DOCUMENT_TYPES = ['application/pdf', 'image/jpeg', 'image/png'];

export const NOTIFICATION_KINDS = ['assignment', 'new_case', 'stage_change', 'shared_note', 'reminder', 'support_request'];

export const AUDIT_KINDS = [
  'sign_in',
  'sign_in_failed',
  'password_set',
  'link_printed',
  'account_issued',
  'account_invited',
  'account_renamed',
  'role_changed',
  'permissions_changed',
  'account_activated',
  'account_deactivated',
  'deletion_requested',
  'account_erased',
  'leads_reassigned',
  'lead_merged',
  'lead_deleted',
  'lead_restored',
  'lead_erased',
  'leads_imported',
  'import_undone',
  'leads_exported',
  'application_deleted',
  'case_reopened',
  'document_viewed',
  'document_deleted',
  'organisation_created',
  'organisation_changed',
  'institution_created',
  'institution_changed',
];

export const FORMER_USER = 'Former user';

export const LIMITS = {
  jsonBytes: 256 * 1024,
  shortText: 200,
  longText: 5000,
  pageRows: 200,
  documentBytes: 20 * 1024 * 1024,
  importBytes: 20 * 1024 * 1024,
  importRows: 50000,
  restoreDays: 30,
};
