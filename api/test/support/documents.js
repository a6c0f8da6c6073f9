import { textPdf } from '../../src/sample/textPdf.js';

export const PDF = textPdf([['Page one'], ['Page two']]);
export const PNG = Buffer.from('iVBORw0KGgoAAAANSUhEUgAAAAEAAAABCAYAAAAfFcSJAAAADUlEQVR42mNk+M9QDwADhgGAWjR9awAAAABJRU5ErkJggg==', 'base64');

export const pdfOfSize = (bytes) => Buffer.concat([PDF], bytes);

export function documentForm(lead, { bytes = PDF, fileName = 'passport.pdf', type = 'application/pdf', ...fields } = {}) {
  const form = new FormData();
  for (const [field, value] of Object.entries({ lead_id: lead.id, kind: 'passport', ...fields })) form.append(field, value);
  form.append('file', new Blob([bytes], { type }), fileName);
  return form;
}

export const addDocument = (client, lead, fields) => client.must.post('/documents', documentForm(lead, fields));
