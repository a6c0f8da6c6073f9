import { Op } from 'sequelize';
import { DAY_MS } from '#rules';
import { canSendMail, sendMail } from '../../adapters/mail.js';
import { hashPassword } from '../../adapters/passwords.js';
import { attemptLimit } from '../../adapters/rateLimits.js';
import { clock } from '../../clock.js';
import { inTransaction } from '../../db/transaction.js';
import { AccountLink, User } from '../../models/index.js';
import { invalid } from '../../refusal.js';
import { settings } from '../../settings.js';
import { auditAccount } from '../audit.js';
import { endSessions } from './sessions.js';
import { hashToken, newToken } from './tokens.js';

/** How long each kind of link lasts, and the only status in which it works. */
const PURPOSES = { reset: { lastsMs: DAY_MS / 24, status: 'active' }, invitation: { lastsMs: 7 * DAY_MS, status: 'pending' } };

const resetsForEmail = attemptLimit({ name: 'reset', attempts: 5, minutes: 60 });
const resetsFromAddress = attemptLimit({ name: 'reset-address', attempts: 50, minutes: 60 });

export const voidLinks = (userId) => AccountLink.destroy({ where: { user_id: userId } });

export const dropExpiredLinks = () => AccountLink.destroy({ where: { expires_at: { [Op.lte]: clock.now() } } });

/** A one-time link for setting a password. It replaces the account's earlier links. */
export async function issueLink(userId, purpose, issued_by) {
  const { token, token_hash } = newToken();
  await voidLinks(userId);
  await AccountLink.create({ token_hash, user_id: userId, purpose, issued_by, expires_at: new Date(+clock.now() + PURPOSES[purpose].lastsMs) });
  return `${settings.publicUrl}/app/set-password?token=${token}`;
}

/** Answers the same whether or not the email has an account. */
export async function requestReset(email, address) {
  await resetsFromAddress.count(address);
  await resetsForEmail.count(`${address} ${email}`);
  if (!canSendMail()) return { mail: false };
  const link = await inTransaction(async () => {
    const account = await User.findOne({ where: { email, status: 'active' }, lock: 'SHARE' });
    return account && issueLink(account.id, 'reset');
  });
  if (link) {
    const text = `Open this link within an hour to choose a new password:\n\n${link}\n\nIf you did not ask for it, ignore this message.`;
    sendMail({ to: email, subject: 'Reset your Admissions password', text });
  }
  return { mail: true };
}

const deadLink = () => invalid({ token: 'This link has expired or was already used. Ask for a new one.' });

export async function setPasswordByLink({ token, password }) {
  const where = { token_hash: hashToken(token), expires_at: { [Op.gt]: clock.now() } };
  const link = await AccountLink.findOne({ where });
  if (!link) throw deadLink();
  const password_hash = await hashPassword(password);

  return inTransaction(async () => {
    const account = await User.findByPk(link.user_id, { lock: true });
    if (!(await AccountLink.count({ where })) || account.status !== PURPOSES[link.purpose].status) throw deadLink();
    await account.update({ password_hash, status: 'active' });
    await voidLinks(account.id);
    await endSessions(account.id);
    await auditAccount(account, 'password_set', account, { by: link.purpose });
    return { email: account.email, role: account.role };
  });
}
