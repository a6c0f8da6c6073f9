import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { leadKeys, leadMatches, matchKey, searchTerms } from '../src/index.js';
import { holdsFor } from './support.js';

const finds = (q, lead) => leadMatches({ q })({ ...lead, ...leadKeys(lead) });
const priya = { first_name: 'Priya', last_name: 'Nair', email: 'p.nair@example.com', phone: '+919876543210' };

test('finds a student by any run of the phone, the email, or the name in any order', () => {
  const queries = [
    '98765-43210',
    '09876543210',
    '43210',
    '+91 98765',
    '0091 98765',
    ' Priya  Nair ',
    'nair, PRIYA',
    'P.Nair@example.com',
    'priya 43210',
  ];
  for (const query of queries) assert.ok(finds(query, priya), query);
  for (const query of ['43211', 'priya menon', 'ana', 'q.nair@example.com']) assert.ok(!finds(query, priya), query);
});

test('ignores accents and punctuation in any script', () => {
  const pairs = [
    ['perez', 'José', 'Pérez'],
    ['obrien', 'Seán', 'O’Brien'],
    ['anne-marie', 'Anne Marie', null],
    ['annemarie', 'Anne-Marie', null],
    ['ilkay isik', 'İlkay', 'Işık'],
    ['dang', 'Thảo', 'Đặng'],
    ['李娜', '娜', '李'],
    ['वर्मा', 'अर्जुन', 'वर्मा'],
    ['محمد', 'مُحَمَّد', null],
    ['ΝΙΚΟΣ', 'Νίκος', null],
  ];
  for (const [query, first_name, last_name] of pairs) assert.ok(finds(query, { first_name, last_name }), query);
  assert.ok(!finds('रीना', { first_name: 'राना' }));
});

test('any name finds its own lead, and no term holds a pattern character', () => {
  const name = fc.string({ unit: 'grapheme', minLength: 1 });
  holdsFor(name, name, (first_name, last_name) => {
    assert.ok(finds(`${last_name} ${first_name} x`, { first_name, last_name, email: 'x@example.com' }));
    assert.doesNotMatch(searchTerms(first_name).join(''), /[%_\\]/);
  });
});

test('places match whatever their case and accents', () => {
  assert.equal(matchKey(' SÃO  Paulo'), matchKey('sao paulo'));
  assert.equal(matchKey('  '), null);
});
