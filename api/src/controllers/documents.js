import { open } from 'node:fs/promises';
import { pipeline } from 'node:stream/promises';
import { z } from 'zod';
import { can, DOCUMENT_TOO_LARGE, documentFileName, documentReviewSchema, documentSchema, LIMITS, recordId } from '#rules';
import { discardIfLoose, placeOf, storeFile } from '../adapters/files.js';
import { pageFields } from '../db/paging.js';
import { createDocument, deleteDocument, editDocument, listDocuments, openDocument, readDocument } from '../domain/casework/documents.js';
import { findLead } from '../domain/leads/find.js';
import { logFailure } from '../log.js';
import { createFields, editFields, unchangeable } from '../middleware/input.js';
import { requireSession } from '../middleware/session.js';
import { receiveUpload } from '../middleware/upload.js';
import { forbidden, parseOrRefuse, Refusal } from '../refusal.js';
import { DONE, streamToClient } from './mount.js';

const uploadFields = documentSchema.extend({ ...createFields, lead_id: recordId('Name the student, in a field before the file.') });

async function uploadDocument({ user, request, response }) {
  let stored;
  try {
    const fileName = await receiveUpload(request, {
      maxBytes: LIMITS.documentBytes,
      tooLarge: DOCUMENT_TOO_LARGE,
      async take(stream, { fields, name, signal }) {
        await findLead(user, parseOrRefuse(uploadFields.pick({ lead_id: true }), fields).lead_id);
        stored = await storeFile(stream, { signal });
        return name;
      },
    });
    // An upload can take minutes, in which the account may have changed.
    await requireSession(request, response, () => {});
    if (!can(request.user, 'work_leads')) throw forbidden();
    const fields = parseOrRefuse(uploadFields, { ...request.body, name: request.body.name || fileName });
    return await createDocument(request.user, fields, stored);
  } finally {
    if (stored) await discardIfLoose(stored.file_path);
  }
}

async function openBytes({ file_path }) {
  try {
    return await open(placeOf(file_path));
  } catch (error) {
    if (error.code !== 'ENOENT') throw error;
    logFailure('Opening a document', error);
    throw new Refusal('not_available', "This document's file is missing on the server. Upload it again, or tell your administrator.");
  }
}

async function sendDocument({ user, id, response }) {
  const document = await openDocument(user, id);
  const bytes = await openBytes(document);
  // Whatever the file holds, a browser saves it and runs none of it.
  response.attachment(documentFileName(document));
  response.set({ 'Content-Type': document.mime, 'Content-Length': document.size_bytes, 'Content-Security-Policy': "default-src 'none'; sandbox" });
  await streamToClient(pipeline(bytes.createReadStream(), response));
}

export const documentRoutes = [
  {
    method: 'get',
    path: '/documents',
    summary: "A student's documents, newest first",
    access: 'read_leads',
    query: z.object({ lead_id: recordId('Name a lead.'), ...pageFields }),
    handle: ({ user, query }) => listDocuments(user, query),
  },
  {
    method: 'post',
    path: '/documents',
    summary: "Upload a PDF, JPG or PNG of up to 20 MB, as a multipart form with `file` last. Without a `name` it keeps the file's own.",
    access: 'work_leads',
    multipart: uploadFields.partial({ name: true }),
    transaction: false,
    handle: uploadDocument,
  },
  {
    method: 'get',
    path: '/documents/:id',
    summary: "A document's details",
    access: 'read_leads',
    handle: async ({ user, id }) => ({ data: await readDocument(user, id) }),
  },
  {
    method: 'patch',
    path: '/documents/:id',
    summary: 'Verify, reject or rename a document, or change its kind or expiry',
    access: 'work_leads',
    body: documentSchema.partial().extend({ ...documentReviewSchema.shape, ...editFields, ...unchangeable('lead_id', 'mime', 'size_bytes') }),
    handle: async ({ user, id, body }) => ({ data: await editDocument(user, id, body) }),
  },
  {
    method: 'delete',
    path: '/documents/:id',
    summary: 'Delete a document and its file',
    access: 'work_leads',
    handle: ({ user, id }) => deleteDocument(user, id).then(() => DONE),
  },
  {
    method: 'get',
    path: '/documents/:id/file',
    summary: "A document's bytes. Each view goes on the audit trail.",
    access: 'read_leads',
    sendsFile: true,
    handle: sendDocument,
  },
];
