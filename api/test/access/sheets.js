import { importSheet, previewSheet, sheetForm } from '../support/sheets.js';
import { at, withBody } from './targets.js';
import * as who from './who.js';

const FILE = `Name,Phone\nImported Person,+447700900123\n${who.MARKER},1\n`;
const holding = (permission) => (caller) => caller.name === 'counsellor' || who.adminWith('view_leads', permission)(caller);
const maker = who.named('counsellor');
const preview = ({ counsellor }) => previewSheet(counsellor, FILE);

export const sheetAccess = {
  'GET /imports': [holding('import_leads')],
  'POST /imports': [holding('import_leads'), () => ({ body: sheetForm('Name,Phone\nImported Person,+447700900123\n', { country: 'GB' }) })],
  'GET /imports/:id': [maker, at(preview)],
  'PATCH /imports/:id': [maker, withBody(preview, { source: 'Fair' })],
  'GET /imports/:id/problems': [maker, at(preview)],
  'POST /imports/:id/commit': [maker, withBody(preview, {})],
  'POST /imports/:id/undo': [maker, at(({ counsellor }) => importSheet(counsellor, FILE))],
  'GET /exports/leads': [holding('export_leads')],
};
