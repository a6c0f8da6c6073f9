import { passwordMatches } from '../../adapters/passwords.js';
import { attemptLimit } from '../../adapters/rateLimits.js';
import { inTransaction } from '../../db/transaction.js';
import { User } from '../../models/index.js';
import { notActive, Refusal } from '../../refusal.js';
import { audit, auditAccount } from '../audit.js';
import { readUser, startSession } from './sessions.js';

const failuresForAccount = attemptLimit({ name: 'sign-in', attempts: 10, minutes: 15 });
// An office shares one address, so this one is loose. It stops one password being tried on every account.
const failuresFromAddress = attemptLimit({ name: 'sign-in-address', attempts: 200, minutes: 15 });

const badCredentials = () => new Refusal('bad_credentials', 'The email or password is not right.');

function refusalFor(account, portal) {
  if (account.status !== 'active') return notActive('inactive');
  return account.role === portal ? null : new Refusal('portal_mismatch', 'This account is not enabled for this portal');
}

const auditFailure = (account, { code }) =>
  account
    ? auditAccount(null, 'sign_in_failed', account, { reason: code })
    : audit(null, 'sign_in_failed', { details: { reason: 'unknown_account' } });

export async function signIn({ email, password, portal }, address) {
  const attempt = `${address} ${email}`;
  await failuresForAccount.check(attempt);
  await failuresFromAddress.check(address);

  const checked = await User.findOne({ where: { email } });
  if (!(await passwordMatches(password, checked?.password_hash))) {
    await failuresForAccount.count(attempt);
    await failuresFromAddress.count(address);
    await auditFailure(checked, badCredentials());
    throw badCredentials();
  }
  // Guesses sent together all pass the first check, so the limit is asked again before the answer is given away.
  await failuresForAccount.check(attempt);
  await failuresForAccount.forget(attempt);

  const { refusal, ...session } = await inTransaction(async () => {
    // The password or the status may have changed while the hash was being checked.
    const account = await User.findByPk(checked.id, { lock: 'SHARE' });
    const refusal = account.password_hash === checked.password_hash ? refusalFor(account, portal) : badCredentials();
    if (refusal) {
      await auditFailure(account, refusal);
      return { refusal };
    }
    await auditAccount(account, 'sign_in', account);
    return { token: await startSession(account.id), user: await readUser(account.id) };
  });
  if (refusal) throw refusal;
  return session;
}
