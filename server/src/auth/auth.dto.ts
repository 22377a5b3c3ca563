import { z } from 'zod';
import { timeZoneSchema } from '../http/field-schemas.js';
import { userSchema } from '../users/users.dto.js';

export const emailSchema = z.preprocess(
  (value) => (typeof value === 'string' ? value.trim().toLowerCase() : value),
  z
    .email()
    .max(254)
    .refine((email) => email.indexOf('@') <= 64, 'must have at most 64 characters before @'),
);

/** People type or paste a code as "123 456" or "123-456". */
export const signInCodeSchema = z
  .string()
  .max(32)
  .overwrite((code) => code.replace(/[\s-]/g, ''));

export const codeRequestSchema = z.object({ email: emailSchema }).meta({ id: 'CodeRequest' });

export const sessionRequestSchema = z
  .object({ email: emailSchema, code: signInCodeSchema, timeZone: timeZoneSchema })
  .partial()
  .meta({ id: 'SessionRequest' });

export const sessionSchema = z
  .object({ token: z.string(), user: userSchema })
  .meta({ id: 'Session' });

export type CodeRequest = z.infer<typeof codeRequestSchema>;
export type SessionRequest = z.infer<typeof sessionRequestSchema>;
