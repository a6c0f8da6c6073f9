import { operatorSchema, permissionsOpenTo, resetRequestSchema } from '#rules';
import { inTransaction } from '../../db/transaction.js';
import { Organisation, User } from '../../models/index.js';
import { notAllowed, parseOrRefuse } from '../../refusal.js';
import { issueLink } from '../access/links.js';
import { auditAccount } from '../audit.js';

// What the command line does. Whoever runs it holds the database, so no permission is asked for.

const awaitsPassword = (account) => account.status === 'pending' && !account.password_hash;

async function linkFor(account, purpose) {
  await auditAccount(null, 'link_printed', account, { purpose });
  return issueLink(account.id, purpose);
}

async function operatorOrganisation(name) {
  const existing = await Organisation.findOne({ where: { type: 'operator', ...(name && { name }) }, order: ['created_at'] });
  return existing ?? Organisation.create({ type: 'operator', name: name ?? 'Operator' });
}

/** Makes an admin of the operator with every permission, and gives their invitation link. */
export async function createOperator(typed) {
  const { email, name, organisation } = parseOrRefuse(operatorSchema, typed);
  return inTransaction(async () => {
    if (await User.count({ where: { email } })) throw notAllowed(`${email} already has an account. Use reset-link to get a new link for it.`);
    const { id: org_id } = await operatorOrganisation(organisation);
    const access = { role: 'admin', permissions: permissionsOpenTo('admin', 'operator') };
    const account = await User.create({ ...access, org_id, email, full_name: name ?? email.split('@')[0], status: 'pending' });
    await auditAccount(null, 'account_issued', account, access);
    return issueLink(account.id, 'invitation');
  });
}

/** A reset link for an active account, or a new invitation for one that never set a password. */
export async function resetLinkFor(typedEmail) {
  const { email } = parseOrRefuse(resetRequestSchema, { email: typedEmail });
  return inTransaction(async () => {
    const account = await User.findOne({ where: { email }, lock: true });
    if (!account) throw notAllowed(`No account has the email ${email}.`);
    if (account.status === 'active') return linkFor(account, 'reset');
    if (awaitsPassword(account)) return linkFor(account, 'invitation');
    throw notAllowed(`The account of ${email} is not active, so a link would not let them in.`);
  });
}
