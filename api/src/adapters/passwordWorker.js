import bcrypt from 'bcryptjs';

const COST = 11;

export const hash = ({ password, cost = COST }) => bcrypt.hashSync(password, cost);

/** Without a stored hash it does the same work and says no, so that timing does not show which accounts exist. */
export function verify({ password, storedHash, cost }) {
  if (storedHash) return bcrypt.compareSync(password, storedHash) && !bcrypt.truncates(password);
  hash({ password, cost });
  return false;
}
