import { buffer } from 'node:stream/consumers';
import { z } from 'zod';
import {
  choice,
  EXPORT_FORMATS,
  IMPORT_TOO_LARGE,
  importChoicesSchema,
  leadFiltersSchema,
  LIMITS,
  localDate,
  optional,
  recordId,
  shortText,
} from '#rules';
import { clock } from '../clock.js';
import { pageFields } from '../db/paging.js';
import { commitImport, readImport, undoImport } from '../domain/sheets/commit.js';
import { prepareExport } from '../domain/sheets/exports.js';
import { changeChoices, listImports, readProblems, startImport } from '../domain/sheets/imports.js';
import { createFields } from '../middleware/input.js';
import { receiveUpload } from '../middleware/upload.js';
import { parseOrRefuse } from '../refusal.js';
import { streamToClient } from './mount.js';

const uploadFields = importChoicesSchema
  .pick({ country: true, source: true })
  .extend({ ...createFields, name: shortText(), owner_id: optional(recordId()) });

async function uploadSpreadsheet({ user, request }) {
  const { file, fileName } = await receiveUpload(request, {
    maxBytes: LIMITS.importBytes,
    tooLarge: IMPORT_TOO_LARGE,
    take: async (stream, { name }) => ({ file: await buffer(stream), fileName: name }),
  });
  const { owner_id, ...fields } = parseOrRefuse(uploadFields, { ...request.body, name: request.body.name || fileName });
  return startImport(user, { ...fields, ...(owner_id && { owner_ids: [owner_id] }) }, file);
}

export const sheetRoutes = [
  {
    method: 'get',
    path: '/imports',
    summary: "The account's imports, newest first",
    access: 'import_leads',
    query: z.object(pageFields),
    handle: ({ user, query }) => listImports(user, query),
  },
  {
    method: 'post',
    path: '/imports',
    summary: 'Upload a CSV, TSV or XLSX file and get its preview. No lead is stored yet.',
    access: 'import_leads',
    multipart: uploadFields.partial({ name: true }),
    transaction: false,
    handle: uploadSpreadsheet,
  },
  {
    method: 'get',
    path: '/imports/:id',
    summary: "An import's status, with its progress while it is being committed, and the leads that its undo kept",
    access: 'import_leads',
    handle: async ({ user, id }) => ({ data: await readImport(user, id) }),
  },
  {
    method: 'patch',
    path: '/imports/:id',
    summary: 'Change the choices of a preview, and get it anew',
    access: 'import_leads',
    body: importChoicesSchema,
    transaction: false,
    handle: async ({ user, id, body }) => ({ data: await changeChoices(user, id, body) }),
  },
  {
    method: 'get',
    path: '/imports/:id/problems',
    summary: 'The rows that cannot be imported, as CSV, each with its row number and cause',
    access: 'import_leads',
    sendsFile: true,
    async handle({ user, id, response }) {
      const problems = await readProblems(user, id);
      response.attachment('rows-to-mend.csv').send(problems);
    },
  },
  {
    method: 'post',
    path: '/imports/:id/commit',
    summary: 'Store the leads of a preview, all or none. An empty body accepts the preview.',
    access: 'import_leads',
    body: importChoicesSchema,
    transaction: false,
    handle: async ({ user, id, body }) => ({ data: await commitImport(user, id, body) }),
  },
  {
    method: 'post',
    path: '/imports/:id/undo',
    summary: 'Remove the imported leads that nobody has worked on, and list those kept',
    access: 'import_leads',
    handle: async ({ user, id }) => ({ data: await undoImport(user, id) }),
  },
  {
    method: 'get',
    path: '/exports/leads',
    summary: 'The filtered leads as a spreadsheet, newest first',
    access: 'export_leads',
    query: leadFiltersSchema.extend({ format: choice(EXPORT_FORMATS).default('csv') }),
    sendsFile: true,
    async handle({ user, query, response }) {
      const writeTo = await prepareExport(user, query);
      await streamToClient(writeTo(response.attachment(`leads-${localDate(clock.now(), 'UTC')}.${query.format}`)));
    },
  },
];
