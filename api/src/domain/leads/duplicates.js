import { leadChangesSchema } from '#rules';
import { allOf, raw, rows, sql } from '../../db/query.js';
import { Lead, Organisation } from '../../models/index.js';
import { covers, leadScope } from '../visibility.js';
import { findLead } from './find.js';
import { LEAD_ROW } from './list.js';
import { chooseOwner } from './owners.js';

const MOST_MATCHES = 20;

/** A match that the account may not see shows only its owner's name. */
async function findMatches(user, { id, org_id, phone, email }) {
  const same = allOf(sql`l.org_id = ${org_id} and l.deleted_at is null and (l.phone = ${phone} or l.email = ${email})`, id && sql`l.id <> ${id}`);
  const matches = await rows(sql`select ${raw(LEAD_ROW)} from leads l where ${same} order by l.created_at, l.id limit ${MOST_MATCHES}`);
  return matches.map((match) => {
    if (!covers(leadScope(user), match)) return { visible: false, owner_name: match.owner_name };
    return {
      visible: true,
      ...match,
      matched: Object.entries({ phone, email }).flatMap(([field, value]) => (value && match[field] === value ? field : [])),
    };
  });
}

export async function duplicatesOf(user, id) {
  const lead = await findLead(user, id);
  return findMatches(user, await Lead.findByPk(lead.id));
}

/** For a form that is being filled: a phone or email that is not whole yet matches nothing. */
export async function duplicatesOfTyped(user, { lead_id, owner_id, ...typed }) {
  const lead = lead_id && (await findLead(user, lead_id));
  const { org_id } = lead || (await chooseOwner(user, owner_id));
  const { default_country } = await Organisation.findByPk(org_id);
  const whole = (field) => leadChangesSchema(default_country).safeParse({ [field]: typed[field] }).data?.[field] ?? null;
  return findMatches(user, { id: lead?.id, org_id, phone: whole('phone'), email: whole('email') });
}
