import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { compareLeads, LEAD_SORTS, LEAD_STATUSES, leadKeys, leadMatches } from '#rules';
import { Lead } from '../src/models/index.js';
import { addLead } from './support/records.js';
import { assertRefused, idsOf, sampleSuite } from './support/suite.js';

const as = sampleSuite();
const list = (client, filters) => client.all(`/leads?${new URLSearchParams(filters)}`);

test('search finds a phone however it is typed, and a name whatever its accents and order', async () => {
  const priya = await addLead(as.colleague, { first_name: 'Priya', last_name: 'Nair', phone: '+919876543210' });
  const jose = await addLead(as.colleague, { first_name: 'José', last_name: 'Pérez', city: 'São Paulo', phone: '+447700900123' });
  for (const q of ['98765-43210', '09876543210', '43210', '+91 98765', ' Priya  Nair ', 'nair priya']) {
    assert.deepEqual(idsOf(await list(as.colleague, { q })), [priya.id], q);
  }
  for (const filters of [{ q: 'perez' }, { city: 'sao  paulo' }]) assert.deepEqual(idsOf(await list(as.colleague, filters)), [jose.id]);
});

test("a colleague's lead is in no search, filter or suggestion", async () => {
  await addLead(as.colleague, { first_name: 'Hidden', phone: '+919811122233', city: 'Hiddenville' });
  for (const filters of [{ q: 'hidden' }, { q: '9811122233' }, { city: 'Hiddenville' }, { owner: as.colleague.id }]) {
    assert.deepEqual(await as.counsellor.get(`/leads?${new URLSearchParams(filters)}`), { ok: true, status: 200, data: [], next_cursor: null });
  }
  assert.ok(!(await as.counsellor.must.get('/leads/suggestions')).city.includes('Hiddenville'));
  assert.ok((await as.senior.must.get('/leads/suggestions')).city.includes('Hiddenville'));
});

test('400 leads with one score, name and time page out once each, in every order', async () => {
  const twin = { org_id: as.newcomer.user.org_id, owner_id: as.newcomer.id, first_name: 'Twin', phone: '+447700900123', created_at: new Date() };
  await Lead.bulkCreate(Array(400).fill(twin));
  for (const sort of LEAD_SORTS) {
    const ids = idsOf(await list(as.newcomer, { sort, limit: 50 }));
    assert.deepEqual([ids.length, new Set(ids).size], [400, 400], sort);
  }
});

test('a page past the limit and a cursor from elsewhere are refused', async () => {
  await assertRefused(as.counsellor.get('/leads?limit=201'), 'invalid', 'limit');
  const { next_cursor } = await as.counsellor.get('/leads?limit=1&sort=name');
  for (const cursor of [next_cursor, 'nonsense']) await assertRefused(as.counsellor.get(`/leads?sort=score&cursor=${cursor}`), 'invalid', 'cursor');
});

test('the server and the offline rules give the same list', async () => {
  const saved = (await list(as.senior, {})).map((lead) => ({ ...lead, ...leadKeys(lead) }));
  const anyFilters = fc.record(
    {
      q: fc.constantFrom('a', 'AN', 'sh ta', '7000', '+91 70000 1001', 'example.com', 'Pérez', '...'),
      status: fc.constantFrom(...LEAD_STATUSES),
      region: fc.constantFrom('north', 'SOUTH'),
      priority: fc.boolean(),
      sort: fc.constantFrom(...LEAD_SORTS),
    },
    { requiredKeys: [] }
  );
  const agree = fc.asyncProperty(anyFilters, async (filters) => {
    assert.deepEqual(idsOf(await list(as.senior, { ...filters, limit: 7 })), idsOf(saved.filter(leadMatches(filters)).sort(compareLeads(filters))));
  });
  await fc.assert(agree, { seed: 2027, numRuns: 80 });
});
