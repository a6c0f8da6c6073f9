import { readdirSync, readFileSync } from 'node:fs';
import { addLead } from '../../api/test/support/records.js';
import { importSheet } from '../../api/test/support/sheets.js';

const REGISTRY = new URL('../../app/src/navigation/screens/', import.meta.url);

/** Each registered screen's path, by its name. The lists are read as text, because importing them would load React Native. */
export function registeredScreens() {
  const source = readdirSync(REGISTRY)
    .map((file) => readFileSync(new URL(file, REGISTRY), 'utf8'))
    .join('');
  const screens = [...source.matchAll(/name: '(\w+)',\s+component: \w+,\s+path: '([^']+)'/g)];
  if (screens.length !== source.match(/\bcomponent\b/g).length) throw new Error('List each screen as name, component and path, in that order.');
  return Object.fromEntries(screens.map(([, name, path]) => [name, path]));
}

/** Fills a screen's path with `params`, and puts the rest of them in the query. */
export function linkTo(path, params = {}) {
  const query = new URLSearchParams(Object.entries(params).filter(([name]) => !path.includes(`:${name}`)));
  return `/app/${path.replace(/:(\w+)/g, (_, name) => params[name])}${query.size ? `?${query}` : ''}`;
}

/** The ids of sample records that fill the screens. */
export async function recordsToVisit(workspace) {
  const { counsellor, institution } = await workspace.signInAll('counsellor', 'institution');
  const { id, phone } = (await counsellor.all('/leads')).find(({ first_name }) => first_name === 'Ananya');
  const { applications, tasks, documents } = await counsellor.must.get(`/leads/${id}`);
  const application = applications.find(({ institution_name }) => institution_name.includes('Northmoor'));
  await institution.must.post('/notes', { application_id: application.id, body: 'Please send the final transcript.' });
  return {
    lead: id,
    duplicate: (await addLead(counsellor, { phone })).id,
    application: application.id,
    task: tasks[0].id,
    document: documents[0].id,
    import: (await importSheet(counsellor, 'Name,Phone\nImported Person,+447700900123\nNo Number,1\n')).id,
    account: counsellor.id,
    supportRequest: (await counsellor.must.post('/support-requests', { subject: 'Help', message: 'It is stuck.' })).id,
  };
}

const SEGMENTS = ['applications', 'tasks', 'notes', 'documents', 'conversation', 'history'];

/**
 * What each account opens, as [screen, params, buttons that open a sheet there].
 * A screen that several portals share is listed again only where it looks different.
 */
export const visitsWith = (ids) => ({
  nobody: [['PortalChooser'], ['SignIn'], ['ResetPassword'], ['SetPassword', { token: 'unused' }], ['Help'], ['Privacy'], ['About']],
  counsellor: [
    ['Home'],
    ['Leads', {}, ['Filters']],
    ['Leads', { view: 'applications' }, ['Stage']],
    ['LeadForm', { id: ids.lead }],
    ['Student', { id: ids.lead }, [/^Status/, /^Score/]],
    ...SEGMENTS.map((segment) => ['Student', { id: ids.lead, segment }]),
    ['Duplicates', { id: ids.lead }],
    ['Merge', { id: ids.lead, other_id: ids.duplicate }],
    ['Application', { id: ids.application }, ['Change stage']],
    ['ApplicationForm', { lead_id: ids.lead }],
    ['Document', { id: ids.document }],
    ['Tasks'],
    ['Task', { id: ids.task }],
    ['TaskForm'],
    ['NoteForm', { lead_id: ids.lead }],
    ['EntryForm', { lead_id: ids.lead }],
    ['Imports'],
    ['Import', { id: ids.import }],
    ['Notifications'],
    ['Unsent'],
    ['NotAvailable'],
    ['Settings'],
    ['Profile'],
    ['ChangePassword'],
    ['AlertSettings'],
    ['Support'],
  ],
  institution: [['InstitutionHome'], ['Application', { id: ids.application }], ['Settings']],
  accounts: [['AdminHome']],
  admin: [
    ['Dashboard'],
    ['Leads'],
    ['Applications'],
    ['Tasks'],
    ['Copilot'],
    ['More'],
    ['Accounts'],
    ['Account', { id: ids.account }],
    ['AccountForm'],
    ['AccountEdit', { id: ids.account }],
    ['Organisations'],
    ['OrganisationForm'],
    ['Institutions'],
    ['InstitutionForm'],
    ['RemovedLeads'],
    ['Audit'],
    ['SupportRequests'],
    ['SupportRequest', { id: ids.supportRequest }],
  ],
});
