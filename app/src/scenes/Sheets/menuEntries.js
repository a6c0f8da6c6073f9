import { can } from '@admissions/rules';
import { ExportSheet } from './ExportSheet';

export const SHEET_LEAD_MENU = [
  { label: 'sheets:menu.import', allow: (user) => can(user, 'import_leads'), screen: 'Imports' },
  { label: 'sheets:menu.export', allow: (user) => can(user, 'export_leads'), Sheet: ExportSheet },
];
