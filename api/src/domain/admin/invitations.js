import { accessErrors, actingRefusal, grantRefusal, holds } from '#rules';
import { canSendMail, sendMail } from '../../adapters/mail.js';
import { firstRow, rows, sql } from '../../db/query.js';
import { afterCommit } from '../../db/transaction.js';
import { Organisation, User } from '../../models/index.js';
import { forbidden, invalid, notAllowed } from '../../refusal.js';
import { issueLink, voidLinks } from '../access/links.js';
import { readUser } from '../access/sessions.js';
import { auditAccount } from '../audit.js';
import { createOnce } from '../createOnce.js';
import { covers, organisationScope } from '../visibility.js';
import { readAccount } from './accountList.js';
import { actingAdmin, forbidIf } from './acting.js';

// An admin who is shown an invitation link could use it. So they get one only for an account that they could have made as it stands.

async function invite(admin, id) {
  const invitation_url = await issueLink(id, 'invitation', admin.id);
  const account = await readAccount(admin, id);
  const text = `You have been given an Admissions account at ${account.org_name}. Open this link within a week to choose your password:\n\n${invitation_url}`;
  if (canSendMail()) afterCommit(() => sendMail({ to: account.email, subject: 'Your Admissions account', text }));
  return { ...account, invitation_url, invitation_mailed: canSendMail() };
}

async function refuseTakenEmail(email) {
  // Holds the address, so that two accounts issued at once cannot both find it free.
  await firstRow(sql`select pg_advisory_xact_lock(hashtext(${email}))`);
  if (await User.count({ where: { email } })) throw invalid({ email: 'An account already has this email.' });
}

/** Only a hash of the link is kept, so a repeat answers without it. */
export async function issueAccount(user, { id, org_id, permissions = [], ...person }) {
  const admin = await actingAdmin(user, 'manage_accounts');
  return createOnce(admin, 'account', id, {
    async create(id) {
      const organisation = await Organisation.findByPk(org_id ?? admin.org_id);
      if (!covers(organisationScope(admin), { org_id: organisation?.id })) throw forbidden('You can issue accounts only in your own organisation.');
      if (!organisation) throw invalid({ org_id: 'Choose an organisation.' });
      const access = { role: person.role, permissions };
      const errors = accessErrors(access, organisation.type);
      if (errors) throw invalid(errors);
      forbidIf(grantRefusal(admin, access));
      await refuseTakenEmail(person.email);
      const account = await User.create({ ...person, id, permissions, org_id: organisation.id, status: 'pending' });
      await auditAccount(admin, 'account_issued', account, access);
      return invite(admin, id);
    },
    read: (id) => readAccount(admin, id),
  });
}

/** Also brings back an invitation that was withdrawn by deactivating the account. */
export async function inviteAgain(user, id) {
  const admin = await actingAdmin(user, 'manage_accounts', id);
  const account = await readAccount(admin, id);
  forbidIf(actingRefusal(admin, account) ?? grantRefusal(admin, account));
  if (account.has_password || account.status === 'deletion_requested')
    throw notAllowed('Only an account that never set a password can be invited again.');
  await User.update({ status: 'pending' }, { where: { id } });
  await auditAccount(admin, 'account_invited', account);
  return invite(admin, id);
}

const couldIssue = (admin, account) =>
  admin.status === 'active' && holds(admin, 'manage_accounts') && covers(organisationScope(admin), account) && !grantRefusal(admin, account);

/** Call it after a change to an account. It voids the links, to it or from it, that now give more than their issuer could. */
export async function voidOutgrownInvitations(accountId) {
  const links = await rows(
    sql`select user_id, issued_by from account_links where issued_by = ${accountId} or (user_id = ${accountId} and issued_by is not null)`
  );
  for (const { user_id, issued_by } of links) {
    // Both accounts may be changing at once, and each change must see the other's.
    await rows(sql`select from users where id in (${user_id}, ${issued_by}) for share`);
    if (!couldIssue(await readUser(issued_by), await readUser(user_id))) await voidLinks(user_id);
  }
}
