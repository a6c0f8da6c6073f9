import { GIVES_STUDENTS, holds } from '#rules';
import { ordering, page } from '../../db/paging.js';
import { firstRow, raw, rows, sql } from '../../db/query.js';
import { Institution, Organisation } from '../../models/index.js';
import { forbidden, invalid, notAvailable } from '../../refusal.js';
import { audit } from '../audit.js';
import { createOnce } from '../createOnce.js';
import { editedFields } from '../edits.js';
import { actingAdmin } from './acting.js';
import { holdsWords } from './textSearch.js';

const BY_NAME = ordering('asc', ['i.name', 'text'], ['i.id', 'uuid']);
const ORGANISATION_NAME = ', (select name from organisations where id = i.org_id) as org_name';

const selectFor = (user) =>
  raw(`select i.id, i.org_id, i.name, i.country, i.city${holds(user, 'manage_institutions') ? ORGANISATION_NAME : ''} from institutions i`);

export const listInstitutions = (user, { q, ...paging }) =>
  page({ select: selectFor(user), where: holdsWords(['i.name', 'i.city', 'i.country'], q), order: BY_NAME }, paging);

export async function readInstitution(user, id) {
  const institution = await firstRow(sql`${selectFor(user)} where i.id = ${id}`);
  if (!institution) throw notAvailable();
  return institution;
}

/** The organisation's users will see every application to the institution. */
async function checkLink(admin, orgId) {
  if (!orgId) return;
  if (!holds(admin, 'manage_leads')) throw forbidden(GIVES_STUDENTS);
  const isInstitution = await Organisation.count({ where: { id: orgId, type: 'institution' } });
  if (!isInstitution) throw invalid({ org_id: 'Choose an organisation of the type Institution.' });
}

// The catalogue belongs to no one organisation.
const auditInstitution = (admin, kind, id, details) => audit(admin, kind, { org_id: null, record_type: 'institution', record_id: id, details });

export async function createInstitution(user, { id, ...fields }) {
  const admin = await actingAdmin(user, 'manage_institutions');
  return createOnce(admin, 'institution', id, {
    async create(id) {
      await checkLink(admin, fields.org_id);
      await Institution.create({ ...fields, id });
      await auditInstitution(admin, 'institution_created', id, { linked_to: fields.org_id });
    },
    read: (id) => readInstitution(admin, id),
  });
}

export async function editInstitution(user, id, edit) {
  const admin = await actingAdmin(user, 'manage_institutions');
  const institution = await Institution.findByPk(id, { lock: 'NO KEY UPDATE' });
  if (!institution) throw notAvailable();
  const changes = editedFields(institution, edit);
  await checkLink(admin, changes.org_id);
  await institution.update(changes);
  // Files saved on phones hold the name, and are fetched again when their revision rises.
  if (changes.name)
    await rows(sql`update leads set revision = revision + 1 where id in (select lead_id from applications where institution_id = ${id})`);
  const fields = Object.keys(changes);
  if (fields.length) await auditInstitution(admin, 'institution_changed', id, { fields, linked_to: changes.org_id });
  return readInstitution(admin, id);
}
