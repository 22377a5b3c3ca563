import { asc, desc, sql, type SQL } from 'drizzle-orm';
import type { PgColumn } from 'drizzle-orm/pg-core';

/** The sort key of the last row of the previous page. */
export interface Cursor {
  time: Date;
  id: string;
}

export interface PageRequest {
  cursor?: Cursor;
  limit: number;
}

export interface KeysetClauses {
  where: SQL | undefined;
  orderBy: SQL[];
  /** One more than the page size; the extra row shows that another page exists. */
  limit: number;
}

export function buildKeysetClauses(
  page: PageRequest,
  columns: { time: PgColumn; id: PgColumn },
  direction: 'asc' | 'desc',
): KeysetClauses {
  const sortBy = direction === 'asc' ? asc : desc;
  const operator = direction === 'asc' ? sql`>` : sql`<`;
  return {
    where:
      page.cursor &&
      sql`(${columns.time}, ${columns.id}) ${operator} (${page.cursor.time.toISOString()}, ${page.cursor.id})`,
    orderBy: [sortBy(columns.time), sortBy(columns.id)],
    limit: page.limit + 1,
  };
}
