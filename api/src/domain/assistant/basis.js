import { createHash } from 'node:crypto';
import { LEAD_FIELDS } from '#rules';

/**
 * A digest of a file's content. The revision will not do: it also rises when a score lapses and when the snapshot is saved.
 * Open tasks are left out, because making tasks of its next actions is what a snapshot is for.
 */
export function basisOf(file) {
  const content = [
    [...LEAD_FIELDS, 'status', 'last_activity_at'].map((field) => file[field]),
    file.applications.map(({ id, programme, intake, stage, requirements }) => [id, programme, intake, stage, requirements]),
    file.documents.map(({ id, kind, status, expires_on }) => [id, kind, status, expires_on]),
    [file.counts.notes, file.notes[0]?.edited_at],
    [file.counts.conversation, ...['at', 'channel', 'direction', 'body'].map((field) => file.conversation[0]?.[field])],
  ];
  return createHash('sha256').update(JSON.stringify(content)).digest('base64url');
}

/** The file's stored snapshot as the API answers with it, or null. */
export function savedSnapshot(file) {
  if (!file.snapshot) return null;
  const { basis, ...snapshot } = file.snapshot;
  return { ...snapshot, file_changed: basis !== basisOf(file) };
}
