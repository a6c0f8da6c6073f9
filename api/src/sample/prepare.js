import { randomBytes } from 'node:crypto';
import { hashPassword } from '../adapters/passwords.js';
import { firstRow, rows, sql } from '../db/query.js';
import { inTransaction } from '../db/transaction.js';
import { Organisation, User } from '../models/index.js';
import { SetupError } from '../setupError.js';
import { createSampleAccounts, SAMPLE_ACCOUNTS, sampleEmail } from './accounts.js';
import { createSampleCaseload } from './caseload.js';

const isSampleDatabase = async () => Boolean(await firstRow(sql`select true from workspace_facts where name = 'sample'`));

/** The sample's accounts are public knowledge, so its database must never grow into a real one. */
export async function refuseSampleDatabase() {
  if (await isSampleDatabase())
    throw new SetupError('This database holds the sample, which is served only with --sample. For real work use another DATA_DIR or DATABASE_URL.');
}

/** Fills an empty database and marks it as a sample. Gives the password that the sample accounts now have. */
export async function prepareSample(password) {
  password ||= randomBytes(9).toString('base64url');
  const password_hash = await hashPassword(password);
  await inTransaction(async () => {
    await rows(sql`select pg_advisory_xact_lock(hashtext('sample'))`);
    if (!(await isSampleDatabase())) {
      if (await Organisation.count())
        throw new SetupError('This database holds real data, so --sample will not touch it. Use another DATA_DIR or DATABASE_URL.');
      await createSampleCaseload(await createSampleAccounts());
      await rows(sql`insert into workspace_facts (name, value) values ('sample', 'true')`);
    }
    await User.update({ password_hash }, { where: { email: Object.keys(SAMPLE_ACCOUNTS).map(sampleEmail) } });
  });
  return password;
}

export function describeSample(password) {
  const active = Object.entries(SAMPLE_ACCOUNTS).filter(([, account]) => !account.status);
  const lines = active.map(([name, { role }]) => `  ${sampleEmail(name).padEnd(26)}${role} portal`);
  return ['Sample sign-ins (all the people are invented):', ...lines, `Password: ${password}`].join('\n');
}
