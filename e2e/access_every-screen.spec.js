import { expect, test } from './support/fixtures.js';
import { accessFaults, shown } from './support/screens.js';
import { linkTo, recordsToVisit, registeredScreens, visitsWith } from './support/visits.js';

const PATHS = registeredScreens();
const TARGET = 44;

// Tall enough to hold a whole screen, since axe judges the contrast only of what is in view.
test.use({ viewport: { width: 390, height: 2400 } });

const smallTargets = (page) =>
  page.evaluate((least) => {
    const roles = ['button', 'link', 'tab', 'radio', 'checkbox', 'switch'].map((role) => `[role=${role}]`);
    return [...document.querySelectorAll([...roles, 'a', 'button', 'input', 'textarea'].join())]
      .filter((control) => control.checkVisibility({ visibilityProperty: true }) && !control.closest('[aria-hidden=true]'))
      .map((control) => ({ name: control.ariaLabel ?? control.textContent, ...control.getBoundingClientRect().toJSON() }))
      .filter(({ width, height }) => Math.round(Math.min(width, height)) < least)
      .map(({ name, width, height }) => `small target: "${name}" is ${Math.round(width)} × ${Math.round(height)}`);
  }, TARGET);

async function expectUsable(page, what) {
  await expect(page.getByRole('progressbar', { name: 'Loading' })).toHaveCount(0);
  await expect.soft.poll(async () => [...(await accessFaults(page)), ...(await smallTargets(page))], { message: what }).toEqual([]);
}

/** Follows a link as the browser's own history does, which spares loading the app again. */
async function follow(page, link) {
  const leaving = await page.getByRole('heading').first().elementHandle();
  await page.evaluate((address) => {
    history.pushState(null, '', address);
    dispatchEvent(new PopStateEvent('popstate'));
  }, link);
  await leaving.waitForElementState('hidden');
  await page.getByRole('heading').first().waitFor();
}

async function visit(page, [name, params, sheets = []]) {
  const link = linkTo(PATHS[name], params);
  await follow(page, link);
  await expectUsable(page, link);
  expect(new URL(page.url()).pathname).toBe(link.split('?')[0]);
  if (name !== 'NotAvailable') await expect(shown(page, /^(Not available|Could not load this)$/)).toHaveCount(0);

  for (const opener of sheets) {
    await page.getByRole('button', { name: opener, exact: true }).click();
    await page.getByRole('dialog').waitFor();
    await expectUsable(page, `${link}, ${opener}`);
    await page.keyboard.press('Escape');
  }
}

test('every registered screen is visited', () => {
  const visited = Object.values(visitsWith({})).flatMap((visits) => visits.map(([name]) => name));
  expect([...new Set(visited)].sort(), 'the screens in support/visits.js').toEqual(Object.keys(PATHS).sort());
});

test('no screen has a serious axe fault or a target under 44 points', async ({ page, workspace, signIn }) => {
  test.setTimeout(8 * 60_000);
  async function enterAs(account) {
    if (account === 'nobody') {
      // The sign-in screen opens only once a portal is chosen.
      await page.goto('/app/');
      return page.getByRole('button', { name: /^Counsellor/ }).click();
    }
    await page.evaluate(() => sessionStorage.clear());
    // No list of visits starts here, so the first link leads away.
    await signIn(account, 'unsent');
  }

  for (const [account, visits] of Object.entries(visitsWith(await recordsToVisit(workspace)))) {
    await enterAs(account);
    for (const each of visits) await test.step(`${account}: ${each[0]}`, () => visit(page, each));
  }
});
