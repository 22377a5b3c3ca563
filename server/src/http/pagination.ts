import { z } from 'zod';
import type { Cursor, PageRequest } from '../database/keyset.js';
import { fromNumericString } from './field-schemas.js';

const DEFAULT_PAGE_SIZE = 50;
const MAX_PAGE_SIZE = 500;
/** Epoch milliseconds and a UUID. */
const CURSOR_PATTERN = /^-?[0-9]{1,13}_[0-9a-f]{8}(-[0-9a-f]{4}){3}-[0-9a-f]{12}$/;

export interface Page<Item> {
  items: Item[];
  nextCursor: string | null;
}

function formatCursor(cursor: Cursor): string {
  return `${cursor.time.getTime()}_${cursor.id}`;
}

function parseCursor(text: string): Cursor {
  const [epochMs, id] = text.split('_');
  return { time: new Date(Number(epochMs)), id };
}

export const pageQuerySchema = z.object({
  cursor: z
    .string()
    .regex(CURSOR_PATTERN, 'must be the nextCursor of a previous page')
    .transform(parseCursor)
    .optional(),
  limit: fromNumericString(z.int().min(1).max(MAX_PAGE_SIZE)).default(DEFAULT_PAGE_SIZE),
});

export function createPageSchema<Item>(itemSchema: z.ZodType<Item>): z.ZodType<Page<Item>> {
  return z.object({ items: z.array(itemSchema), nextCursor: z.string().nullable() });
}

/** `rows` come from a query that used `buildKeysetClauses`. */
export function toPage<Row>(
  rows: Row[],
  request: PageRequest,
  getCursor: (row: Row) => Cursor,
): Page<Row> {
  const items = rows.slice(0, request.limit);
  const hasNextPage = rows.length > request.limit;
  return {
    items,
    nextCursor: hasNextPage ? formatCursor(getCursor(items[items.length - 1])) : null,
  };
}
