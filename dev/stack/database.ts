import {userInfo} from 'node:os';
import {Client, defaults, escapeIdentifier} from 'pg';

// Like libpq and asyncpg, connect as the system user when the URL names none.
defaults.user = userInfo().username;

/** Returns the URL of `databaseName` on the PostgreSQL server that DATABASE_URL names. */
export function buildDatabaseUrl(databaseName: string): string {
  const url = new URL(
    process.env.DATABASE_URL ?? 'postgresql://localhost:5432',
  );
  url.pathname = databaseName;
  return url.href;
}

async function executeAdminSql(
  sql: string,
  values: string[] = [],
): Promise<number> {
  const client = new Client({
    connectionString: buildDatabaseUrl('postgres'),
    connectionTimeoutMillis: 10_000,
  });
  await client.connect();
  try {
    return (await client.query(sql, values)).rowCount ?? 0;
  } finally {
    await client.end();
  }
}

export async function hasDatabase(databaseName: string): Promise<boolean> {
  return (
    (await executeAdminSql('SELECT FROM pg_database WHERE datname = $1', [
      databaseName,
    ])) > 0
  );
}

export async function createDatabase(databaseName: string): Promise<void> {
  await executeAdminSql(
    `CREATE DATABASE ${escapeIdentifier(databaseName)} TEMPLATE template0 ENCODING 'UTF8'`,
  );
}

export async function dropDatabase(databaseName: string): Promise<void> {
  await executeAdminSql(
    `DROP DATABASE IF EXISTS ${escapeIdentifier(databaseName)} WITH (FORCE)`,
  );
}
