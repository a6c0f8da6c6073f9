import assert from 'node:assert/strict';
import { after, afterEach, before } from 'node:test';
import { SAMPLE_ACCOUNTS } from '../../src/sample/accounts.js';
import { startWorkspace } from './workspace.js';

/** One sample workspace for a test file. The object is filled before the first test with `workspace` and a client for each sample account. */
export function sampleSuite(options) {
  const as = {};
  before(async () => {
    as.workspace = await startWorkspace(await options?.());
    Object.assign(as, await as.workspace.signInAll(...Object.keys(SAMPLE_ACCOUNTS)));
  });
  afterEach(() => as.workspace.setClock());
  after(() => as.workspace.stop());
  return as;
}

/** Checks a refusal's code and, when given, the field that it names. */
export async function assertRefused(request, code, field) {
  const answer = await request;
  assert.equal(answer.code, code, JSON.stringify(answer));
  assert.equal(answer.data, undefined);
  if (field) assert.ok(answer.fields?.[field], JSON.stringify(answer));
  return answer;
}

export const idsOf = (records) => records.map(({ id }) => id);
