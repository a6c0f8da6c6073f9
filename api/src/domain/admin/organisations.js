import { ordering, page } from '../../db/paging.js';
import { allOf, firstRow, iso, raw, sql } from '../../db/query.js';
import { Organisation } from '../../models/index.js';
import { notAvailable } from '../../refusal.js';
import { audit } from '../audit.js';
import { createOnce } from '../createOnce.js';
import { editedFields } from '../edits.js';
import { actingAdmin } from './acting.js';
import { holdsWords } from './textSearch.js';

const BY_NAME = ordering('asc', ['o.name', 'text'], ['o.id', 'uuid']);
const SELECT = raw(`select o.id, o.name, o.type, o.default_country, ${iso('o.created_at')} from organisations o`);

export const listOrganisations = ({ q, type, ...paging }) =>
  page({ select: SELECT, where: allOf(type && sql`o.type = ${type}`, holdsWords(['o.name'], q)), order: BY_NAME }, paging);

export async function readOrganisation(id) {
  const organisation = await firstRow(sql`${SELECT} where o.id = ${id}`);
  if (!organisation) throw notAvailable();
  return organisation;
}

const auditOrganisation = (admin, kind, id, details) => audit(admin, kind, { org_id: id, record_type: 'organisation', record_id: id, details });

export async function createOrganisation(user, { id, ...fields }) {
  const admin = await actingAdmin(user, 'manage_orgs');
  return createOnce(admin, 'organisation', id, {
    async create(id) {
      await Organisation.create({ ...fields, id });
      await auditOrganisation(admin, 'organisation_created', id);
    },
    read: readOrganisation,
  });
}

export async function editOrganisation(user, id, edit) {
  const admin = await actingAdmin(user, 'manage_orgs');
  const organisation = await Organisation.findByPk(id, { lock: 'NO KEY UPDATE' });
  if (!organisation) throw notAvailable();
  const changes = editedFields(organisation, edit);
  await organisation.update(changes);
  if (Object.keys(changes).length) await auditOrganisation(admin, 'organisation_changed', id, { fields: Object.keys(changes) });
  return readOrganisation(id);
}
