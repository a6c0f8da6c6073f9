// Who may call a route, written apart from the rules under test. A caller is { name, role, org, permissions }.
// Every record that the table aims at belongs to `counsellor`, of agency A, and every application is to Northmoor.

export const anyone = () => true;
export const signedIn = (caller) => Boolean(caller.role);
export const either =
  (...rules) =>
  (caller) =>
    rules.some((rule) => rule(caller));

export const named =
  (...names) =>
  (caller) =>
    names.includes(caller.name);
export const inRole = (role) => (caller) => caller.role === role;

/** An admin who holds all of these, wherever they are. */
export const adminWith =
  (...permissions) =>
  (caller) =>
    caller.role === 'admin' && permissions.every((permission) => caller.permissions.includes(permission));

/** The same, with agency A in reach. */
export const adminOverAgency =
  (...permissions) =>
  (caller) =>
    adminWith(...permissions)(caller) && (caller.org === 'agencyA' || caller.permissions.includes('all_orgs'));

export const listsLeads = either(inRole('counsellor'), adminWith('view_leads'));
export const readsFile = either(named('counsellor', 'senior'), adminOverAgency('view_leads'));
export const managesFile = adminOverAgency('view_leads', 'manage_leads');
export const worksFile = either(named('counsellor', 'senior'), managesFile);
export const deletesFile = either(named('counsellor'), managesFile);
export const readsCase = either(readsFile, named('institution'));
export const worksCase = either(worksFile, named('institution'));

/** Planted in the student's name. Nobody who may not read the case may ever receive it. */
export const MARKER = 'Zzyzxmarker';
