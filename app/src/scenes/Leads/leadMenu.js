import { ADMIN_BULK_ACTIONS, ADMIN_LEAD_MENU } from '../Handover/menuEntries';
import { SHEET_LEAD_MENU } from '../Sheets/menuEntries';

/** The Leads tab's menu, as entries of `useMenuEntries`. A Sheet gets the list's `filters`. */
export const LEAD_MENU = [...ADMIN_LEAD_MENU, ...SHEET_LEAD_MENU];

/** What can be done to selected leads. A Sheet gets `leads`, and calls `onDone` to end the selection. */
export const BULK_ACTIONS = [...ADMIN_BULK_ACTIONS];
