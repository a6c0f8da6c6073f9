import { changePasswordSchema, profileSchema } from '#rules';
import { requestDeletion } from '../domain/access/deletion.js';
import { changePassword, editProfile } from '../domain/access/profile.js';
import { editFields, unchangeable } from '../middleware/input.js';
import { DONE } from './mount.js';

export const meRoutes = [
  { method: 'get', path: '/me', summary: 'The signed-in account', access: 'signed_in', handle: ({ user }) => ({ data: user }) },
  {
    method: 'patch',
    path: '/me',
    summary: "Change one's own name or notification settings",
    access: 'signed_in',
    body: profileSchema.extend({ ...editFields, ...unchangeable('email', 'role', 'permissions', 'status', 'org_id', 'password') }),
    handle: async ({ user, body }) => ({ data: await editProfile(user, body) }),
  },
  {
    method: 'post',
    path: '/me/password',
    summary: "Change one's own password, which ends the other sessions",
    access: 'signed_in',
    body: changePasswordSchema,
    transaction: false,
    handle: ({ user, body, request }) => changePassword(user, body, request.sessionId).then(() => DONE),
  },
  {
    method: 'delete',
    path: '/me',
    summary: "Ask for one's own account to be deleted. This cannot be undone.",
    access: 'signed_in',
    handle: async ({ user }) => ({ data: await requestDeletion(user) }),
  },
];
