import type { ChildProcess } from 'node:child_process';
import { once } from 'node:events';
import path from 'node:path';
import { parseArgs } from 'node:util';
import { checkDatabaseConnection, getDatabaseUrl } from './lib/database';
import { getContentDirectory, PROJECT_ROOT } from './lib/environment';
import { EXPO_CLI_PATH, EXPO_ENVIRONMENT } from './lib/expo';
import { buildDevServer, getDevServerPath } from './lib/go';
import { isPortInUse, waitUntilReady } from './lib/network';
import { findProgram, startProcess, stopProcess } from './lib/processes';
import { runScript } from './lib/runScript';

const OUTPUT_DIRECTORY = path.join(PROJECT_ROOT, 'build/dev');

async function checkPort(port: number, serverName: string, variableName: string): Promise<void> {
  if (!Number.isInteger(port) || port < 1 || port > 65_535) {
    throw new Error(`${variableName}=${process.env[variableName]} names no valid port.`);
  }
  if (await isPortInUse(port)) {
    throw new Error(
      `Port ${port}, which ${serverName} needs, is in use.\n` +
        `Stop the program that listens on it, or set ${variableName} in .env (see .env.example).`,
    );
  }
}

type StartApi = (httpAddress: string) => ChildProcess;

async function prepareGoServer(): Promise<void> {
  findProgram('go');
  await checkDatabaseConnection(getDatabaseUrl());
  console.log('Compiling the API…');
  await buildDevServer(OUTPUT_DIRECTORY);
}

function startStandIn(httpAddress: string): ChildProcess {
  return startProcess(process.execPath, ['--import=tsx', 'dev/standin/main.ts'], {
    env: { HTTP_ADDR: httpAddress },
  });
}

function startGoServer(httpAddress: string): ChildProcess {
  return startProcess(getDevServerPath(OUTPUT_DIRECTORY), [], {
    cwd: path.join(PROJECT_ROOT, 'server'),
    env: {
      DATABASE_URL: getDatabaseUrl(),
      HTTP_ADDR: httpAddress,
      CONTENT_DIR: getContentDirectory(),
    },
  });
}

function startMetro(port: number): ChildProcess {
  // A piped stdout turns off Expo's interactive menu, which offers Expo Go and captures Ctrl-C.
  const metro = startProcess(process.execPath, [EXPO_CLI_PATH, 'start', `--port=${port}`], {
    env: { ...EXPO_ENVIRONMENT, EXPO_PUBLIC_FOLDER: 'dev/public' },
    stdio: ['ignore', 'pipe', 'inherit'],
  });
  metro.stdout?.pipe(process.stdout);
  return metro;
}

/** Starts both servers, adding each to `servers`, and rejects when either exits. */
async function runServers(
  startApi: StartApi,
  httpAddress: string,
  metroPort: number,
  servers: ChildProcess[],
) {
  const apiUrl = `http://${httpAddress.replace(/^(0\.0\.0\.0)?:/, 'localhost:')}`;
  const previewUrl = `http://localhost:${metroPort}`;

  const api = startApi(httpAddress);
  servers.push(api);
  await waitUntilReady(`${apiUrl}/readyz`, api);
  const apiExit = once(api, 'exit').then(() => 'The API');

  const metro = startMetro(metroPort);
  servers.push(metro);
  await waitUntilReady(`${previewUrl}/status`, metro);
  const metroExit = once(metro, 'exit').then(() => 'Metro');

  console.log(`\nPincite is running. Ctrl-C stops it.\n  App  ${previewUrl}\n  API  ${apiUrl}\n`);
  throw new Error(`${await Promise.race([apiExit, metroExit])} exited; see its output above.`);
}

runScript(async () => {
  const httpAddress = process.env.HTTP_ADDR || '127.0.0.1:8080';
  const metroPort = Number(process.env.RCT_METRO_PORT || 8081);
  const { values } = parseArgs({ options: { 'stand-in': { type: 'boolean' } } });
  const startApi = values['stand-in'] ? startStandIn : startGoServer;

  await checkPort(Number(httpAddress.split(':').pop()), 'the API', 'HTTP_ADDR');
  await checkPort(metroPort, 'Metro', 'RCT_METRO_PORT');
  if (!values['stand-in']) await prepareGoServer();

  const servers: ChildProcess[] = [];
  const stopSignal = new Promise((resolve) => {
    ['SIGINT', 'SIGTERM', 'SIGHUP'].forEach((signal) => process.on(signal, resolve));
  });
  try {
    await Promise.race([stopSignal, runServers(startApi, httpAddress, metroPort, servers)]);
  } finally {
    for (const server of servers) {
      await stopProcess(server);
    }
  }
});
