import { startModel } from '../api/test/support/model.js';
import { addLead } from '../api/test/support/records.js';
import { expect, test } from './support/fixtures.js';
import { button, expectAccessible, field, openTab, shown } from './support/screens.js';

async function ask(page, question) {
  await field(page, 'Question').fill(question);
  await button(page, 'Ask').click();
  return page.getByTestId('copilot-turn').last();
}

const leadRows = (page) => page.getByTestId('lead-row').filter({ visible: true });

test('"Open list" shows Leads filtered by status qualified and region North', async ({ page, apiAs, signIn }) => {
  const counsellor = await apiAs('counsellor');
  const southern = await addLead(counsellor, { first_name: 'Southern', region: 'South' });
  await counsellor.must.post(`/leads/${southern.id}/status`, { status: 'qualified' });
  await signIn('admin', 'leads');
  await field(page, 'Search').or(page.getByRole('searchbox')).first().fill('an earlier search');
  await openTab(page, 'Copilot');

  const turn = await ask(page, 'qualified leads in region North');
  await expect(turn).toContainText('3 leads');
  await expect(turn).toContainText('AI suggestion; verify before acting.');
  await expectAccessible(page);
  await button(turn, 'Open list').click();

  await expect(button(page, 'Remove Status: Qualified')).toBeVisible();
  await expect(button(page, 'Remove Region: North')).toBeVisible();
  await expect(leadRows(page)).toHaveCount(3);
  for (const name of ['Harpreet Gill', 'Kabir Malhotra', 'Manav Chawla']) await expect(leadRows(page).filter({ hasText: name })).toBeVisible();
});

test('the copilot names what it left out, offers namesakes, explains one and opens the file', async ({ page, apiAs, signIn }) => {
  const counsellor = await apiAs('counsellor');
  await addLead(counsellor, { first_name: 'Priya', city: 'Pune' });
  const wanted = await addLead(counsellor, { first_name: 'Priya', city: 'Kochi' });
  await signIn('admin', 'copilot');

  await expect(await ask(page, 'lost leads in Atlantis')).toContainText('I could not use “Atlantis”');
  await (await ask(page, 'why is Priya new?')).getByRole('button', { name: /Kochi/ }).click();
  await expect(shown(page, 'Priya is new.')).toBeVisible();
  await button(page, 'Open student').click();
  await expect(page).toHaveURL(new RegExp(`leads/${wanted.id}`));
});

test('a filter with a field that is not allowed is never applied', async ({ page, signIn }) => {
  await signIn('admin', 'copilot');
  const data = { type: 'filter', filter: { status: 'new', password_hash: 'x' }, names: {}, count: 1, not_understood: [] };
  await page.route('**/copilot', (route) => route.fulfill({ json: { ok: true, data } }));
  await expect(await ask(page, 'new leads')).toContainText('Assistant unavailable, try again later');
  await expect(button(page, 'Open list')).toHaveCount(0);
});

const withModel = test.extend({
  // eslint-disable-next-line no-empty-pattern -- Playwright reads a fixture's needs from this pattern.
  async model({}, use) {
    const model = await startModel();
    await use(model);
    model.stop();
  },
  workspaceOptions: ({ model }, use) => use({ env: model.env }),
});

withModel('a failing model is told, and the question can be tried again', async ({ page, model, signIn }) => {
  await signIn('admin', 'copilot');
  const turn = await ask(page, 'the Gill girl');
  await expect(turn).toContainText('Assistant unavailable, try again later');
  model.answer({ intent: 'card', student: 'Gill' });
  await button(turn, 'Try again').click();
  await turn.getByRole('button', { name: /Harpreet Gill/ }).click();

  await button(page.getByTestId('snapshot'), 'Refresh').click();
  await expect(page.getByTestId('snapshot')).toContainText('Assistant unavailable, try again later');
  await expect(page.getByTestId('snapshot')).toContainText('Missing documents:');
});
