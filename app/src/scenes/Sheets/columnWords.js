import { LEAD_FIELDS } from '@admissions/rules';
import { i18n } from '../../locales/index';
import { fieldLabel } from '../Leads/profile';

/** The name of a field that a column can hold, or of none. */
export const columnFieldLabel = (field) => (LEAD_FIELDS.includes(field) ? fieldLabel(field) : i18n.t(`sheets:fields.${field ?? 'none'}`));
