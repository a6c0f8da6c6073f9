import { attentionReasons, attentionThresholds, compareAttention, localDate, OPEN_STAGES } from '#rules';
import { clock } from '../../clock.js';
import { raw, rows, sql } from '../../db/query.js';
import { planFor } from '../leads/list.js';
import { visibleLeads } from '../visibility.js';
import { APPLICATION_COLUMNS, APPLICATION_REQUIREMENTS, APPLICATIONS_FROM } from './views.js';

/**
 * The `most` at-risk applications of a counsellor's own students, and how many there are.
 * SQL picks and counts them, so that a large caseload costs little more. The shared rule gives the reasons.
 */
export async function needingAttention(user, tz, most) {
  const now = clock.now();
  const today = localDate(now, tz);
  const limit = attentionThresholds(now, today);
  const found = await rows(
    sql`with open as materialized (
      select a.id, a.stage_changed_at,
        (select min(due_on) from requirements where application_id = a.id and not met and due_on <= ${limit.requirementDue}) as deadline,
        (select max(expires_on) from documents where lead_id = l.id and kind = 'passport' and status <> 'rejected'
          having max(expires_on) <= ${limit.passportExpiry}) as passport_expiry
      ${APPLICATIONS_FROM} where ${visibleLeads(user)} and l.owner_id = ${user.id} and l.status <> 'lost' and a.stage = any(${OPEN_STAGES})
    ), pressing as (
      select id, passport_expiry, count(*) over ()::integer as total from open
      where deadline is not null or passport_expiry is not null or stage_changed_at <= ${limit.stageChange}
      order by deadline, passport_expiry, stage_changed_at, id limit ${raw(String(most))}
    )
    select ${APPLICATION_COLUMNS}, a.lead_id, ${APPLICATION_REQUIREMENTS}, passport_expiry, total
    ${APPLICATIONS_FROM} join pressing on pressing.id = a.id order by a.id`,
    planFor(user)
  );
  const applications = found.map(({ requirements, passport_expiry, total, ...application }) => ({
    ...application,
    reasons: attentionReasons({ ...application, requirements }, passport_expiry, now, today, limit),
  }));
  return { applications: applications.sort(compareAttention), count: found[0]?.total ?? 0 };
}
