import { hashPassword, passwordMatches } from '../../adapters/passwords.js';
import { attemptLimit } from '../../adapters/rateLimits.js';
import { inTransaction } from '../../db/transaction.js';
import { User } from '../../models/index.js';
import { invalid } from '../../refusal.js';
import { auditAccount } from '../audit.js';
import { editedFields } from '../edits.js';
import { voidLinks } from './links.js';
import { endSessions, readUser } from './sessions.js';

const guessesAtPassword = attemptLimit({ name: 'change-password', attempts: 5, minutes: 15 });

const wrongPassword = () => invalid({ current_password: 'This is not your current password.' });

export async function editProfile(user, edit) {
  const account = await User.findByPk(user.id, { lock: 'NO KEY UPDATE' });
  const changes = editedFields(account, edit);
  await account.update(changes);
  if (changes.full_name) await auditAccount(user, 'account_renamed', user);
  return readUser(user.id);
}

export async function changePassword(user, { current_password, password }, sessionId) {
  // Counted before the check, so that guesses sent together cannot all slip under the limit.
  await guessesAtPassword.count(user.id);
  const { password_hash: current } = await User.findByPk(user.id);
  if (!(await passwordMatches(current_password, current))) throw wrongPassword();
  await guessesAtPassword.forget(user.id);
  const password_hash = await hashPassword(password);

  await inTransaction(async () => {
    // The password or the status may have changed while the hashes were being worked out.
    const [changed] = await User.update({ password_hash }, { where: { id: user.id, password_hash: current, status: 'active' } });
    if (!changed) throw wrongPassword();
    await voidLinks(user.id);
    await endSessions(user.id, { except: sessionId });
    await auditAccount(user, 'password_set', user, { by: 'settings' });
  });
}
