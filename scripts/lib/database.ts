import { userInfo } from 'node:os';
import { URL } from 'node:url';
import { Client } from 'pg';

const DEFAULT_DATABASE_URL = 'postgres://localhost:5432/pincite_dev';
const CONNECTION_TIMEOUT_MS = 5_000;

export function getDatabaseUrl(): string {
  return process.env.DATABASE_URL || DEFAULT_DATABASE_URL;
}

/** The server on which tests create their own databases. */
export function getTestDatabaseUrl(): string {
  return process.env.TEST_DATABASE_URL || getDatabaseUrl();
}

export function replaceDatabaseName(databaseUrl: string, databaseName: string): string {
  const url = new URL(databaseUrl);
  url.pathname = databaseName;
  return url.href;
}

/** Runs `sql` in the `postgres` database of the server that `databaseUrl` names. */
export async function runMaintenanceQuery(databaseUrl: string, sql: string): Promise<void> {
  if (!/^postgres(ql)?:\/\//.test(databaseUrl) || !URL.canParse(databaseUrl)) {
    throw new Error('DATABASE_URL must have the form postgres://user:password@host:5432/database.');
  }
  // pgx and psql default to the operating system's user; pg reads only $USER, which can be unset.
  process.env.PGUSER ??= userInfo().username;
  const client = new Client({
    connectionString: replaceDatabaseName(databaseUrl, 'postgres'),
    connectionTimeoutMillis: CONNECTION_TIMEOUT_MS,
  });
  try {
    await client.connect().catch((error: NodeJS.ErrnoException) => {
      throw new Error(
        `Cannot connect to PostgreSQL at ${client.host}:${client.port} ` +
          `(${error.message || error.code}).\n` +
          'Start PostgreSQL, or set DATABASE_URL in .env (see .env.example).',
      );
    });
    await client.query(sql);
  } finally {
    await client.end();
  }
}

export function checkDatabaseConnection(databaseUrl: string): Promise<void> {
  return runMaintenanceQuery(databaseUrl, 'SELECT 1');
}
