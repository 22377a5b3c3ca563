import { z } from 'zod';
import type { Zone } from '@/types/api.generated';
import { parseCoordinate, parseTypedNumber } from './parseTypedNumber';

export const MAX_PLANT_NAME_LENGTH = 100;

function createTextSchema(maxLength: number): z.ZodString {
  return z
    .string()
    .trim()
    .refine((text) => [...text].length <= maxLength, `Use ${maxLength} characters or fewer.`);
}

/** An empty field becomes null. */
function createNumberSchema(
  parse: (text: string) => number,
  isValid: (value: number) => boolean,
  message: string,
): z.ZodType<number | null, string> {
  return z
    .string()
    .transform((text) => (text.trim() === '' ? null : parse(text)))
    .refine((value) => value === null || isValid(value), message);
}

export const zoneFormSchema = z
  .object({
    name: createTextSchema(40).min(1, 'Give the zone a name.'),
    type: z.custom<Zone['type']>(),
    facingDeg: createNumberSchema(
      parseTypedNumber,
      (value) => Number.isInteger(value) && value >= 0 && value <= 359,
      'Enter a whole number from 0 to 359.',
    ),
    lat: createNumberSchema(
      (text) => parseCoordinate(text, ['N', 'S']),
      (value) => Math.abs(value) <= 90,
      'Enter one number from -90 to 90, such as 51.5.',
    ),
    lon: createNumberSchema(
      (text) => parseCoordinate(text, ['E', 'W']),
      (value) => Math.abs(value) <= 180,
      'Enter one number from -180 to 180, such as -0.12.',
    ),
  })
  .refine(({ lat, lon }) => lat !== null || lon === null, {
    path: ['lat'],
    error: 'Add the latitude too.',
  })
  .refine(({ lat, lon }) => lon !== null || lat === null, {
    path: ['lon'],
    error: 'Add the longitude too.',
  });

export type ZoneFormInput = z.input<typeof zoneFormSchema>;
export type ZoneFormOutput = z.output<typeof zoneFormSchema>;

export const plantFormSchema = z.object({
  nickname: createTextSchema(40).transform((text) => text || null),
  notes: createTextSchema(2000).transform((text) => text || null),
  speciesId: z.string().nullable(),
  commonName: z.string(),
  zoneId: z.string(),
  status: z.enum(['active', 'dormant', 'archived']),
  lightNeed: z.enum(['full', 'part', 'shade']).nullable(),
  waterNeed: z.enum(['low', 'medium', 'high']).nullable(),
  frostHardy: z.boolean().nullable(),
});

export type PlantFormInput = z.input<typeof plantFormSchema>;

export const emailFormSchema = z.object({
  email: z.string().trim().pipe(z.email('Enter an email address, such as name@example.com.')),
});

export const codeFormSchema = z.object({
  code: z
    .string()
    .transform((text) => text.replace(/[\s-]/g, ''))
    .pipe(z.string().regex(/^\d{6}$/, 'Enter the 6 digits from the email.')),
});
