import assert from 'node:assert/strict';
import { test } from 'node:test';
import { inputsOf } from '../../scripts/openapi/describe.js';
import { routes } from '../src/controllers/index.js';
import { SAMPLE_ACCOUNTS } from '../src/sample/accounts.js';
import { ACCESS_TABLE } from './access/index.js';
import { badCalls, oddCalls } from './badInput/calls.js';
import { everyRowAndFile } from './support/contents.js';
import { sampleSuite } from './support/suite.js';

// Each route's working call from the access table is spoilt in one place at a time, for every field that its schemas name.

const as = sampleSuite();

function callerFor(mayCall) {
  const name = ['counsellor', 'admin', 'institution'].find((name) => mayCall({ name, permissions: [], ...SAMPLE_ACCOUNTS[name] }));
  return { name, ...SAMPLE_ACCOUNTS[name], ...as[name] };
}

async function send({ method, path }, { id, query, body, headers, token }) {
  const isJson = body !== undefined && !(body instanceof FormData);
  const response = await fetch(`${as.workspace.url}${path.replace(':id', () => id)}?${query ?? ''}`, {
    method: method.toUpperCase(),
    headers: { authorization: `Bearer ${token}`, ...(isJson && { 'content-type': 'application/json' }), ...headers },
    body: isJson && typeof body === 'object' ? JSON.stringify(body) : body,
  });
  return { status: response.status, text: await response.text() };
}

for (const route of routes) {
  const name = `${route.method.toUpperCase()} ${route.path}`;
  test(name, async () => {
    const [mayCall, prepare = () => ({})] = ACCESS_TABLE[name];
    const caller = callerFor(mayCall);
    const working = { token: caller.token, ...(await prepare({ ...as, password: as.workspace.password }, caller)) };
    const problems = [];
    async function expect(isRight, { about, ...call }) {
      const { status, text } = await send(route, { ...working, ...call });
      if (!isRight(status, text)) problems.push(`${about.slice(0, 120)} got ${status} ${text.slice(0, 120)}`);
    }

    const before = await everyRowAndFile();
    const isRefusal = (status, text) => status >= 400 && status < 500 && JSON.parse(text).error;
    for (const call of badCalls(route, inputsOf(route), working)) await expect(isRefusal, call);
    assert.deepEqual(problems, []);
    assert.deepEqual(await everyRowAndFile(), before);

    await expect((status) => status < 300, { about: 'the working call' });
    for (const call of oddCalls(inputsOf(route), working)) await expect((status) => status < 500, call);
    assert.deepEqual(problems, []);
  });
}
