import { ApplicationList } from '../Applications/ApplicationList';
import { LeadList } from './LeadList';

/** The lists of the Leads tab. Each renders its own Screen with the props in `frame`, whose `header` is the switch between them. */
export const VIEWS = {
  leads: LeadList,
  applications: ApplicationList,
};
