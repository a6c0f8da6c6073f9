import { DOCUMENT_TOO_LARGE, LIMITS } from '@admissions/rules';
import { newId } from './ids';
import { checkConnection } from './network';
import { createObservable } from './observable';
import { onSignOut } from './session';
import { upload } from './writes';

// Uploads live outside the screens, so that one goes on while she moves to the next student.

/** A sent upload keeps its row until the student's file has had time to show the document. */
const HANDOVER_MS = 15_000;

/** Each is { id, fields, file, progress, isSent, error, canRetry }. */
export const documentUploads = createObservable([]);

const find = (id) => documentUploads.get().find((item) => item.id === id);
const change = (id, fields) => documentUploads.set(documentUploads.get().map((item) => (item.id === id ? { ...item, ...fields } : item)));

function formFor({ id, fields, file }) {
  const form = new FormData();
  for (const [name, value] of Object.entries({ id, ...fields })) if (value) form.append(name, value);
  form.append('file', file.formValue);
  return form;
}

/** Stops an upload if it is under way, and drops its row and the app's copy of the file. */
export function dropUpload(id) {
  const item = find(id);
  if (!item) return;
  item.stop?.();
  documentUploads.set(documentUploads.get().filter((other) => other !== item));
  // A copy that cannot be removed now goes at sign-out.
  item.file.discard().catch(() => {});
}

/** Resolves with `{ document }`, `{ error }`, or neither once cancelled. Every try has the same id, so a lost reply makes no second document. */
export async function sendUpload(id) {
  const sending = new AbortController();
  change(id, { progress: 0, error: null, stop: () => sending.abort() });
  try {
    const form = formFor(find(id));
    await checkConnection();
    const document = await upload('/documents', form, { signal: sending.signal, onProgress: (progress) => change(id, { progress }) });
    const handover = setTimeout(() => dropUpload(id), HANDOVER_MS);
    change(id, { progress: 1, isSent: true, stop: () => clearTimeout(handover) });
    return { document };
  } catch (error) {
    if (!find(id)) return {};
    change(id, { error, canRetry: !(error.status >= 400 && error.status < 429) });
    return { error };
  }
}

export async function startUpload(fields, file) {
  const id = newId();
  const error = file.size > LIMITS.documentBytes ? { code: 'too_large', message: DOCUMENT_TOO_LARGE } : null;
  documentUploads.set([{ id, fields, file, progress: 0, error }, ...documentUploads.get()]);
  return error ? { error } : sendUpload(id);
}

onSignOut(() => documentUploads.get().forEach(({ id }) => dropUpload(id)));
