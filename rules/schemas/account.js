import { z } from 'zod';

import { LIMITS } from '../limits.js';
import { orRequired, text } from './parts.js';

const email = text(LIMITS.email)
  .toLowerCase()
  .regex(/^[^\s@]+@[^\s@.]+(\.[^\s@.]+)+$/, 'invalid_email');

const newPassword = z
  .string(orRequired('invalid'))
  .min(LIMITS.shortestPassword, 'password_length')
  .max(LIMITS.password, 'password_length');

const knownPassword = z
  .string(orRequired('invalid'))
  .min(1, 'required')
  .max(LIMITS.password, 'password_length');

export const signUpSchema = z.object({
  email,
  password: newPassword,
  displayName: text(LIMITS.displayName),
});

export const signInSchema = z.object({ email, password: knownPassword });

export const passwordResetSchema = z.object({ email, code: text(64), password: newPassword });

export const passwordChangeSchema = z.object({
  currentPassword: knownPassword,
  password: newPassword,
});
