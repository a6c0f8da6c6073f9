import assert from 'node:assert/strict';
import { test } from 'node:test';
import { STAGES } from '#rules';
import { routes } from '../src/controllers/index.js';
import { textPdf } from '../src/sample/textPdf.js';
import { addDocument } from './support/documents.js';
import { addApplication, addEntry, addLead, addNote, addTask, inDays } from './support/records.js';
import { listenAt } from './support/sockets.js';
import { idsOf, sampleSuite } from './support/suite.js';

const as = sampleSuite();

const MARKER = 'Qqprivate';
const PRIVATE_PROFILE = {
  city: MARKER,
  state: MARKER,
  region: MARKER,
  source: MARKER,
  nationality: MARKER,
  guardian_name: MARKER,
  education: MARKER,
};

/** A student with the marker in all that the agency keeps to itself. Gives those records. */
async function plantMarkers(lead) {
  const { counsellor } = as;
  const rival = await addApplication(counsellor, lead, { at: 'Lakehaven', programme: MARKER, intake: MARKER });
  const document = await addDocument(counsellor, lead, { name: MARKER, bytes: textPdf([[MARKER]]) });
  return [
    lead,
    rival,
    await counsellor.must.patch(`/documents/${document.id}`, { status: 'rejected', rejection_reason: MARKER }),
    await addNote(counsellor, lead, { body: MARKER }),
    await addEntry(counsellor, lead, { body: MARKER }),
    await addTask(counsellor, lead, { title: MARKER, remind_at: inDays(1) }),
    await counsellor.must.post(`/applications/${rival.id}/stage-events`, { to_stage: 'submitted', note: MARKER }),
    await counsellor.must.post(`/applications/${rival.id}/requirements`, { title: MARKER }),
    await as.institution2.must.post('/notes', { application_id: rival.id, body: MARKER }),
  ];
}

/** Every read that the API has, aimed at every record in every way that a read can name one. */
function everyRead(ids) {
  const queries = ['', `q=${MARKER}`, `intake=${MARKER}`, ...ids.flatMap((id) => [`lead_id=${id}`, `application_id=${id}`])];
  const paths = routes.filter(({ method }) => method === 'get').map(({ path }) => path);
  return paths.flatMap((path) => (path.includes(':id') ? ids.map((id) => path.replace(':id', id)) : queries.map((query) => `${path}?${query}`)));
}

test("nothing private in a student's file reaches an institution by response, notification or socket", async (t) => {
  const { socket, heard } = await listenAt(t, as.workspace.url, as.institution);
  const lead = await addLead(as.counsellor, { first_name: 'Shared', ...PRIVATE_PROFILE });
  const application = await addApplication(as.counsellor, lead);
  const privateIds = idsOf(await plantMarkers(lead));
  as.workspace.setClock(inDays(1.5));
  await as.workspace.runJobs();

  const answers = [
    await as.institution.must.post('/notes', { application_id: application.id, body: 'Received' }),
    await as.institution.must.post(`/applications/${application.id}/stage-events`, { to_stage: 'submitted' }),
  ];
  await addNote(as.counsellor, lead, { application_id: application.id, body: 'Shared on purpose' });
  const [last] = await as.institution.must.get('/notifications');
  while (!JSON.stringify(heard).includes(last.id)) await new Promise((resolve) => socket.onAny(resolve));

  for (const path of everyRead([application.id, ...privateIds])) {
    const answer = await as.institution.get(path);
    assert.ok(answer.ok || [400, 403, 404].includes(answer.status), `${path} answered ${answer.status}`);
    answers.push(Buffer.isBuffer(answer.data) ? answer.data.toString() : answer);
  }

  const received = JSON.stringify([answers, heard]);
  for (const shared of ['Shared on purpose', 'New case: Shared', lead.phone]) assert.ok(received.includes(shared), shared);
  for (const secret of [MARKER, ...privateIds]) assert.ok(!received.toLowerCase().includes(secret.toLowerCase()), secret);
  assert.deepEqual(await as.institution.all(`/applications?q=${MARKER}`), []);
});

test('insights count only the cases of this institution, and come with its first page', async () => {
  const before = await as.institution.must.get('/insights');
  const lead = await addLead(as.newcomer);
  for (const intake of ['Spring 2031', 'Spring 2031', 'spring  2031', null]) await addApplication(as.newcomer, lead, { intake, stage: 'accepted' });
  await addApplication(as.newcomer, lead, { at: 'Lakehaven', intake: 'Spring 2031', stage: 'accepted' });

  const insights = await as.institution.must.get('/insights');
  assert.deepEqual(Object.keys(insights.by_stage), STAGES);
  assert.equal(insights.total, (await as.institution.all('/applications')).length);
  assert.equal(insights.by_stage.accepted, before.by_stage.accepted + 4);
  assert.deepEqual(
    insights.by_intake.find(({ intake }) => /spring/i.test(intake)),
    { intake: 'Spring 2031', count: 3 }
  );
  assert.deepEqual(insights.by_intake.at(-1), { intake: null, count: 1 });
  assert.deepEqual((await as.institution.get('/applications?stage=draft&q=nobody')).insights, insights);

  await as.newcomer.must.delete(`/leads/${lead.id}`);
  assert.deepEqual(await as.institution.must.get('/insights'), before);
});

test("a counsellor's counts follow the filters, and leave out her colleague's students", async () => {
  const lead = await addLead(as.colleague);
  const { institution_id } = await addApplication(as.colleague, lead, { intake: 'Autumn 2032' });
  await addApplication(as.colleague, lead, { at: 'Lakehaven', intake: 'Autumn 2032', stage: 'submitted' });

  const counts = await as.colleague.must.get('/applications/counts?intake=autumn 2032&stage=draft');
  assert.deepEqual([counts.by_stage.draft, counts.by_stage.submitted], [1, 1]);
  assert.deepEqual(counts.by_institution, [{ id: institution_id, name: 'Northmoor University', count: 1 }]);
  assert.deepEqual(counts.by_intake, [{ intake: 'Autumn 2032', count: 1 }]);
  const others = await as.counsellor.must.get('/applications/counts?intake=Autumn 2032');
  assert.deepEqual([others.by_institution, others.by_intake], [[], []]);
});
