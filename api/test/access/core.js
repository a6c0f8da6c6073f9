import { startSession } from '../../src/domain/access/sessions.js';
import { issueLink } from '../../src/domain/access/links.js';
import { Notification, User } from '../../src/models/index.js';
import { addEntry, addNote, inDays } from '../support/records.js';
import { application, at, forLead, lead, ofLead, onLead, requirement, task, withBody } from './targets.js';
import * as who from './who.js';

export const coreAccess = {
  'GET /health': [who.anyone],
  'POST /auth/login': [who.anyone, ({ password }) => ({ body: { email: 'colleague@sample.test', password, portal: 'counsellor' } }), { once: true }],
  'POST /auth/reset': [who.anyone, () => ({ body: { email: 'colleague@sample.test' } }), { once: true }],
  'POST /auth/password': [
    who.anyone,
    async ({ counsellor }) => {
      const invited = await User.create({ org_id: counsellor.user.org_id, role: 'counsellor', status: 'pending', full_name: 'Invited' });
      return { body: { token: new URL(await issueLink(invited.id, 'invitation')).searchParams.get('token'), password: 'a long password' } };
    },
    { once: true },
  ],
  'POST /auth/logout': [who.signedIn, async (_world, caller) => ({ token: caller.id && (await startSession(caller.id)) }), { own: true }],
  'GET /me': [who.signedIn],
  'GET /home': [who.inRole('counsellor')],

  'GET /leads': [who.listsLeads],
  'POST /leads': [who.deletesFile, ({ counsellor }) => ({ body: { first_name: 'New', phone: '+447700900123', owner_id: counsellor.id } })],
  'GET /leads/suggestions': [who.listsLeads],
  'POST /leads/duplicate-check': [who.worksFile, forLead({ phone: '+447700900123' })],
  'GET /leads/:id': [who.readsFile, at(lead)],
  'PATCH /leads/:id': [who.worksFile, withBody(lead, { city: 'Pune' })],
  'DELETE /leads/:id': [who.deletesFile, at(lead)],
  'POST /leads/:id/status': [who.worksFile, withBody(lead, { status: 'contacted' })],
  'GET /leads/:id/history': [who.readsFile, at(lead)],
  'GET /leads/:id/duplicates': [who.readsFile, at(lead)],
  'POST /leads/:id/merge': [who.deletesFile, async (world) => withBody(lead, { duplicate_id: (await lead(world)).id })(world)],

  'GET /applications': [who.either(who.listsLeads, who.inRole('institution'))],
  'POST /applications': [who.worksFile, async (world) => forLead({ institution_id: (await application(world)).institution_id })(world)],
  'GET /applications/:id': [who.readsCase, at(application)],
  'PATCH /applications/:id': [who.worksFile, withBody(application, { programme: 'MBA' })],
  'DELETE /applications/:id': [who.worksFile, at(application)],
  'GET /applications/:id/stage-events': [who.readsCase, at(application)],
  'POST /applications/:id/stage-events': [who.worksCase, withBody(application, { to_stage: 'submitted' })],
  'GET /applications/:id/requirements': [who.readsCase, at(application)],
  'POST /applications/:id/requirements': [who.worksFile, withBody(application, { title: 'IELTS' })],
  'PATCH /requirements/:id': [who.worksFile, withBody(requirement, { met: true })],
  'DELETE /requirements/:id': [who.worksFile, at(requirement)],

  'GET /tasks': [who.either(who.inRole('counsellor'), who.adminWith('view_tasks'))],
  'POST /tasks': [who.worksFile, (world) => forLead({ title: 'Call', due_at: inDays(1) })(world)],
  'GET /tasks/:id': [who.either(who.readsFile, who.adminOverAgency('view_tasks')), at(task)],
  'PATCH /tasks/:id': [who.worksFile, withBody(task, { done: true })],
  'DELETE /tasks/:id': [who.worksFile, at(task)],

  'GET /notes': [who.readsFile, ofLead(onLead(addNote))],
  'POST /notes': [who.worksFile, forLead({ body: 'Text' })],
  'GET /notes/:id': [who.readsFile, at(onLead(addNote))],
  'PATCH /notes/:id': [who.named('counsellor'), withBody(onLead(addNote), { body: 'Other text' })],
  'DELETE /notes/:id': [who.named('counsellor'), at(onLead(addNote))],

  'GET /conversation-entries': [who.readsFile, ofLead(onLead(addEntry))],
  'POST /conversation-entries': [who.worksFile, forLead({ channel: 'call', direction: 'out', body: 'Text' })],
  'GET /conversation-entries/:id': [who.readsFile, at(onLead(addEntry))],
  'PATCH /conversation-entries/:id': [who.named('counsellor'), withBody(onLead(addEntry), { body: 'Other text' })],
  'DELETE /conversation-entries/:id': [who.named('counsellor'), at(onLead(addEntry))],

  'GET /notifications': [who.signedIn],
  'POST /notifications/read-all': [who.signedIn],
  'PATCH /notifications/:id': [
    who.named('counsellor'),
    withBody(({ counsellor }) => Notification.create({ user_id: counsellor.id, kind: 'reminder', title: who.MARKER, record_type: 'task' }), {
      read: true,
    }),
  ],

  'GET /institutions': [who.either(who.listsLeads, who.adminWith('all_orgs', 'manage_institutions'))],
};
