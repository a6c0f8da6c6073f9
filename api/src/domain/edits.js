import { isDeepStrictEqual } from 'node:util';
import { millis } from '#rules';
import { invalid, Refusal } from '../refusal.js';

const comparable = (value) => (Array.isArray(value) ? value.toSorted() : value === '' || value === undefined ? null : value);

const isSame = (stored, sent) =>
  stored instanceof Date && sent ? millis(stored) === millis(sent) : isDeepStrictEqual(comparable(stored), comparable(sent));

export const conflict = (conflicts) => new Refusal('conflict', 'Someone else changed this while you were editing it.', { conflicts });

/** What was sent for a field that no edit changes. */
export class Echo {
  constructor(value) {
    this.value = value;
  }
}

/** A client may send a whole record back. Another value for such a field is refused, lest the sender believe that it changed. */
export function refuseFalseEchoes(record, sent) {
  const moved = Object.keys(sent).filter((field) => sent[field] instanceof Echo && !isSame(record[field], sent[field].value));
  if (moved.length) throw invalid(Object.fromEntries(moved.map((field) => [field, 'An edit cannot change this field.'])));
}

/** The fields that an edit really changes. It is a conflict when someone else has changed one of them since `was`. */
export function editedFields(record, { was, ...sent }) {
  refuseFalseEchoes(record, sent);
  const changes = Object.entries(sent).filter(([field, value]) => value !== undefined && !(value instanceof Echo) && !isSame(record[field], value));
  const stale = changes.filter(([field]) => was && Object.hasOwn(was, field) && !isSame(record[field], was[field]));
  if (stale.length) throw conflict(Object.fromEntries(stale.map(([field, yours]) => [field, { yours, theirs: record[field] }])));
  return Object.fromEntries(changes);
}
