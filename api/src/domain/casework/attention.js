import { attentionReasons, attentionThresholds, compareAttention, localDate, OPEN_STAGES } from '#rules';
import { clock } from '../../clock.js';
import { rows, sql } from '../../db/query.js';
import { planFor } from '../leads/list.js';
import { visibleLeads } from '../visibility.js';
import { APPLICATION_COLUMNS, APPLICATION_REQUIREMENTS, APPLICATIONS_FROM } from './views.js';

const PASSPORT_EXPIRY = sql`(select max(expires_on) from documents where lead_id = l.id and kind = 'passport' and status <> 'rejected')`;

/** The at-risk applications of a counsellor's own students. SQL narrows the candidates, and the shared rule gives the reasons. */
export async function needingAttention(user, tz) {
  const now = clock.now();
  const today = localDate(now, tz);
  const limit = attentionThresholds(now, today);
  const candidates = await rows(
    sql`select ${APPLICATION_COLUMNS}, a.lead_id, ${APPLICATION_REQUIREMENTS}, ${PASSPORT_EXPIRY} as passport_expiry ${APPLICATIONS_FROM}
    where ${visibleLeads(user)} and l.owner_id = ${user.id} and l.status <> 'lost' and a.stage = any(${OPEN_STAGES})
      and (a.stage_changed_at <= ${limit.stageChange} or ${PASSPORT_EXPIRY} <= ${limit.passportExpiry}
        or exists (select from requirements where application_id = a.id and not met and due_on <= ${limit.requirementDue}))
    order by a.id`,
    planFor(user)
  );
  return candidates
    .map(({ requirements, passport_expiry, ...application }) => ({
      ...application,
      reasons: attentionReasons({ ...application, requirements }, passport_expiry, now, today),
    }))
    .sort(compareAttention);
}
