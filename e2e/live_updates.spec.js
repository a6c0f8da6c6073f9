import { addLead, addNote } from '../api/test/support/records.js';
import { expect, test } from './support/fixtures.js';
import { button, field, shown } from './support/screens.js';

test("a colleague's change appears on an open screen with no refresh, and leaves a half-typed form alone", async ({ page, apiAs, signIn }) => {
  const [api, senior] = [await apiAs('counsellor'), await apiAs('senior')];
  const lead = await addLead(api, { first_name: 'Asha' });
  await signIn('counsellor', `leads/${lead.id}?segment=notes`);
  await expect(shown(page, 'No notes yet')).toBeVisible();
  await addNote(senior, lead, { body: 'Her father rang' });
  await expect(shown(page, 'Her father rang')).toBeVisible();

  await button(page, 'Add note').click();
  await field(page, 'Note').fill('Half a thou');
  await senior.must.patch(`/leads/${lead.id}`, { last_name: 'Menon' });
  await expect(shown(page, 'Asha Menon')).toBeVisible();
  await expect(field(page, 'Note')).toHaveValue('Half a thou');
  await expect(field(page, 'Note')).toBeFocused();
});
