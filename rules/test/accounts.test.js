import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { accessErrors, PERMISSION_PRESETS, permissionsOpenTo, ROLE_ORGANISATION_TYPES, switchPermission } from '../src/index.js';
import { holdsFor } from './support.js';

const PLACES = Object.entries(ROLE_ORGANISATION_TYPES).flatMap(([role, types]) => types.map((type) => [role, type]));

test('every preset, cut to what the account can hold, is accepted', () => {
  for (const [role, type] of PLACES) {
    for (const wanted of Object.values(PERMISSION_PRESETS[role])) {
      const permissions = permissionsOpenTo(role, type).filter((permission) => wanted.includes(permission));
      assert.equal(accessErrors({ role, permissions }, type), null);
    }
  }
});

test('however the switches are moved, the moved one obeys and the result is accepted', () => {
  const moves = fc.array(fc.tuple(fc.nat(), fc.boolean()));
  holdsFor(fc.constantFrom(...PLACES.filter(([role]) => role !== 'institution')), moves, ([role, type], switches) => {
    const open = permissionsOpenTo(role, type);
    let permissions = [];
    for (const [index, on] of switches) {
      const moved = open[index % open.length];
      permissions = switchPermission(role, permissions, moved, on);
      assert.equal(permissions.includes(moved), on);
      assert.equal(accessErrors({ role, permissions }, type), null);
    }
  });
});
