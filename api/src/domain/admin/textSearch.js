import { allOf, raw, sql } from '../../db/query.js';

const folded = (text) => sql`lower(regexp_replace(normalize(${text}, nfkd), '[\\u0300-\\u036f''’]', '', 'g'))`;

/** Whether these columns hold every word typed, whatever the case and accents. It reads every row, so it is for staff and catalogues, not leads. */
export function holdsWords(columns, typed) {
  const text = folded(raw(`concat_ws(' ', ${columns.join(', ')})`));
  return allOf(...(typed?.split(' ') ?? []).map((word) => sql`strpos(${text}, ${folded(sql`${word}::text`)}) > 0`));
}
