import { rows, sql } from '../api/src/db/query.js';
import { addDocument } from '../api/test/support/documents.js';
import { addEntry, addLead, addNote } from '../api/test/support/records.js';
import { JUST_PAST_MIDNIGHT, openSegment, startClocksAt } from './support/casework.js';
import { wholeCaseloadSaved } from './support/connection.js';
import { expect, test } from './support/fixtures.js';
import { pickFromMenu } from './support/leads.js';
import { button, expectAccessible, field, shown } from './support/screens.js';

test.beforeEach(({ page, workspace }) => startClocksAt(page, workspace, JUST_PAST_MIDNIGHT));

/** FlashList recycles its rows, so the order in the page is not the order on the screen. */
const textsTopDown = (locator) =>
  locator.evaluateAll((found) => found.sort((a, b) => a.getBoundingClientRect().top - b.getBoundingClientRect().top).map((row) => row.textContent));

test("notes are added, corrected and deleted by their author, and a colleague's are only read", async ({ page, workspace, signIn }) => {
  const { colleague, senior } = await workspace.signInAll('colleague', 'senior');
  const lead = await addLead(colleague);
  await addNote(senior, lead, { body: 'Ask about funding.' });
  await signIn('colleague', `leads/${lead.id}?segment=notes`);
  const notes = page.getByTestId('note');
  await expect(notes).toContainText([senior.user.full_name]);
  await expect(button(page, 'Edit or delete note')).toHaveCount(0);

  await button(page, 'Add note').click();
  await expect(shown(page, 'Only your agency can read this note.')).toBeVisible();
  await field(page, 'Note').fill('Prefers Leeds.');
  await button(page, 'Save').click();
  await expect.poll(() => textsTopDown(notes)).toEqual([expect.stringMatching(/^Prefers Leeds\.(?!Pending)/), expect.stringMatching(/^Ask about/)]);
  await expectAccessible(page);

  await button(page, 'Edit or delete note').click();
  await pickFromMenu(page, 'Edit note');
  await field(page, 'Note').fill('Prefers York.');
  await button(page, 'Save').click();
  await expect(notes.filter({ hasText: 'Prefers York.' })).toContainText('edited');

  await button(page, 'Edit or delete note').click();
  await pickFromMenu(page, 'Delete note');
  await button(page, 'Delete').click();
  await expect(notes).toContainText(['Ask about funding.']);
  await expect(notes).toHaveCount(1);
});

test('an entry goes where its time puts it, under its day, and its author can correct it', async ({ page, apiAs, signIn }) => {
  const api = await apiAs('newcomer');
  const lead = await addLead(api);
  await addEntry(api, lead, { body: 'Is May still open?', at: '2027-01-11T10:00:00Z' });
  await signIn('newcomer', `leads/${lead.id}?segment=conversation`);
  const log = () =>
    textsTopDown(
      page
        .getByTestId('entry')
        .or(page.getByRole('heading', { level: 2 }))
        .filter({ visible: true })
    );
  const inOrder = (...texts) => texts.map((text) => expect.stringContaining(text));

  await button(page, 'Log a conversation').click();
  await field(page, 'What was said').fill('Met at the fair.');
  await field(page, 'When').fill('2027-01-13T10:00');
  await button(page, 'Save').click();
  await expect(shown(page, 'Choose a time that is not in the future.')).toBeVisible();
  await field(page, 'When').fill('2027-01-08T10:00');
  await button(page, 'Save').click();
  await button(page, 'Log a conversation').click();
  await field(page, 'What was said').fill('Told her that it is.');
  await button(page, 'Save').click();
  await expect.poll(log).toEqual(inOrder('Fri 8 Jan', 'Met at the fair.', 'Yesterday', 'Is May still open?', 'Today', 'Told her that it is.'));
  await expectAccessible(page);

  const met = page.getByTestId('entry').filter({ hasText: 'Met at the fair.' });
  await expect(met).not.toContainText('Pending');
  await button(met, 'Edit or delete entry').click();
  await pickFromMenu(page, 'Edit entry');
  await page.getByRole('radio', { name: 'Meeting' }).click();
  await button(page, 'Save').click();
  await expect(met).toContainText(/^Meeting.*10:00/);
});

test('a file with 2,000 entries, 200 notes and 50 documents opens with one request and scrolls without loading them all', async ({
  page,
  apiAs,
  signIn,
}) => {
  const api = await apiAs('newcomer');
  const lead = await addLead(api, { first_name: 'Priya' });
  const hoursAgo = sql`${JUST_PAST_MIDNIGHT}::timestamptz - age * interval '1 hour'`;
  await rows(sql`insert into conversation_entries (id, lead_id, author_id, channel, direction, body, at)
    select gen_random_uuid(), ${lead.id}, ${api.id}, 'message', 'out', 'Entry ' || age || '.' || repeat(' And more.', age % 7), ${hoursAgo}
    from generate_series(1, 2000) age`);
  await rows(sql`insert into notes (id, lead_id, author_id, body, created_at)
    select gen_random_uuid(), ${lead.id}, ${api.id}, 'Note ' || age || '.', ${hoursAgo} from generate_series(1, 200) age`);
  for (let count = 0; count < 50; count += 1) await addDocument(api, lead);
  await wholeCaseloadSaved(page, await signIn('newcomer', 'leads'));
  const entries = page.getByTestId('entry');
  const entry = (age) => entries.filter({ hasText: `Entry ${age}.` });

  const asked = [];
  page.on('request', (request) => request.url().includes(lead.id) && !request.url().includes('/sync') && asked.push(new URL(request.url()).pathname));
  await page.getByTestId('lead-row').getByText('Priya').click();
  await openSegment(page, 'Notes');
  await expect(shown(page, 'Note 1.')).toBeInViewport();
  await openSegment(page, 'Conversation');
  await expect(entry(1)).toBeInViewport({ ratio: 1 });
  expect(asked).toEqual([`/leads/${lead.id}`]);

  // The older page is held back until the top of the log is on screen, to see whether its arrival moves anything.
  const heldBack = [];
  await page.route('**/conversation-entries?*', (route) => heldBack.push(route), { times: 1 });
  const scrollUpTo = (target) =>
    expect(async () => {
      await page.mouse.wheel(0, -500);
      await expect(target).toBeInViewport({ ratio: 1, timeout: 200 });
    }).toPass({ intervals: [0] });
  await entry(1).hover();
  await scrollUpTo(entry(30));
  await expect(button(page, 'Show earlier entries')).toBeVisible();
  const topOfOldest = async () => (await entry(30).boundingBox()).y;
  const before = await topOfOldest();
  await heldBack[0].continue();
  await expect(entry(31)).toBeAttached();
  await expect.poll(async () => Math.abs((await topOfOldest()) - before)).toBeLessThan(3);

  await scrollUpTo(entry(45));
  expect(asked).toEqual([`/leads/${lead.id}`, '/conversation-entries']);
  expect(await entries.count()).toBeLessThan(50);

  await button(page, 'Log a conversation').click();
  await field(page, 'What was said').fill('Entry 0.');
  await button(page, 'Save').click();
  await expect(entry(0)).toBeInViewport({ ratio: 1 });
});
