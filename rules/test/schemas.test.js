import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { fieldErrors, leadSchema, NEEDS_CONTACT, taskSchema } from '../src/index.js';
import { holdsFor } from './support.js';

test('a lead form reports every problem at once', () => {
  assert.deepEqual(fieldErrors(leadSchema('IN'), { first_name: ' ', email: '', phone: '' }), {
    first_name: 'Enter a first name.',
    email: NEEDS_CONTACT,
    phone: NEEDS_CONTACT,
  });
  assert.deepEqual(Object.keys(fieldErrors(leadSchema('IN'), { first_name: 'Asha', email: 'asha@' })), ['email']);
  assert.deepEqual(Object.keys(fieldErrors(leadSchema('IN'), { first_name: 'Asha', phone: '123' })), ['phone']);
});

test('typed text is tidied, and text that cannot be stored is refused', () => {
  const lead = leadSchema('IN').parse({ first_name: ' Asha  Rani 😀', email: ' ASHA@Example.com\u200b', city: '' });
  assert.deepEqual(lead, { first_name: 'Asha Rani 😀', email: 'asha@example.com', city: null });
  for (const first_name of ['a\0', 'a\ud800', 'a'.repeat(201)]) assert.ok(fieldErrors(leadSchema('IN'), { ...lead, first_name }).first_name);
});

test('any value gets an answer instead of a crash', () => {
  holdsFor(fc.jsonValue(), (value) => {
    assert.ok(Object.keys(fieldErrors(leadSchema('IN'), value)).length);
    assert.ok(fieldErrors(leadSchema('IN'), { phone: value, email: value, date_of_birth: value }).first_name);
    assert.ok(fieldErrors(taskSchema, { title: value, due_at: value }).due_at);
  });
});
