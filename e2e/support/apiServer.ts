import { randomBytes } from 'node:crypto';
import { open, readFile } from 'node:fs/promises';
import path from 'node:path';
import {
  getTestDatabaseUrl,
  replaceDatabaseName,
  runMaintenanceQuery,
} from '../../scripts/lib/database';
import { getDevServerPath } from '../../scripts/lib/go';
import { findFreePort, waitUntilReady } from '../../scripts/lib/network';
import { startProcess, stopProcess } from '../../scripts/lib/processes';

export interface ApiServer {
  url: string;
  databaseUrl: string;
  /** Stops the server and drops its database. */
  stop(): Promise<void>;
}

/** Starts server/dev on a free port and a new database. `env` overrides its environment. */
export async function startApiServer(
  artifactDirectory: string,
  env: Record<string, string>,
): Promise<ApiServer> {
  const databaseName = `pincite_e2e_${randomBytes(6).toString('hex')}`;
  await runMaintenanceQuery(getTestDatabaseUrl(), `CREATE DATABASE ${databaseName}`);
  const databaseUrl = replaceDatabaseName(getTestDatabaseUrl(), databaseName);
  const httpAddress = `127.0.0.1:${await findFreePort()}`;
  const url = `http://${httpAddress}`;

  const logPath = path.join(artifactDirectory, `${databaseName}.log`);
  const logFile = await open(logPath, 'w');
  const server = startProcess(getDevServerPath(artifactDirectory), [], {
    cwd: artifactDirectory,
    // A Redis named in .env would share its job queue with the development server.
    env: { DATABASE_URL: databaseUrl, HTTP_ADDR: httpAddress, REDIS_URL: '', ...env },
    stdio: ['ignore', logFile.fd, logFile.fd],
  });
  await logFile.close();

  async function stop(): Promise<void> {
    await stopProcess(server);
    await runMaintenanceQuery(getTestDatabaseUrl(), `DROP DATABASE ${databaseName} WITH (FORCE)`);
  }

  try {
    await waitUntilReady(`${url}/readyz`, server);
  } catch (error) {
    await stop();
    throw new Error(`server/dev did not start:\n${await readFile(logPath, 'utf8')}`, {
      cause: error,
    });
  }
  return { url, databaseUrl, stop };
}
