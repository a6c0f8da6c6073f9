import { DOCUMENT_TYPES, DOCUMENT_WRONG_TYPE } from '#rules';
import { keepFile, removeFilesAfterCommit, typeOfFile } from '../../adapters/files.js';
import { page } from '../../db/paging.js';
import { firstRow, sql } from '../../db/query.js';
import { inTransaction } from '../../db/transaction.js';
import { Document } from '../../models/index.js';
import { invalid, Refusal } from '../../refusal.js';
import { auditLead } from '../audit.js';
import { createOnce } from '../createOnce.js';
import { editedFields } from '../edits.js';
import { findInFile, findLead, lockLead, removeFromFile } from '../leads/find.js';
import { refreshLeads } from '../leads/scoring.js';
import { DOCUMENT_ORDER, DOCUMENTS } from './views.js';

const view = (id) => firstRow(sql`${DOCUMENTS} where d.id = ${id}`);

const auditDocument = (user, kind, { lead, record }) => auditLead(user, kind, lead, { document_id: record.id, document_kind: record.kind });

export async function listDocuments(user, { lead_id, ...paging }) {
  const lead = await findLead(user, lead_id);
  return page({ select: DOCUMENTS, where: sql`d.lead_id = ${lead.id}`, order: DOCUMENT_ORDER }, paging);
}

export const readDocument = (user, id) => findInFile(user, Document, id).then(() => view(id));

async function acceptedType({ file_path, size_bytes }) {
  const mime = await typeOfFile(file_path);
  if (DOCUMENT_TYPES.includes(mime)) return mime;
  const message = size_bytes ? DOCUMENT_WRONG_TYPE : `This file is empty. ${DOCUMENT_WRONG_TYPE}`;
  throw new Refusal('unsupported_type', message, { fields: { file: message } });
}

/** Makes the document of a file that is already on disk. After a repeat or a refusal the file is still loose. */
export async function createDocument(user, { id, lead_id, ...fields }, stored) {
  const mime = await acceptedType(stored);
  return inTransaction(() =>
    createOnce(user, 'document', id, {
      async create(id) {
        const lead = await lockLead(user, lead_id);
        await Document.create({ ...fields, ...stored, id, mime, lead_id: lead.id, uploaded_by: user.id });
        await keepFile(stored.file_path);
        await refreshLeads([lead.id]);
        return view(id);
      },
      read: (id) => readDocument(user, id),
    })
  );
}

export async function editDocument(user, id, edit) {
  const { lead, record } = await findInFile(user, Document, id, { lock: true });
  const changes = editedFields(record, edit);
  const isRejected = (changes.status ?? record.status) === 'rejected';
  if (changes.rejection_reason && !isRejected) throw invalid({ rejection_reason: 'Only a rejected document has a reason.' });
  await record.update(isRejected ? changes : { ...changes, rejection_reason: null });
  await refreshLeads([lead.id]);
  return view(id);
}

export async function deleteDocument(user, id) {
  const found = await findInFile(user, Document, id, { lock: true });
  await removeFromFile(found.record);
  await auditDocument(user, 'document_deleted', found);
  await refreshLeads([found.lead.id]);
  removeFilesAfterCommit();
}

/** The document whose bytes are about to be sent. The view is on record before the first byte leaves. */
export async function openDocument(user, id) {
  const found = await findInFile(user, Document, id);
  await auditDocument(user, 'document_viewed', found);
  return found.record;
}
