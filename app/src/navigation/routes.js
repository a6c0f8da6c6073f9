import { can } from '@admissions/rules';
import * as areas from './screens/index';

export const SCREENS = Object.values(areas).flat();

/** Each portal's tabs in order. A screen that an account may open but that is not among its tabs is pushed on the stack. */
const PORTAL_TABS = {
  counsellor: ['Home', 'Leads', 'Tasks', 'Notifications', 'Settings'],
  institution: ['InstitutionHome', 'Notifications', 'Settings'],
  admin: ['Dashboard', 'Leads', 'Tasks', 'Copilot', 'More'],
};

/** For an admin who may open none of those, so that More is never the only tab. */
const PLAIN_TABS = ['AdminHome', 'Notifications', 'Settings'];

/** `allow` is 'anyone', 'signed_out', an action of the rules' `can`, or a test of the signed-in account. */
function mayOpen(user, { allow }) {
  if (allow === 'anyone') return true;
  if (allow === 'signed_out' || !user) return allow === 'signed_out' && !user;
  return typeof allow === 'function' ? allow(user) : can(user, allow);
}

/** The screens that exist for an account, or for nobody signed in. */
export function routesFor(user) {
  const open = SCREENS.filter((screen) => mayOpen(user, screen));
  const named = (names) => names.flatMap((name) => open.filter((screen) => screen.name === name));
  const portalTabs = user ? named(PORTAL_TABS[user.role]) : [];
  const tabs = portalTabs.length > 0 ? portalTabs : named(PLAIN_TABS);
  return { tabs, stack: open.filter((screen) => !tabs.includes(screen)), start: user ? 'Tabs' : 'PortalChooser' };
}
