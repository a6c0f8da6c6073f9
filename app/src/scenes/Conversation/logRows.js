import { localDate } from '@admissions/rules';

/**
 * A log's rows from the oldest down, with a `{ day }` row before each day's entries.
 * While older entries remain, the top day may have more, so it has no row yet: the list would hold that row still as they arrive.
 */
export function logRows(newestFirst, hasOlder) {
  const entries = [...newestFirst].reverse();
  const days = entries.map(({ at }) => localDate(at));
  return entries.flatMap((entry, index) => {
    const day = days[index];
    const startsDay = index === 0 ? !hasOlder : day !== days[index - 1];
    return startsDay ? [{ id: day, day }, entry] : [entry];
  });
}
