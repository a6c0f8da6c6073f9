import { DAY_MS, fullName } from '#rules';
import { keepFile, storeFile } from '../adapters/files.js';
import { clock } from '../clock.js';
import { Document } from '../models/index.js';
import { textPdf } from './textPdf.js';

const INVENTED = 'An invented sample. This is not a real document.';

const PAGES = {
  passport: (name) => [['Passport', name, 'Number X0000000', INVENTED]],
  transcript: (name) => [
    ['Academic transcript', name, 'Years 1 and 2', 'Linear algebra: A', 'Programming: A', 'Statistics: B', INVENTED],
    ['Academic transcript, page 2', name, 'Year 3', 'Databases: A', 'Machine learning: B', 'Final project: A', INVENTED],
  ],
  sop: (name) => [['Statement of purpose', name, 'First draft', INVENTED]],
};

/** By first name. `uploaded` and `expires` are days from now. */
const DOCUMENTS = {
  Ananya: [
    { kind: 'passport', name: 'Passport.pdf', status: 'verified', uploaded: -44, expires: 2400 },
    { kind: 'transcript', name: 'BSc transcript.pdf', status: 'uploaded', uploaded: -30 },
    { kind: 'sop', name: 'Statement, first draft.pdf', status: 'rejected', rejection_reason: 'It names another university.', uploaded: -22 },
  ],
  Siddharth: [{ kind: 'passport', name: 'Passport.pdf', status: 'verified', uploaded: -110, expires: 130 }],
};

const inDays = (days) => new Date(+clock.now() + days * DAY_MS);

export async function addSampleDocuments(leads) {
  for (const lead of leads) {
    for (const { uploaded, expires, ...fields } of DOCUMENTS[lead.first_name] ?? []) {
      const stored = await storeFile([textPdf(PAGES[fields.kind](fullName(lead)))]);
      await Document.create({
        ...fields,
        ...stored,
        lead_id: lead.id,
        mime: 'application/pdf',
        expires_on: expires && inDays(expires),
        uploaded_by: lead.owner_id,
        created_at: inDays(uploaded),
      });
      await keepFile(stored.file_path);
    }
  }
}
