import { randomUUID } from 'node:crypto';
import { DAY_MS } from '#rules';
import { clock } from '../clock.js';
import { refreshLeads } from '../domain/leads/scoring.js';
import { Application, ConversationEntry, Lead, LeadEvent, Note, Requirement, StageEvent, Task } from '../models/index.js';
import { addSampleDocuments } from './documents.js';
import { PLACES, STUDENTS } from './students.js';

const DAYS_BETWEEN_STAGES = 9;
const FIVE_MINUTES_MS = 5 * 60 * 1000;

const inDays = (days) => new Date(Math.floor((+clock.now() + days * DAY_MS) / FIVE_MINUTES_MS) * FIVE_MINUTES_MS);

function addApplication(add, lead, institutions, { at: [institution, programme, stages, movedOn], requirements = [] }) {
  const times = stages.map((_, index) => inDays(movedOn - (stages.length - 1 - index) * DAYS_BETWEEN_STAGES));
  const { id: application_id } = add(Application, {
    lead_id: lead.id,
    institution_id: institutions[institution].id,
    programme,
    intake: lead.intake,
    stage: stages.at(-1),
    stage_changed_at: times.at(-1),
    updated_at: times.at(-1),
    created_at: times[0],
  });
  stages.forEach((to_stage, index) =>
    add(StageEvent, { application_id, from_stage: stages[index - 1], to_stage, by_user: lead.owner_id, at: times[index] })
  );
  for (const [title, day, met] of requirements) add(Requirement, { application_id, title, due_on: inDays(day), met: Boolean(met) });
}

function addStudent(add, { users, institutions }, { owner = 'counsellor', about, talks = [], notes = [], tasks = [], applications = [] }, index) {
  const [name, city, country_interest, level, source, status, enquiredOn] = about;
  const [first_name, last_name] = name.split(' ');
  const [state, region] = PLACES[city];
  const { id: owner_id, org_id } = users[owner];
  const lead = add(Lead, {
    ...{ org_id, owner_id, first_name, last_name, city, state, region, country_interest, level, source, status },
    email: `${first_name}.${last_name}@example.com`.toLowerCase(),
    phone: `+9170000${10001 + index}`,
    intake: `September ${inDays(enquiredOn + 180).getUTCFullYear()}`,
    created_at: inDays(enquiredOn),
  });
  const lead_id = lead.id;
  add(LeadEvent, { lead_id, kind: 'created', by_user: owner_id, at: lead.created_at });
  for (const [day, channel, direction, body] of talks)
    add(ConversationEntry, { lead_id, author_id: owner_id, channel, direction, body, at: inDays(day) });
  for (const [day, body] of notes) add(Note, { lead_id, author_id: owner_id, body, created_at: inDays(day) });
  for (const [day, title, done] of tasks) {
    add(Task, { lead_id, assignee_id: owner_id, title, due_at: inDays(day), ...(done && { done: true, done_at: inDays(day), done_by: owner_id }) });
  }
  for (const application of applications) addApplication(add, lead, institutions, application);
}

export async function createSampleCaseload(accounts) {
  const recordsByModel = new Map();
  function add(model, fields) {
    const record = { id: randomUUID(), ...fields };
    recordsByModel.set(model, [...(recordsByModel.get(model) ?? []), record]);
    return record;
  }
  STUDENTS.forEach((student, index) => addStudent(add, accounts, student, index));
  for (const [model, records] of recordsByModel) await model.bulkCreate(records);
  await addSampleDocuments(recordsByModel.get(Lead));
  await refreshLeads(recordsByModel.get(Lead).map(({ id }) => id));
}
