import { isEndedStage, nextStages, stageInWords, wasNeverSubmitted } from '#rules';
import { clock } from '../../clock.js';
import { ordering, page } from '../../db/paging.js';
import { firstRow, sql } from '../../db/query.js';
import { Application, Institution, StageEvent } from '../../models/index.js';
import { invalid, notAllowed, notAvailable } from '../../refusal.js';
import { audit, auditLead } from '../audit.js';
import { createOnce } from '../createOnce.js';
import { conflict, editedFields } from '../edits.js';
import { lockLead, removeFromFile } from '../leads/find.js';
import { refreshLeads } from '../leads/scoring.js';
import { readApplication } from './applicationList.js';
import { findCase, lockCase, notifyCase, refreshCase } from './cases.js';
import { STAGE_EVENTS } from './views.js';

export function createApplication(user, { id, lead_id, stage, ...fields }) {
  return createOnce(user, 'application', id, {
    async create(id) {
      const lead = await lockLead(user, lead_id);
      const institution = await Institution.findByPk(fields.institution_id);
      if (!institution) throw invalid({ institution_id: 'Choose an institution from the list.' });
      const application = await Application.create({ ...fields, id, lead_id: lead.id, stage: stage ?? 'draft' });
      await StageEvent.create({ application_id: id, to_stage: application.stage, by_user: user.id, at: application.stage_changed_at });
      await refreshLeads([lead.id]);
      await notifyCase(user, { application, lead, institution }, 'new_case', (name) => `New case: ${name} at ${institution.name}`);
    },
    read: (id) => readApplication(user, id),
  });
}

export async function editApplication(user, id, edit) {
  const found = await lockCase(user, id);
  await found.application.update({ ...editedFields(found.application, edit), updated_at: clock.now() });
  await refreshCase(found);
  return readApplication(user, id);
}

export async function deleteApplication(user, id) {
  const found = await lockCase(user, id);
  const { application, lead } = found;
  if (!wasNeverSubmitted(await StageEvent.findAll({ where: { application_id: id } }))) {
    throw notAllowed('Only a draft that was never submitted can be deleted. Withdraw this application instead.');
  }
  if (lead.status === 'converted' && (await Application.count({ where: { lead_id: lead.id } })) === 1) {
    throw notAllowed('A converted student must keep at least one application.');
  }
  await removeFromFile(application, { institution_id: application.institution_id });
  await auditLead(user, 'application_deleted', lead, { application_id: id });
  await refreshCase(found);
}

async function changeStage(user, applicationId, { id, from_stage, to_stage, note }) {
  const found = await lockCase(user, applicationId);
  const { application, lead, institution } = found;
  const { stage } = application;
  if (from_stage && from_stage !== stage) throw conflict({ stage: { yours: to_stage, theirs: stage } });
  if (to_stage === stage) throw notAllowed('The application is already at this stage.');
  if (!nextStages(stage, user).includes(to_stage)) throw notAllowed('This case has ended. Only an administrator can reopen it.');

  const at = clock.now();
  await application.update({ stage: to_stage, stage_changed_at: at, updated_at: at });
  await StageEvent.create({ id, application_id: application.id, from_stage: stage, to_stage, note, by_user: user.id, at });
  if (isEndedStage(stage)) await audit(user, 'case_reopened', { org_id: lead.org_id, record_type: 'application', record_id: application.id });
  await refreshLeads([lead.id]);
  await notifyCase(user, found, 'stage_change', (name) => `${name} at ${institution.name}: ${stageInWords(to_stage)}`);
}

export function addStageEvent(user, applicationId, change) {
  return createOnce(user, 'stage_event', change.id, {
    create: (id) => changeStage(user, applicationId, { ...change, id }),
    async read(id) {
      await findCase(user, applicationId);
      const event = await firstRow(sql`${STAGE_EVENTS} where e.id = ${id} and e.application_id = ${applicationId}`);
      if (!event) throw notAvailable();
      return event;
    },
  });
}

const TIMELINE_ORDER = ordering('asc', ['e.seq', 'integer']);

export async function listStageEvents(user, applicationId, paging) {
  await findCase(user, applicationId);
  return page({ select: STAGE_EVENTS, where: sql`e.application_id = ${applicationId}`, order: TIMELINE_ORDER }, paging);
}
