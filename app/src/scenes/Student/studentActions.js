import { ADMIN_STUDENT_ACTIONS } from '../Handover/menuEntries';

/** The further actions in a file's menu, as entries of `useMenuEntries`. A Sheet gets the `file`. */
export const STUDENT_ACTIONS = [...ADMIN_STUDENT_ACTIONS];
