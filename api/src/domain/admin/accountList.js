import { holds } from '#rules';
import { clock } from '../../clock.js';
import { page } from '../../db/paging.js';
import { allOf, firstRow, iso, raw, sql } from '../../db/query.js';
import { notAvailable } from '../../refusal.js';
import { organisationScope, within } from '../visibility.js';
import { BY_FULL_NAME } from './counsellors.js';
import { holdsWords } from './textSearch.js';

const COLUMNS = raw(`u.id, u.org_id, o.name as org_name, o.type as org_type, u.role, u.permissions, u.status, u.full_name, u.email,
  u.password_hash is not null as has_password, ${iso('u.created_at')}`);
const FROM = raw('from users u join organisations o on o.id = u.org_id');

const inReach = (admin) => within(organisationScope(admin), 'u');

export function listAccounts(admin, { q, role, status, org_id, ...paging }) {
  const where = allOf(
    inReach(admin),
    role && sql`u.role = ${role}`,
    status && sql`u.status = ${status}`,
    org_id && sql`u.org_id = ${org_id}`,
    holdsWords(['u.full_name', 'u.email'], q)
  );
  return page({ select: sql`select ${COLUMNS} ${FROM}`, where, order: BY_FULL_NAME }, paging);
}

const CASELOAD = raw(`json_build_object(
  'leads', (select count(*) from leads where owner_id = u.id and deleted_at is null),
  'open_tasks', (select count(*) from tasks t left join leads l on l.id = t.lead_id where t.assignee_id = u.id and not t.done and l.deleted_at is null))`);

/** The size of a caseload is told only to those who may see its leads. */
export async function readAccount(admin, id) {
  const account = await firstRow(sql`select ${COLUMNS}, ${holds(admin, 'view_leads') ? CASELOAD : raw('null')} as caseload,
      (select ${raw(iso('expires_at'))} from account_links where user_id = u.id and purpose = 'invitation' and expires_at > ${clock.now()})
        as invitation_expires_at
    ${FROM} where u.id = ${id} and ${inReach(admin)}`);
  if (!account) throw notAvailable();
  return account;
}
