import { z } from 'zod';
import { ROLES } from '../vocabulary.js';
import { choice, emailAddress, newPassword, shortText, typedPassword } from './fields.js';

export const signInSchema = z.object({ email: emailAddress(), password: typedPassword(), portal: choice(ROLES) });

export const resetRequestSchema = z.object({ email: emailAddress() });

export const setPasswordSchema = z.object({ token: shortText('Open the link that you were sent.'), password: newPassword() });
