import assert from 'node:assert/strict';
import { after, before, test } from 'node:test';
import { routes } from '../src/controllers/index.js';
import { User } from '../src/models/index.js';
import { SAMPLE_ACCOUNTS } from '../src/sample/accounts.js';
import { ACCESS_TABLE } from './access/index.js';
import { application, task } from './access/targets.js';
import { MARKER, readsCase } from './access/who.js';
import { apiClient } from './support/client.js';
import { startWorkspace } from './support/workspace.js';

const ADMIN_PERMISSIONS = SAMPLE_ACCOUNTS.admin.permissions.filter((permission) => permission !== 'all_orgs');

let workspace, world;
const callers = [{ name: 'signed out', refusedWith: [401] }];

async function addAdmin(org, orgId, permissions) {
  const email = `admin${callers.length}@permissions.test`;
  await User.create({ org_id: orgId, role: 'admin', status: 'active', full_name: 'Invented Admin', email, permissions });
  const { id, token } = await workspace.signIn(email);
  callers.push({ name: `admin of ${org} with [${permissions}]`, role: 'admin', org, permissions, id, token });
}

before(async () => {
  workspace = await startWorkspace();
  world = { ...(await workspace.signInAll(...Object.keys(SAMPLE_ACCOUNTS))), workspace, password: workspace.password };
  for (const [name, { role, org, permissions = [], status }] of Object.entries(SAMPLE_ACCOUNTS)) {
    const { id, token } = world[name];
    callers.push(status ? { name, id, token, refusedWith: [403] } : { name, role, org, permissions, id, token });
  }
  for (const permission of ADMIN_PERMISSIONS) {
    for (const held of [[permission], ADMIN_PERMISSIONS.filter((other) => other !== permission)]) {
      await addAdmin('agencyA', world.manager.user.org_id, held);
      await addAdmin('operator', world.admin.user.org_id, ['all_orgs', ...held]);
    }
  }
  await addAdmin('operator', world.admin.user.org_id, []);
  await addAdmin('operator', world.admin.user.org_id, ['all_orgs']);
  await addAdmin('operator', world.admin.user.org_id, ADMIN_PERMISSIONS);
  await addAdmin('agencyB', world.newcomer.user.org_id, ADMIN_PERMISSIONS);
  await application(world);
  await task(world);
});
after(() => workspace.stop());

test('the table has every route, and no other', () => {
  const served = routes.map(({ method, path }) => `${method.toUpperCase()} ${path}`);
  assert.deepEqual(Object.keys(ACCESS_TABLE).sort(), served.sort());
});

for (const [route, [mayCall, prepare = () => ({}), { own, once } = {}]] of Object.entries(ACCESS_TABLE)) {
  test(route, async () => {
    const [method, path] = route.split(' ');
    let call;
    for (const caller of once ? callers.slice(0, 1) : callers) {
      if (own || !call) call = await prepare(world, caller);
      const client = apiClient(workspace.url, call.token ?? caller.token);
      const answer = await client[method.toLowerCase()](`${path.replace(':id', call.id)}?${call.query ?? ''}`, call.body);
      const received = Buffer.isBuffer(answer.data) ? answer.data.toString() : JSON.stringify(answer);
      const report = `${caller.name} got ${answer.status}: ${received.slice(0, 300)}`;

      if (mayCall(caller)) assert.ok(answer.ok, report);
      else assert.ok((caller.refusedWith ?? [403, 404]).includes(answer.status) || (answer.fields?.owner_id && !caller.refusedWith), report);
      if (!readsCase(caller)) assert.ok(!received.includes(MARKER), report);
      if (answer.ok && method !== 'GET') call = undefined;
    }
  });
}
