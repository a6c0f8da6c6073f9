import { z } from 'zod';
import { DOCUMENT_KINDS, DOCUMENT_STATUSES, LIMITS } from '../vocabulary.js';
import { calendarDate, choice, optional, shortText } from './fields.js';

export const DOCUMENT_TOO_LARGE = `This file is too large. Documents must be ${LIMITS.documentBytes / 1024 / 1024} MB or less.`;
export const DOCUMENT_WRONG_TYPE = 'Documents must be PDF, JPG or PNG.';

// Marks that turn the text's direction round can make one ending look like another. Joiners stay, as some scripts spell with them.
const DISGUISING = /(?!\0)[\p{Cc}\u202A-\u202E\u2066-\u2069]/gu;
const NO_NAME = 'Give the document a name.';

const documentName = () =>
  z.preprocess((name) => (typeof name === 'string' ? name.replace(DISGUISING, ' ').normalize('NFC') : name), shortText(NO_NAME));

export const documentSchema = z.object({
  kind: choice(DOCUMENT_KINDS, 'Choose what kind of document it is.'),
  name: documentName(),
  expires_on: optional(calendarDate()),
});

export const rejectionSchema = z.object({ rejection_reason: shortText('Say what is wrong with it.') });

export const documentReviewSchema = z.object({
  status: choice(DOCUMENT_STATUSES).optional(),
  rejection_reason: optional(rejectionSchema.shape.rejection_reason),
});

const ENDINGS = { 'application/pdf': ['.pdf'], 'image/jpeg': ['.jpg', '.jpeg'], 'image/png': ['.png'] };

/** The name to save a document under. It ends as its content says, whatever it was called. */
export function documentFileName({ name, mime }) {
  const flat = name.replace(/[/\\]/g, '-');
  return ENDINGS[mime].some((ending) => flat.toLowerCase().endsWith(ending)) ? flat : `${flat}${ENDINGS[mime][0]}`;
}
