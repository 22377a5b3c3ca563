import { IANAZone } from 'luxon';
import { z } from 'zod';

const DECIMAL_PATTERN = /^\s*[+-]?(\d+\.?\d*|\.\d+)(e[+-]?\d+)?\s*$/i;
/** Absorbs floating-point error in `x + width`. */
const BOX_EDGE_TOLERANCE = 1e-6;

export const idSchema = z.guid().toLowerCase();

export const fractionSchema = z.number().min(0).max(1);
export const latitudeSchema = z.number().min(-90).max(90);
export const longitudeSchema = z.number().min(-180).max(180);

/** A response field: serializes a `Date`. */
export const instantSchema = z.preprocess(
  (value) => (value instanceof Date ? value.toISOString() : value),
  z.string().meta({ format: 'date-time' }),
);

/** YYYY-MM-DD. PostgreSQL has no year 0. */
export const calendarDateSchema = z.iso
  .date()
  .refine((value) => !value.startsWith('0000'), 'year must be at least 1');

export const timeZoneSchema = z
  .string()
  .max(64)
  .refine((name) => IANAZone.isValidZone(name), 'must be an IANA time zone name');

/** Trimmed user text. PostgreSQL cannot store the NUL character. */
export function createTextSchema(maxLength: number): z.ZodString {
  return (
    z
      .string()
      .trim()
      .refine((text) => !text.includes('\0'), 'must not contain the NUL character')
      // Counts code points, as JSON Schema does; an emoji is two UTF-16 units.
      .refine((text) => [...text].length <= maxLength, `must be at most ${maxLength} characters`)
      .meta({ maxLength })
  );
}

/** A number in a query string or form field. Unlike `z.coerce`, it rejects an empty string. */
export function fromNumericString(schema: z.ZodNumber): z.ZodType<number> {
  return z.preprocess(
    (value) => (typeof value === 'string' && DECIMAL_PATTERN.test(value) ? Number(value) : value),
    schema,
  );
}

/** A boolean in a query string or form field. */
export const booleanStringSchema = z.preprocess(
  (value) => (value === 'true' || value === 'false' ? value === 'true' : value),
  z.boolean(),
);

/** Fractions of the upright photo. */
export const boxSchema = z
  .object({
    x: fractionSchema,
    y: fractionSchema,
    width: fractionSchema.positive(),
    height: fractionSchema.positive(),
  })
  .refine(
    (box) => Math.max(box.x + box.width, box.y + box.height) <= 1 + BOX_EDGE_TOLERANCE,
    'must lie inside the photo: x + width and y + height must be at most 1',
  )
  // Requests share this component with responses, whose schemas forbid unknown properties.
  .meta({ id: 'Box', additionalProperties: undefined });

export type Box = z.infer<typeof boxSchema>;
