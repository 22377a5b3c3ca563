import pg from 'pg';
import { withConnection } from '../src/database/with-connection.js';

export function replaceDatabaseName(databaseUrl: string, databaseName: string): string {
  const url = new URL(databaseUrl);
  url.pathname = databaseName;
  return url.href;
}

function getDatabaseName(databaseUrl: string): string {
  return decodeURIComponent(new URL(databaseUrl).pathname.slice(1));
}

function queryMaintenanceDatabase(
  databaseUrl: string,
  text: string,
  values?: string[],
): Promise<pg.QueryResult> {
  return withConnection(replaceDatabaseName(databaseUrl, 'postgres'), (client) =>
    client.query(text, values),
  );
}

export async function createDatabaseIfMissing(
  databaseUrl: string,
  templateUrl?: string,
): Promise<void> {
  const name = getDatabaseName(databaseUrl);
  const templateName = templateUrl ? getDatabaseName(templateUrl) : 'template0';
  const { rowCount } = await queryMaintenanceDatabase(
    databaseUrl,
    'select from pg_database where datname = $1',
    [name],
  );
  if (rowCount) return;
  await queryMaintenanceDatabase(
    databaseUrl,
    `create database ${pg.escapeIdentifier(name)} template ${pg.escapeIdentifier(templateName)} encoding 'UTF8'`,
  );
}

export async function dropDatabase(databaseUrl: string): Promise<void> {
  const name = pg.escapeIdentifier(getDatabaseName(databaseUrl));
  await queryMaintenanceDatabase(databaseUrl, `drop database if exists ${name} with (force)`);
}
