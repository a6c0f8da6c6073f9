// `npm run screenshots` redraws the README's pictures from the sample, whose people are invented.
import { join } from 'node:path';
import { chromium } from '@playwright/test';
import { startWorkspace } from '../api/test/support/workspace.js';
import { shown, signInThroughScreens, tabBar } from '../e2e/support/screens.js';
import { findChromium } from './browser.js';
import { root } from './run.js';

const PHONE = { viewport: { width: 390, height: 844 }, deviceScaleFactor: 2, locale: 'en-GB', timezoneId: 'Asia/Kolkata' };

const workspace = await startWorkspace();
const browser = await chromium.launch({ executablePath: findChromium() });

async function photograph(account, screens) {
  const { user } = await workspace.signIn(account);
  const page = await browser.newPage({ ...PHONE, baseURL: workspace.url });
  await page.goto('/app/');
  await signInThroughScreens(page, { email: user.email, password: workspace.password, portal: user.role });
  await tabBar(page).waitFor();
  for (const [name, [path, text]] of Object.entries(screens)) {
    await page.goto(`/app/${path}`);
    await shown(page, text).first().waitFor();
    await page.waitForLoadState('networkidle');
    await page.screenshot({ path: join(root, 'docs/screenshots', `${name}.png`) });
  }
}

try {
  const counsellor = await workspace.signIn('counsellor');
  const [{ id }] = await counsellor.all('/leads?q=Ananya');
  await photograph('counsellor', {
    home: ['', 'Needs attention'],
    leads: ['leads', 'Ananya Iyer'],
    student: [`leads/${id}?segment=applications`, 'Northmoor'],
  });
  await photograph('manager', { dashboard: ['', 'Conversion'] });
} finally {
  await browser.close();
  await workspace.stop();
}
