import { resetRequestSchema, setPasswordSchema, signInSchema } from '#rules';
import { requestReset, setPasswordByLink } from '../domain/access/links.js';
import { endSession } from '../domain/access/sessions.js';
import { signIn } from '../domain/access/signIn.js';
import { DONE } from './mount.js';

export const authRoutes = [
  {
    method: 'post',
    path: '/auth/login',
    summary: 'Sign in to a portal',
    access: 'public',
    body: signInSchema,
    transaction: false,
    handle: async ({ body, request }) => ({ data: await signIn(body, request.ip) }),
  },
  {
    method: 'post',
    path: '/auth/logout',
    summary: 'End this session',
    access: 'signed_in',
    handle: ({ user, request }) => endSession(user.id, request.sessionId).then(() => DONE),
  },
  {
    method: 'post',
    path: '/auth/reset',
    summary: 'Mail a password reset link',
    access: 'public',
    body: resetRequestSchema,
    transaction: false,
    handle: async ({ body, request }) => ({ data: await requestReset(body.email, request.ip) }),
  },
  {
    method: 'post',
    path: '/auth/password',
    summary: 'Set a password from a reset or invitation link',
    access: 'public',
    body: setPasswordSchema,
    transaction: false,
    handle: async ({ body }) => ({ data: await setPasswordByLink(body) }),
  },
];
