import { z } from 'zod';
import { instantText } from './parts.js';

export const userSchema = z
  .object({
    id: z.string(),
    email: z.string(),
    displayName: z.string(),
    role: z.enum(['diner', 'moderator']),
    createdAt: instantText,
  })
  .meta({ id: 'User' });

export const sessionSchema = z.object({ token: z.string(), user: userSchema });
