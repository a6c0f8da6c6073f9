import { randomUUID } from 'node:crypto';
import { User } from '../../src/models/index.js';

export const inventedEmail = () => `${randomUUID()}@invented.test`;

export const tokenOf = (link) => new URL(link).searchParams.get('token');

/** A signed-in client for a new active account, by default a counsellor of the sample's agency A. It has a password that nobody knows. */
export async function addStaff(as, fields) {
  const account = { org_id: as.counsellor.user.org_id, role: 'counsellor', status: 'active', full_name: 'Invented Colleague', ...fields };
  const { email } = await User.create({ ...account, email: inventedEmail(), password_hash: 'unknown' });
  return as.workspace.signIn(email);
}

export const addAdmin = (as, permissions, fields) => addStaff(as, { role: 'admin', permissions, ...fields });

/** The body that issues a counsellor's account in agency A. */
export const invitee = (as, fields) => ({
  full_name: 'Invented Invitee',
  email: inventedEmail(),
  role: 'counsellor',
  org_id: as.counsellor.user.org_id,
  ...fields,
});

export const followLink = (as, link, password = 'a long password') =>
  as.workspace.signedOut.post('/auth/password', { token: tokenOf(link), password });
