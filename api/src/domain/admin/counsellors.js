import { ordering, page } from '../../db/paging.js';
import { allOf, raw, sql } from '../../db/query.js';
import { TAKES_LEADS } from '../leads/owners.js';
import { organisationScope, within } from '../visibility.js';
import { holdsWords } from './textSearch.js';

export const BY_FULL_NAME = ordering('asc', ['u.full_name', 'text'], ['u.id', 'uuid']);

const SELECT = raw(`select u.id, u.full_name, u.role, u.status, u.org_id, o.name as org_name, o.default_country
  from users u join organisations o on o.id = u.org_id`);

const HAS_LEADS = raw('exists (select from leads where owner_id = u.id and deleted_at is null)');

/** Those who can be given leads and, unless only the `active` are asked for, those who still own some. */
export function listCounsellors(user, { q, org_id, active, ...paging }) {
  const where = allOf(
    within(organisationScope(user), 'u'),
    active ? TAKES_LEADS : sql`(${TAKES_LEADS} or ${HAS_LEADS})`,
    org_id && sql`u.org_id = ${org_id}`,
    holdsWords(['u.full_name', 'o.name'], q)
  );
  return page({ select: SELECT, where, order: BY_FULL_NAME }, paging);
}
