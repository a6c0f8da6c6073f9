import { AUDIT_KINDS, PERMISSION_PRESETS, PERMISSIONS, PHONE_COUNTRIES } from '@admissions/rules';
import { accounts, audit, permissions } from '../../src/locales/en/index';
import { actorWords, detailLines, recordWords } from '../../src/scenes/Audit/eventWords';
import { countryName } from '../../src/scenes/Organisations/countries';

test('every permission has a name and a sentence, and every preset and kind of event a name', () => {
  expect(Object.keys(permissions).sort()).toEqual(Object.keys(PERMISSIONS).sort());
  for (const words of Object.values(permissions)) expect(words).toEqual({ name: expect.any(String), gives: expect.stringMatching(/\.$/) });
  expect(Object.keys(accounts.presets)).toEqual(expect.arrayContaining(Object.values(PERMISSION_PRESETS).flatMap(Object.keys)));
  expect(Object.keys(audit.kinds).sort()).toEqual([...AUDIT_KINDS].sort());
});

test('every phone country has a name', () => {
  expect(PHONE_COUNTRIES.filter((code) => countryName(code) === code)).toEqual([]);
});

test.each(['leads_reassigned', 'document_viewed', 'lead_merged', 'lead_erased'])('%s of an erased student reads without its details', (kind) => {
  const event = { kind, record_type: 'lead', record_name: null, actor_name: null, to_name: null, details: {} };
  expect([recordWords(event), actorWords(event), detailLines(event)]).toEqual(['A student', 'The server', []]);
});
