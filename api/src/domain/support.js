import { can } from '#rules';
import { attemptLimit } from '../adapters/rateLimits.js';
import { clock } from '../clock.js';
import { ordering, page } from '../db/paging.js';
import { allOf, firstRow, iso, raw, rows, sql } from '../db/query.js';
import { inTransaction } from '../db/transaction.js';
import { notAvailable } from '../refusal.js';
import { readUsers } from './access/sessions.js';
import { createOnce } from './createOnce.js';
import { notify } from './notifications.js';

const requestsFromAccount = attemptLimit({ name: 'support', attempts: 10, minutes: 60 });

const NEWEST_FIRST = ordering('desc', ['r.created_at', 'timestamptz'], ['r.id', 'uuid']);
const SELECT = raw(`select r.id, r.subject, r.message, ${iso('r.created_at')}, r.user_id, u.full_name, u.email, u.role, o.name as org_name
  from support_requests r join users u on u.id = r.user_id join organisations o on o.id = u.org_id`);

export const listSupportRequests = (paging) => page({ select: SELECT, where: allOf(), order: NEWEST_FIRST }, paging);

export async function readSupportRequest(id) {
  const request = await firstRow(sql`${SELECT} where r.id = ${id}`);
  if (!request) throw notAvailable();
  return request;
}

export async function sendSupportRequest(user, { id, subject, message }) {
  await requestsFromAccount.count(user.id);
  async function create(id) {
    await rows(sql`insert into support_requests (id, user_id, subject, message, created_at)
      values (${id}, ${user.id}, ${subject}, ${message}, ${clock.now()})`);
    const admins = await readUsers(sql`u.role = 'admin' and o.type = 'operator'`);
    const readerIds = admins.filter((admin) => can(admin, 'read_support')).map((admin) => admin.id);
    await notify(user, readerIds, {
      kind: 'support_request',
      title: `Support request from ${user.org_name}`,
      record_type: 'support_request',
      record_id: id,
    });
  }
  return inTransaction(() => createOnce(user, 'support_request', id, { create, read: readSupportRequest }));
}
