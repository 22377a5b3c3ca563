import { sql } from 'drizzle-orm';
import type { Database } from '../../src/database/database.js';

/** Each table's rows as text, without the species catalogue, which no request changes. */
export async function readRowsByTable(database: Database): Promise<Record<string, string[]>> {
  const { rows: tables } = await database.execute<{ name: string }>(`
    select tablename as name from pg_tables
    where schemaname = 'public' and tablename not like 'species%' order by name`);
  const rowsByTable: Record<string, string[]> = {};
  for (const { name } of tables) {
    const { rows } = await database.execute<{ text: string }>(
      sql`select record::text as text from ${sql.identifier(name)} as record order by text`,
    );
    rowsByTable[name] = rows.map((row) => row.text);
  }
  return rowsByTable;
}

/** The keys of the files that rows refer to, in the order of `listMediaFiles`. */
export async function listReferencedFiles(database: Database): Promise<string[]> {
  const { rows } = await database.execute<{ key: string }>(`
    select unnest(array[file_key, thumbnail_key]) as key from photos
    union all select unnest(array[file_key, thumbnail_key]) from artefacts`);
  return rows.map((row) => row.key).sort();
}

export async function listJobNames(database: Database): Promise<string[]> {
  const { rows } = await database.execute<{ name: string }>(
    'select task_identifier as name from graphile_worker.jobs order by name',
  );
  return rows.map((row) => row.name);
}
