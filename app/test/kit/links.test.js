import { resolveLink } from '../../src/navigation/links';
import { routesFor } from '../../src/navigation/routes';

jest.mock('../../src/navigation/screens/index', () => {
  const screens = [
    { name: 'PortalChooser', path: 'portals', allow: 'signed_out' },
    { name: 'SignIn', path: 'sign-in', allow: 'signed_out' },
    { name: 'SetPassword', path: 'set-password', allow: 'anyone' },
    { name: 'Leads', path: 'leads', allow: 'read_leads' },
    { name: 'Student', path: 'leads/:id', allow: 'read_leads' },
    { name: 'Application', path: 'applications/:id', allow: 'read_cases' },
    { name: 'Settings', path: 'settings', allow: 'signed_in' },
    { name: 'More', path: 'more', allow: 'view_leads' },
  ];
  return Object.defineProperty({ screens }, '__esModule', { value: true });
});

const as = (role, ...permissions) => ({ user: { role, permissions } });
const outline = ({ routes }) => routes.map(({ name, state }) => (state ? `${name}/${outline(state)}` : name)).join(' > ');

test.each([
  ['/app/', as('counsellor'), 'Tabs'],
  ['/app/leads/7', as('counsellor'), 'Tabs > Student'],
  ['applications/7', as('institution'), 'Tabs > Application'],
  ['/app/settings', as('counsellor'), 'Tabs/Settings'],
  ['/app/settings', as('admin', 'view_leads'), 'Tabs > Settings'],
  ['/app/settings', as('admin'), 'Tabs/Settings'],
  ['/app/leads', as('admin', 'view_leads'), 'Tabs/Leads'],
  ['/app/leads', as('admin'), 'Tabs > NotAvailable'],
  ['/app/leads/7', as('institution'), 'Tabs > NotAvailable'],
  ['/app/leads/%E0%A4', as('institution'), 'Tabs > NotAvailable'],
  ['/app/nowhere', as('counsellor'), 'Tabs > NotAvailable'],
  ['/app/sign-in', as('counsellor'), 'Tabs'],
  ['/app/', { portal: null }, 'PortalChooser'],
  ['/app/sign-in', { portal: null }, 'PortalChooser'],
  ['/app/', { portal: 'admin' }, 'PortalChooser > SignIn'],
  ['/app/set-password?token=abc', { portal: null }, 'PortalChooser > SetPassword'],
])('%s for %j opens %s', (link, session, expected) => {
  const { state, held } = resolveLink(link, session);
  expect(outline(state)).toBe(expected);
  expect(held).toBeUndefined();
});

test.each([
  [as('counsellor'), ['Leads', 'Settings']],
  [as('institution'), ['Settings']],
  [as('admin'), ['Settings']],
  [as('admin', 'view_leads'), ['Leads', 'More']],
])('%j has the tabs of its portal that it may open', ({ user }, names) => {
  expect(routesFor(user).tabs.map((tab) => tab.name)).toEqual(names);
});

test('a link followed while signed out is held, and opens with its params after sign-in', () => {
  const { state, held } = resolveLink('leads/7?segment=notes', { portal: null });
  expect(outline(state)).toBe('PortalChooser');
  expect(resolveLink(held, as('counsellor')).state.routes.at(-1)).toEqual({ name: 'Student', params: { id: '7', segment: 'notes' } });
});
