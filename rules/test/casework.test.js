import assert from 'node:assert/strict';
import { test } from 'node:test';
import { attentionReasons, documentChecklist, furthestStatus, nextStages, nextStatuses, passportExpiry, statusRefusal } from '../src/index.js';

test('a status moves forward, to lost, and from lost only to contacted', () => {
  assert.deepEqual(nextStatuses('new'), ['contacted', 'qualified', 'converted', 'lost']);
  assert.deepEqual(nextStatuses('converted'), ['lost']);
  assert.deepEqual(nextStatuses('lost'), ['contacted']);
  assert.match(statusRefusal('qualified', 'converted', 0), /application/);
  assert.equal(statusRefusal('new', 'converted', 1), null);
  assert.equal(furthestStatus('lost', 'new'), 'new');
  assert.equal(furthestStatus('converted', 'qualified'), 'converted');
});

test('only an admin who manages leads reopens an ended case', () => {
  assert.deepEqual(nextStages('rejected', { role: 'counsellor', permissions: ['manage_leads', 'view_leads'] }), []);
  assert.deepEqual(nextStages('withdrawn', { role: 'admin', permissions: ['manage_leads'] }), []);
  assert.ok(nextStages('withdrawn', { role: 'admin', permissions: ['manage_leads', 'view_leads'] }).includes('submitted'));
});

test('the checklist follows the level, and counts rejected and expired documents as missing', () => {
  const documents = [
    { kind: 'passport', status: 'verified', expires_on: '2027-01-05' },
    { kind: 'transcript', status: 'rejected' },
    { kind: 'sop', status: 'rejected' },
    { kind: 'sop', status: 'uploaded' },
    { kind: 'test_score', status: 'verified', expires_on: '2027-01-06' },
  ];
  const missing = (level) => documentChecklist(level, documents, '2027-01-06').flatMap((item) => (item.missing ? [item.kind] : []));
  assert.deepEqual(missing('master'), ['passport', 'transcript', 'reference']);
  assert.deepEqual(missing('bachelor'), ['passport', 'transcript']);
  assert.deepEqual(missing(null), ['passport']);
});

test('attention starts exactly at each threshold, and only for open cases', () => {
  const reasons = (stage, due_on, expiry, stage_changed_at) =>
    attentionReasons({ stage, stage_changed_at, requirements: [{ due_on }] }, expiry, '2027-01-22T00:00Z', '2027-01-22').map(({ reason }) => reason);
  assert.deepEqual(reasons('submitted', '2027-02-05', '2027-07-22', '2027-01-01T00:00Z'), ['requirement', 'passport', 'stalled']);
  assert.deepEqual(reasons('submitted', '2027-02-06', '2027-07-23', '2027-01-01T00:01Z'), []);
  assert.deepEqual(reasons('enrolled', '2027-01-01', '2027-01-01', '2026-01-01T00:00Z'), []);
  const passport = (expires_on, status) => ({ kind: 'passport', status, expires_on });
  assert.equal(
    passportExpiry([passport('2027-02-01', 'verified'), passport('2036-02-01', 'uploaded'), passport('2040-01-01', 'rejected')]),
    '2036-02-01'
  );
});
