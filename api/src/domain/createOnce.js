import { randomUUID } from 'node:crypto';
import { firstRow, PREPARED, sql } from '../db/query.js';
import { idTaken } from '../refusal.js';

/**
 * Makes a create safe to repeat. A repeat that arrives at the same moment waits on the claim until the first has committed.
 * `read` must check visibility: it is all that a repeat runs.
 */
export async function createOnce(user, kind, wantedId, { create, read }) {
  const id = wantedId ?? randomUUID();
  const claim = sql`insert into claimed_ids (id, kind, created_by) values (${id}, ${kind}, ${user.id}) on conflict do nothing returning id`;
  if (await firstRow(claim, PREPARED)) return { status: 201, data: (await create(id)) ?? (await read(id)) };

  const holder = await firstRow(sql`select kind, created_by from claimed_ids where id = ${id}`);
  if (holder.created_by !== user.id || holder.kind !== kind) throw idTaken();
  return { status: 200, data: await read(id) };
}
