import { randomUUID } from 'node:crypto';
import { hashPassword } from '../../src/adapters/passwords.js';
import { startSession } from '../../src/domain/access/sessions.js';
import { User } from '../../src/models/index.js';
import { at } from './targets.js';
import * as who from './who.js';

const PASSWORD = 'a long password';

const readsSupport = who.adminWith('all_orgs', 'view_accounts');
const supportRequest = ({ colleague }) => colleague.must.post('/support-requests', { subject: 'Help', message: 'It is stuck.' });

/** A session of a new account just like the caller's, for a call that would spoil the caller for later routes. */
async function twin(caller) {
  if (!caller.id) return {};
  const { org_id, role, permissions, status } = await User.findByPk(caller.id);
  const { id } = await User.create({
    org_id,
    role,
    permissions,
    status,
    full_name: 'Invented Twin',
    email: `${randomUUID()}@permissions.test`,
    password_hash: await hashPassword(PASSWORD),
  });
  return { token: await startSession(id) };
}

export const settingsAccess = {
  'PATCH /me': [who.signedIn, () => ({ body: { push_enabled: true } })],
  'DELETE /me': [who.signedIn, (_world, caller) => twin(caller), { own: true }],
  'POST /me/password': [
    who.signedIn,
    async (_world, caller) => ({ ...(await twin(caller)), body: { current_password: PASSWORD, password: 'another long password' } }),
    { own: true },
  ],
  'POST /support-requests': [who.signedIn, () => ({ body: { subject: 'Help', message: 'It is stuck.' } })],
  'GET /support-requests': [readsSupport],
  'GET /support-requests/:id': [readsSupport, at(supportRequest)],
};
