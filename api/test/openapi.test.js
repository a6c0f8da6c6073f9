import assert from 'node:assert/strict';
import { readFileSync } from 'node:fs';
import { test } from 'node:test';
import { isDeepStrictEqual } from 'node:util';
import { describeApi } from '../../scripts/openapi/describe.js';
import { routes } from '../src/controllers/index.js';

const readJson = (file) => JSON.parse(readFileSync(new URL(`../../${file}`, import.meta.url)));

test('docs/openapi.json says what the routes declare', () => {
  const current = JSON.parse(JSON.stringify(describeApi(routes, readJson('package.json').version)));
  assert.ok(isDeepStrictEqual(readJson('docs/openapi.json'), current), 'It is out of date. Run: npm run openapi');
});
