import { randomBytes } from 'node:crypto';
import { addDocument, PDF } from './documents.js';
import { addApplication, addLead, addNote } from './records.js';
import { previewSheet, workbookOf } from './sheets.js';

export const randomPdf = (bytes) => Buffer.concat([PDF, randomBytes(bytes)]);

/** Adds to the sample what a backup could get wrong: awkward text, a merge, a removal, a spreadsheet's bytes and a large file. */
export async function fillWorkspace(counsellor) {
  const lead = await addLead(counsellor, { first_name: '李娜 "Zoë" \\N', last_name: "O'Neil 👩🏽‍🎓", date_of_birth: '2004-02-29' });
  const [duplicate, removed] = [await addLead(counsellor), await addLead(counsellor)];
  for (const body of ['null', 'line one\r\nline\ttwo\u2028{"a": [1]}\\', '\u0001\u007f,$1']) await addNote(counsellor, duplicate, { body });
  await addApplication(counsellor, duplicate);
  await counsellor.must.post(`/leads/${lead.id}/merge`, { duplicate_id: duplicate.id });
  await counsellor.must.delete(`/leads/${removed.id}`);
  await previewSheet(counsellor, await workbookOf({ Leads: [['Name', 'Phone'], ['Zoë', '9876500401'], ['No Contact']] }));
  const bytes = randomPdf(3e6);
  return { lead, bytes, document: await addDocument(counsellor, lead, { bytes }) };
}
