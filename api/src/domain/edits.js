import { isDeepStrictEqual } from 'node:util';
import { millis } from '#rules';
import { Refusal } from '../refusal.js';

const comparable = (value) => (Array.isArray(value) ? value.toSorted() : value === '' || value === undefined ? null : value);

const isSame = (stored, sent) =>
  stored instanceof Date && sent ? millis(stored) === millis(sent) : isDeepStrictEqual(comparable(stored), comparable(sent));

export const conflict = (conflicts) => new Refusal('conflict', 'Someone else changed this while you were editing it.', { conflicts });

/** The fields that an edit really changes. It is a conflict when someone else has changed one of them since `was`. */
export function editedFields(record, { was = {}, ...sent }) {
  const changes = Object.entries(sent).filter(([field, value]) => value !== undefined && !isSame(record[field], value));
  const stale = changes.filter(([field]) => Object.hasOwn(was, field) && !isSame(record[field], was[field]));
  if (stale.length) throw conflict(Object.fromEntries(stale.map(([field, yours]) => [field, { yours, theirs: record[field] }])));
  return Object.fromEntries(changes);
}
