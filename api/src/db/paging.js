import { z } from 'zod';
import { instant, LIMITS, optional, recordId } from '#rules';
import { invalid } from '../refusal.js';
import { allOf, join, raw, rows, sql } from './query.js';

const DEFAULT_ROWS = 50;
const BAD_LIMIT = `Ask for between 1 and ${LIMITS.pageRows} rows.`;

/** The query fields that every list takes. */
export const pageFields = {
  limit: z.coerce.number(BAD_LIMIT).int(BAD_LIMIT).min(1, BAD_LIMIT).max(LIMITS.pageRows, BAD_LIMIT).optional(),
  cursor: optional(z.string('Send one cursor.')),
};

const KEY_TYPES = { timestamptz: instant(), integer: z.int32(), uuid: recordId(), text: z.string().regex(/^[^\0\p{Cs}]*$/u) };

/**
 * A total order for keyset paging. Each key is [column, type, read], and the last must be unique.
 * `read` takes the key's value from an answered row; by default it is the field named like the column.
 */
export function ordering(direction, ...keys) {
  const columns = keys.map(([column]) => column);
  const values = z.tuple(keys.map(([, type]) => KEY_TYPES[type]));
  return {
    by: raw(columns.map((column) => `${column} ${direction}`).join(', ')),
    cursorOf(row) {
      const position = keys.map(([column, , read]) => (read ? read(row) : row[column.split('.').pop()]));
      return Buffer.from(JSON.stringify(position)).toString('base64url');
    },
    after(cursor) {
      const position = readCursor(cursor, values).map((value, index) => sql`${value}::${raw(keys[index][1])}`);
      return sql`(${raw(columns.join(', '))}) ${raw(direction === 'desc' ? '<' : '>')} (${join(position)})`;
    },
  };
}

function readCursor(cursor, values) {
  try {
    return values.parse(JSON.parse(Buffer.from(cursor, 'base64url')));
  } catch {
    throw invalid({ cursor: 'This cursor does not belong to this list. Start again from the first page.' });
  }
}

/** Splits `limit + 1` fetched rows into a page and its cursor. */
export function toPage(found, order, limit) {
  const data = found.slice(0, limit);
  return { data, next_cursor: found.length > limit ? order.cursorOf(data.at(-1)) : null };
}

/** One page of `select`, in the shape that a list route answers with. */
export async function page({ select, where, order }, { limit = DEFAULT_ROWS, cursor }, options) {
  const conditions = allOf(where, cursor && order.after(cursor));
  return toPage(await rows(sql`${select} where ${conditions} order by ${order.by} limit ${raw(String(limit + 1))}`, options), order, limit);
}
