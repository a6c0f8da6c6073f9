import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { fieldErrors, leadSchema, normalisePhone } from '../src/index.js';
import { holdsFor } from './support.js';

test('a number is made whole however it is typed', () => {
  const typings = [
    '098765 43210',
    '98765-43210',
    '0091 98765 43210',
    '(+91) 98765.43210',
    '\u202a+91 98765–43210\u202c',
    '९८७६५ ४३२१०',
    '919876543210',
  ];
  for (const typed of typings) assert.equal(normalisePhone(typed, 'IN'), '+919876543210', typed);
  assert.equal(normalisePhone('+44 (0)7700 900123', 'IN'), '+447700900123');
});

test('a number that cannot be made whole gets a field error with an example', () => {
  for (const phone of ['12345', 'call me', '98765 43210 ext 4', '9.87654E+09', '9876543210/9876543211']) {
    assert.match(fieldErrors(leadSchema('IN'), { first_name: 'Asha', phone }).phone, /like \+91 \d/, phone);
  }
  assert.equal(normalisePhone('9876543210', null), null);
});

test('a stored number stays the same under any default country', () => {
  holdsFor(fc.integer({ min: 6e9, max: 1e10 - 1 }), fc.constantFrom('IN', 'GB', 'US', 'NP', null), (digits, country) => {
    const stored = normalisePhone(String(digits), 'IN');
    assert.equal(stored, `+91${digits}`);
    assert.equal(normalisePhone(stored, country), stored);
  });
});
