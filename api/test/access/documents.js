import { textPdf } from '../../src/sample/textPdf.js';
import { addDocument, documentForm } from '../support/documents.js';
import { at, lead, ofLead, onLead, withBody } from './targets.js';
import * as who from './who.js';

const document = onLead((client, student) => addDocument(client, student, { name: who.MARKER, bytes: textPdf([[who.MARKER]]) }));

export const documentAccess = {
  'GET /documents': [who.readsFile, ofLead(document)],
  'POST /documents': [who.worksFile, async (world) => ({ body: documentForm(await lead(world)) })],
  'GET /documents/:id': [who.readsFile, at(document)],
  'PATCH /documents/:id': [who.worksFile, withBody(document, { status: 'verified' })],
  'DELETE /documents/:id': [who.worksFile, at(document)],
  'GET /documents/:id/file': [who.readsFile, at(document)],
};
