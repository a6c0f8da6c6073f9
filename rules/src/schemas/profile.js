import { z } from 'zod';
import { NOTIFICATION_KINDS } from '../vocabulary.js';
import { choice, flag, longText, newPassword, shortText, typedPassword } from './fields.js';

export const profileSchema = z
  .object({
    full_name: shortText('Enter your name.'),
    push_enabled: flag(),
    muted_kinds: z.array(choice(NOTIFICATION_KINDS), 'Send a list of kinds.').overwrite((kinds) => [...new Set(kinds)]),
  })
  .partial();

export const changePasswordSchema = z.object({ current_password: typedPassword('Enter your current password.'), password: newPassword() });

export const supportRequestSchema = z.object({ subject: shortText('Say what it is about.'), message: longText('Describe the problem.') });
