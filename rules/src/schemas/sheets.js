import { z } from 'zod';
import { LIMITS } from '../vocabulary.js';
import { choice, flag, optional, phoneCountry, recordId, shortText } from './fields.js';
import { LEAD_FIELDS } from './leads.js';

/** What a spreadsheet's column can hold. `created_at` is the date of the enquiry. */
export const IMPORT_FIELDS = ['full_name', ...LEAD_FIELDS, 'created_at'];
export const DATE_ORDERS = ['day_first', 'month_first'];
/** The encodings in which spreadsheets save text that is not UTF-8. Such a file does not say which it is in. */
export const CODE_PAGES = 'cp1252 cp1250 cp1254 cp1257 cp1258 cp1251 cp1253 cp1255 cp1256 cp874 gb18030 big5hkscs cp932 cp949 macroman'.split(' ');
export const EXPORT_FORMATS = ['xlsx', 'csv'];
export const SHEET_TYPES = {
  csv: 'text/csv',
  tsv: 'text/tab-separated-values',
  xlsx: 'application/vnd.openxmlformats-officedocument.spreadsheetml.sheet',
};
export const MOST_IMPORT_COLUMNS = 200;
export const IMPORT_TOO_LARGE = `This file is larger than ${LIMITS.importBytes / 1024 / 1024} MB. Split it into smaller files.`;

const byColumn = (entry) => z.array(entry.nullable(), 'Send one entry for each column.').max(MOST_IMPORT_COLUMNS).optional();

/** What a person may decide about an import. Whatever is left out is worked out from the file. */
export const importChoicesSchema = z.object({
  country: optional(phoneCountry()),
  source: optional(shortText()),
  owner_ids: z.array(recordId(), 'List the counsellors.').max(LIMITS.pageRows).optional(),
  code_page: optional(choice(CODE_PAGES)),
  mapping: byColumn(choice(IMPORT_FIELDS)),
  date_orders: byColumn(choice(DATE_ORDERS)),
  keep_unmatched: flag().optional(),
  keep_duplicates: flag().optional(),
});
