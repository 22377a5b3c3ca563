import { z } from 'zod';
import { signInCodeSchema } from '../../auth/auth.dto.js';

/** Accepts any input, so that a mistake is shown beside its field instead of as a JSON error. */
export const linkFormSchema = z
  .object({
    step: z.enum(['edit-email', 'send-code', 'confirm']).catch('edit-email'),
    email: z.string().max(512).catch(''),
    code: signInCodeSchema.catch(''),
  })
  .catch({ step: 'edit-email', email: '', code: '' });

export type LinkForm = z.infer<typeof linkFormSchema>;
