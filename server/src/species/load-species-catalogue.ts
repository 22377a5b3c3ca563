import { eq, getTableColumns, sql, type SQL } from 'drizzle-orm';
import type { PgTable } from 'drizzle-orm/pg-core';
import { chunk, mapValues, snakeCase } from 'es-toolkit';
import { createHash } from 'node:crypto';
import { readFile } from 'node:fs/promises';
import type { Executor } from '../database/database.js';
import { species, speciesCatalogueVersion, speciesNames } from '../database/schema/species.js';
import { CARE_TABLE_URL, readCareTable } from './care-table.js';
import { CATALOGUE_URL, readCatalogue } from './catalogue-file.js';
import { buildNameRows, buildSpeciesRows } from './catalogue-rows.js';

/** Increment after a code change that alters the rows built from unchanged data files. */
const ROW_FORMAT_VERSION = 1;
const BATCH_ENTRY_COUNT = 20_000;

async function computeCatalogueVersion(): Promise<string> {
  const contentHash = createHash('sha256')
    .update(await readFile(CATALOGUE_URL))
    .update(await readFile(CARE_TABLE_URL))
    .digest('hex');
  return `${ROW_FORMAT_VERSION}-${contentHash}`;
}

/** Passes `rows` as one JSON parameter, which is far faster than a parameter for each value. */
function selectJsonRows<Table extends PgTable>(table: Table, rows: Table['$inferInsert'][]): SQL {
  const columnDefinitions = Object.entries(getTableColumns(table)).map(
    ([key, column]) => `"${key}" ${column.getSQLType()}`,
  );
  return sql`select * from json_to_recordset(${JSON.stringify(rows)}) as (${sql.raw(columnDefinitions.join(', '))})`;
}

/** Returns the statements that recreate them. A bulk build is much faster than an update a row. */
async function dropNameIndexes(transaction: Executor): Promise<string[]> {
  const { rows } = await transaction.execute<{ name: string; definition: string }>(sql`
    select indexrelid::regclass as name, pg_get_indexdef(indexrelid) as definition
    from pg_index where indrelid = 'species_names'::regclass`);
  await transaction.execute(`drop index ${rows.map((row) => row.name).join(', ')}`);
  return rows.map((row) => row.definition);
}

async function writeCatalogue(transaction: Executor): Promise<void> {
  const careRows = await readCareTable();
  const updatedColumns = mapValues(
    getTableColumns(species),
    (_column, key) => sql`excluded.${sql.identifier(snakeCase(key))}`,
  );

  // A species that leaves the catalogue loses its names but keeps its row, which plants reference.
  await transaction.execute(sql`truncate ${speciesNames}`);
  const indexDefinitions = await dropNameIndexes(transaction);
  for (const entries of chunk(await readCatalogue(), BATCH_ENTRY_COUNT)) {
    const speciesRows = buildSpeciesRows(entries, careRows);
    await transaction
      .insert(species)
      .select(selectJsonRows(species, speciesRows))
      .onConflictDoUpdate({ target: species.id, set: updatedColumns });
    await transaction
      .insert(speciesNames)
      .select(selectJsonRows(speciesNames, buildNameRows(speciesRows, careRows)));
  }
  for (const definition of indexDefinitions) await transaction.execute(definition);
  await transaction.execute(sql`analyze ${species}, ${speciesNames}`);
}

/** Brings the species tables up to date with the bundled catalogue and care table. */
export async function loadSpeciesCatalogue(database: Executor): Promise<void> {
  const version = await computeCatalogueVersion();
  await database.transaction(async (transaction) => {
    // Replicas that start together wait here, then find the version already loaded.
    await transaction.execute(sql`select pg_advisory_xact_lock(hashtext('species_catalogue'))`);
    const matchCount = await transaction.$count(
      speciesCatalogueVersion,
      eq(speciesCatalogueVersion.version, version),
    );
    if (matchCount > 0) return;

    await writeCatalogue(transaction);
    await transaction.delete(speciesCatalogueVersion);
    await transaction.insert(speciesCatalogueVersion).values({ version });
  });
}
