import assert from 'node:assert/strict';
import { chromium, expect } from '@playwright/test';
import { findChromium } from '../browser.js';

const EMAIL = 'counsellor@sample.test';

async function takeStudentToOffer({ url, password }) {
  const headers = { 'content-type': 'application/json' };
  async function call(path, body) {
    const response = await fetch(url + path, { method: body ? 'POST' : 'GET', headers, body: body && JSON.stringify(body) });
    const answer = await response.json();
    assert.ok(answer.ok, `${path} answered ${JSON.stringify(answer)}`);
    return answer.data;
  }

  headers.authorization = `Bearer ${(await call('/auth/login', { email: EMAIL, password, portal: 'counsellor' })).token}`;
  const lead = await call('/leads', { first_name: 'Packaged', last_name: 'Student', phone: '098765 40001' });
  const [institution] = await call('/institutions');
  const application = await call('/applications', { lead_id: lead.id, institution_id: institution.id, programme: 'MSc Physics', intake: 'Autumn' });
  await call(`/applications/${application.id}/stage-events`, { to_stage: 'offer_conditional' });
  const file = await call(`/leads/${lead.id}`);
  assert.deepEqual([file.phone, file.applications[0].stage], ['+919876540001', 'offer_conditional']);
}

async function findStudentInBrowser({ url, password }) {
  const browser = await chromium.launch({ executablePath: findChromium() });
  try {
    const page = await browser.newPage({ viewport: { width: 390, height: 844 } });
    await page.goto(`${url}/app/`);
    await page.getByRole('button', { name: /^Counsellor/ }).click();
    await page.getByRole('textbox', { name: 'Email' }).fill(EMAIL);
    await page.getByLabel('Password', { exact: true }).fill(password);
    await page.getByRole('button', { name: 'Sign in' }).click();
    await page.getByRole('tab', { name: 'Leads' }).click();
    await expect(page.getByText('Packaged Student').filter({ visible: true })).toBeVisible({ timeout: 30_000 });
  } finally {
    await browser.close();
  }
}

export async function doMainJob(server) {
  await takeStudentToOffer(server);
  await findStudentInBrowser(server);
}
