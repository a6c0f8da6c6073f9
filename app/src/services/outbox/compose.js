import { fieldErrors, fullName, isPastReminder, LEAD_FIELDS, PAST_REMINDER, scoreLead } from '@admissions/rules';
import { newId } from '../ids';
import { RequestError } from '../RequestError';
import { KINDS } from './kinds';

const invalid = (fields) => new RequestError({ status: 400, code: 'invalid', message: Object.values(fields)[0], fields });
const authoredBy = (user) => ({ author_id: user.id, author_name: user.full_name });

function draftLead(body, { user, now }) {
  const lead = {
    ...Object.fromEntries(LEAD_FIELDS.map((field) => [field, null])),
    org_id: user.org_id,
    default_country: user.default_country,
    owner_id: user.id,
    owner_name: !body.owner_id || body.owner_id === user.id ? user.full_name : null,
    owner_active: true,
    status: 'new',
    created_at: now,
    last_activity_at: now,
    revision: 0,
    score_inputs: {},
    duplicate_count: 0,
    snapshot: null,
    applications: [],
    tasks: [],
    notes: [],
    conversation: [],
    documents: [],
    counts: { notes: 0, conversation: 0, tasks: 0 },
    next_cursors: { notes: null, conversation: null },
    ...body,
  };
  return { ...lead, engagement_score: scoreLead(lead, now).score };
}

/** Each record as the server will answer it, for screens to show meanwhile. */
const DRAFTS = {
  lead: draftLead,
  note: (body, { user, now, lead }) => ({
    application_id: null,
    ...authoredBy(user),
    created_at: now,
    edited_at: null,
    ...body,
    lead_id: body.lead_id ?? lead?.id ?? null,
  }),
  entry: (body, { user }) => ({ ...authoredBy(user), ...body }),
  task: (body, { user, student }) => ({
    lead_id: null,
    lead_name: student,
    assignee_id: user.id,
    assignee_name: user.full_name,
    remind_at: null,
    done: false,
    done_at: null,
    ...body,
  }),
};

/** Checks a form's values by the server's own rules, so that a mistake is told at once and offline too. */
export function composeCreate(kind, values, { user, lead }) {
  const now = new Date().toISOString();
  const student = lead ? fullName(lead) : null;
  const schema = KINDS[kind].schema(user);
  // The round trip turns dates into text, as the disk and the request will.
  const typed = JSON.parse(JSON.stringify(values));
  const fields = fieldErrors(schema, typed);
  if (isPastReminder(typed.remind_at, now)) fields.remind_at = PAST_REMINDER;
  if (Object.keys(fields).length) throw invalid(fields);

  const body = { ...typed, ...schema.parse(typed), id: typed.id ?? newId() };
  if (kind === 'entry') body.at ??= now;
  return { kind, body, student, record: DRAFTS[kind](body, { user, now, lead, student }) };
}

/** `task` is the task as last seen, if it is known. */
export function composeCompletion(id, done, task) {
  const done_at = done ? new Date().toISOString() : null;
  const { pending, refusal, ...before } = task ?? { id };
  return {
    kind: 'completion',
    body: { id, change_id: newId(), done, ...(done && { done_at }) },
    student: before.lead_name ?? null,
    before,
    record: { ...before, done, done_at },
  };
}
