import { addLead } from '../api/test/support/records.js';
import { JUST_PAST_MIDNIGHT, openSegment, startClocksAt, taskRow } from './support/casework.js';
import { expect, test } from './support/fixtures.js';
import { pickFromMenu } from './support/leads.js';
import { button, countTaps, expectAccessible, field, shown } from './support/screens.js';

const PRIYA = { first_name: 'Priya', last_name: 'Nair', phone: '+447700900123' };

const choice = (page, name) => page.getByRole('dialog').getByRole('radio', { name, exact: true });
const openedLinks = (page) => page.evaluate(() => window.openedLinks);

test.beforeEach(async ({ page, workspace }) => {
  await startClocksAt(page, workspace, JUST_PAST_MIDNIGHT);
  // Stands in for the phone's dialler and WhatsApp, so that nothing leaves the test.
  await page.addInitScript(() => {
    window.openedLinks = [];
    HTMLAnchorElement.prototype.click = function () {
      window.openedLinks.push(this.href);
    };
  });
});

test("a call is logged with tomorrow's follow-up in four taps from the file", async ({ page, apiAs, signIn }) => {
  const api = await apiAs('newcomer');
  const lead = await addLead(api, PRIYA);
  await signIn('newcomer', `leads/${lead.id}`);

  const taps = await countTaps(page, async () => {
    await button(page, 'Call').click();
    await choice(page, 'Spoke').click();
    await choice(page, 'Tomorrow').click();
    await field(page, 'Details (optional)').fill('Sits IELTS in March.');
    await expectAccessible(page);
    await button(page, 'Save').click();
    await expect(shown(page, 'Logged. Follow-up: Tomorrow, 09:00')).toBeVisible();
  });

  expect(taps).toBeLessThanOrEqual(4);
  expect(await openedLinks(page)).toEqual(['tel:+447700900123']);
  await expect
    .poll(() => api.must.get(`/leads/${lead.id}`))
    .toMatchObject({
      conversation: [{ channel: 'call', direction: 'out', body: 'Spoke with the student. Sits IELTS in March.' }],
      tasks: [{ title: 'Follow up on the call', due_at: '2027-01-13T03:30:00.000Z', remind_at: '2027-01-13T03:30:00.000Z' }],
    });
});

test('offline, a WhatsApp reply and its follow-up wait together, and the reply is incoming', async ({ page, context, apiAs, signIn }) => {
  const api = await apiAs('newcomer');
  const lead = await addLead(api, PRIYA);
  await signIn('newcomer', `leads/${lead.id}?segment=conversation`);
  await expect(button(page, 'Email')).toBeDisabled();
  await context.setOffline(true);

  await button(page, 'WhatsApp').click();
  await choice(page, 'In 3 days').click();
  await button(page, 'Save').click();
  await expect(shown(page, 'Choose how it went.')).toBeVisible();
  await choice(page, 'They replied').click();
  await button(page, 'Save').click();

  await expect(page.getByTestId('entry')).toHaveText([/Incoming message.*Pending/]);
  await openSegment(page, 'Tasks');
  await expect(taskRow(page, 'Follow up on the WhatsApp message')).toContainText('Pending');
  expect(await openedLinks(page)).toEqual(['https://wa.me/447700900123']);

  await context.setOffline(false);
  await expect
    .poll(() => api.must.get(`/leads/${lead.id}`))
    .toMatchObject({ conversation: [{ channel: 'message', direction: 'in' }], tasks: [{ due_at: '2027-01-15T03:30:00.000Z' }] });
});

test('a call from the lead list is logged without opening the file', async ({ page, apiAs, signIn }) => {
  const api = await apiAs('newcomer');
  const lead = await addLead(api, PRIYA);
  await signIn('newcomer', 'leads');

  await button(page, 'Quick add for Priya Nair').click();
  await pickFromMenu(page, 'Call now');
  await choice(page, 'No answer').click();
  await button(page, 'Save').click();

  await expect.poll(() => api.must.get(`/leads/${lead.id}`)).toMatchObject({ conversation: [{ direction: 'out', body: 'No answer.' }], tasks: [] });
});
