import { test as base, expect } from '@playwright/test';
import { startWorkspace } from '../../api/test/support/workspace.js';
import { signInThroughScreens, tabBar } from './screens.js';

export { expect };

export const test = base.extend({
  /** What `startWorkspace` is given, for `test.use({ workspaceOptions: { sample: false } })`. */
  workspaceOptions: [{}, { option: true }],

  /** The real server on a database of this test's own. */
  async workspace({ workspaceOptions }, use) {
    const workspace = await startWorkspace(workspaceOptions);
    await use(workspace);
    await workspace.stop();
  },

  baseURL: ({ workspace }, use) => use(workspace.url),

  async context({ context }, use) {
    const uncaught = [];
    context.on('weberror', (failure) => uncaught.push(failure.error().stack));
    await use(context);
    expect(uncaught, 'uncaught errors in the page').toEqual([]);
  },

  /** `await apiAs('counsellor')` is an API client with a session of its own. */
  apiAs: ({ workspace }, use) => use(workspace.signIn),

  /** Opens the app as an account, at a path such as 'leads/ID'. Resolves to a client on that same session. */
  async signIn({ page, workspace }, use) {
    await use(async (name, path = '') => {
      const client = await workspace.signIn(name);
      const { token, user } = client;
      await page.route('**/auth/login', (route) => route.fulfill({ json: { ok: true, data: { token, user } } }), { times: 1 });
      await page.goto(`/app/${path}`);
      await signInThroughScreens(page, { email: user.email, password: workspace.password, portal: user.role });
      await tabBar(page, { includeHidden: true }).waitFor({ state: 'attached' });
      return client;
    });
  },
});
