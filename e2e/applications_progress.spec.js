import { addApplication, addLead, inDays } from '../api/test/support/records.js';
import { expect, test } from './support/fixtures.js';
import { pickFromMenu } from './support/leads.js';
import { button, countTaps, expectAccessible, field, shown } from './support/screens.js';

async function submittedCase(apiAs) {
  const api = await apiAs('newcomer');
  const lead = await addLead(api, { first_name: 'Priya' });
  const application = await addApplication(api, lead, { stage: 'submitted' });
  return { api, lead, path: `applications/${application.id}` };
}

async function changeStage(page, stage, note = '') {
  await page.getByRole('radio', { name: stage, exact: true }).click();
  await field(page, 'Note (optional)').fill(note);
  await button(page, 'Save').click();
}

const newestEvent = (page) => page.getByTestId('stage-event').first();

test('a move to a conditional offer takes 4 taps from the file, and the timeline shows its note, user and time', async ({ page, apiAs, signIn }) => {
  const { api, lead, path } = await submittedCase(apiAs);
  await signIn('newcomer', `leads/${lead.id}`);
  const taps = await countTaps(page, async () => {
    await page.getByRole('tab', { name: 'Applications' }).click();
    await button(page, 'Change stage').click();
    await expect(shown(page, 'Northmoor University will see this.')).toBeVisible();
    await changeStage(page, 'Conditional offer', 'Needs IELTS 6.5');
    await expect(page.getByTestId('application')).toContainText('Conditional offer');
  });
  expect(taps).toBeLessThanOrEqual(4);
  await expectAccessible(page);

  await page.getByRole('button', { name: /^Northmoor/ }).click();
  const { at } = (await api.all(`/${path}/stage-events`)).at(-1);
  const time = new Date(at).toLocaleTimeString('en-GB', { timeZone: 'Asia/Kolkata', timeStyle: 'short' });
  for (const text of ['Conditional offer', 'Needs IELTS 6.5', api.user.full_name, time]) await expect(newestEvent(page)).toContainText(text);
  await expectAccessible(page);
});

test('a stale stage shows both values, ending asks first, and only an admin reopens', async ({ page, apiAs, signIn }) => {
  const { api, path } = await submittedCase(apiAs);
  await signIn('newcomer', path);
  await button(page, 'Change stage').click();
  await (await apiAs('institution')).must.post(`/${path}/stage-events`, { to_stage: 'offer_unconditional' });
  await changeStage(page, 'Conditional offer', 'Heard by phone');
  await expect(shown(page, /Conditional offer[^]*Unconditional offer/).last()).toBeVisible();
  await page.getByRole('button', { name: /theirs/i }).click();
  await expect(page.getByTestId('note')).toContainText('Heard by phone');
  await expect(newestEvent(page)).toContainText('Unconditional offer');

  await button(page, 'Change stage').click();
  await changeStage(page, 'Withdrawn');
  await expect(shown(page, 'End this case?')).toBeVisible();
  expect((await api.must.get(`/${path}`)).stage).toBe('offer_unconditional');
  await button(page, 'End case').click();
  await expect(shown(page, 'This case has ended. Only an administrator can reopen it.')).toBeVisible();
  await expect(page.getByRole('button', { name: /Change stage|Reopen case/ })).toBeHidden();

  await page.evaluate(() => sessionStorage.clear());
  await signIn('admin', path);
  await button(page, 'Reopen case').click();
  await changeStage(page, 'Accepted');
  await expect(newestEvent(page)).toContainText('Accepted');
});

test('a second institution reuses the programme and intake, takes a requirement, and is deleted as a draft', async ({ page, apiAs, signIn }) => {
  const { api, lead } = await submittedCase(apiAs);
  await signIn('newcomer', `leads/${lead.id}?segment=applications`);
  await button(page, 'Assign an institution').click();
  await expect(shown(page, 'The institution will see this application')).toBeVisible();
  await button(page, 'Save').click();
  await expect(shown(page, 'Choose an institution.')).toBeVisible();
  await page.getByRole('button', { name: 'Institution:' }).click();
  await page.getByRole('searchbox').fill('lakeh');
  await expect(page.getByRole('radio')).toHaveCount(1);
  await page.getByRole('radio').click();
  await button(page, 'Save').click();
  await page.getByRole('button', { name: /^Lakehaven.*MSc Physics · May 2028.*Draft/ }).click();

  await button(page, 'Add a requirement').click();
  await expect(shown(page, 'Lakehaven College will see this.')).toBeVisible();
  await field(page, 'What is required').fill('Pay the deposit');
  await field(page, 'Due date (optional)').fill(inDays(5).slice(0, 10));
  await button(page, 'Save').click();
  await expect(shown(page, 'Needs attention')).toBeVisible();
  await page.getByRole('checkbox', { name: 'Pay the deposit' }).click();
  await expect(shown(page, '1 of 1 met')).toBeVisible();
  await expect(shown(page, 'Needs attention')).toBeHidden();

  await button(page, 'More actions').click();
  await pickFromMenu(page, 'Delete draft');
  await button(page, 'Delete').click();
  await expect(page.getByTestId('application')).toHaveCount(1);
  expect(await api.all(`/applications?lead_id=${lead.id}`)).toMatchObject([{ stage: 'submitted' }]);
});

test('the list across students filters by stage, institution and intake, with counts', async ({ page, apiAs, signIn }) => {
  const { api } = await submittedCase(apiAs);
  const other = await addLead(api, { first_name: 'Omar' });
  await addApplication(api, other, { stage: 'submitted', intake: 'January 2029' });
  await addApplication(api, other, { stage: 'submitted', at: 'Lakehaven' });
  await addApplication(api, other);
  await signIn('newcomer', 'applications?stage=submitted');
  await expect(shown(page, '3 applications')).toBeVisible();

  await button(page, 'Institution').click();
  await page.getByRole('radio', { name: /Northmoor University\s*2 applications/ }).click();
  await button(page, 'Intake').click();
  await page.getByRole('radio', { name: /May 2028\s*1 application/ }).click();
  await expect(page.getByTestId('application')).toHaveText([/Priya/]);
  await page.getByRole('checkbox', { name: 'Submitted' }).click();
  await expect(page.getByTestId('application')).toHaveCount(2);
  await expectAccessible(page);
});
