import { ordering, page } from '../db/paging.js';
import { sql } from '../db/query.js';

const BY_NAME = ordering('asc', ['i.name', 'text'], ['i.id', 'uuid']);

export const listInstitutions = (paging) =>
  page({ select: sql`select i.id, i.org_id, i.name, i.country, i.city from institutions i`, order: BY_NAME }, paging);
