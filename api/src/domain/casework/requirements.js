import { ordering, page } from '../../db/paging.js';
import { firstRow, sql } from '../../db/query.js';
import { Requirement } from '../../models/index.js';
import { createOnce } from '../createOnce.js';
import { editedFields } from '../edits.js';
import { refuseMissing, removeFromFile } from '../leads/find.js';
import { findCase, lockCase, refreshCase } from './cases.js';
import { REQUIREMENTS } from './views.js';

const ORDER = ordering('asc', ['r.seq', 'integer']);

async function findRequirement(user, id, options) {
  const read = async () => (await Requirement.findByPk(id)) ?? refuseMissing(user, id);
  const found = await findCase(user, (await read()).application_id, options);
  return { ...found, requirement: await read() };
}

const view = (id) => firstRow(sql`${REQUIREMENTS} where r.id = ${id}`);

export async function listRequirements(user, applicationId, paging) {
  await findCase(user, applicationId);
  return page({ select: REQUIREMENTS, where: sql`r.application_id = ${applicationId}`, order: ORDER }, paging);
}

export function createRequirement(user, applicationId, { id, ...fields }) {
  return createOnce(user, 'requirement', id, {
    async create(id) {
      const found = await lockCase(user, applicationId);
      await Requirement.create({ ...fields, id, application_id: applicationId });
      await refreshCase(found);
      return view(id);
    },
    read: (id) => findRequirement(user, id).then(() => view(id)),
  });
}

export async function editRequirement(user, id, edit) {
  const { requirement, ...found } = await findRequirement(user, id, { lock: true });
  await requirement.update(editedFields(requirement, edit));
  await refreshCase(found);
  return view(id);
}

export async function deleteRequirement(user, id) {
  const { requirement, ...found } = await findRequirement(user, id, { lock: true });
  await removeFromFile(requirement, { lead_id: found.lead.id });
  await refreshCase(found);
}
