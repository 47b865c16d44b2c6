import type { ChildProcess } from 'node:child_process';
import { once } from 'node:events';
import { connect, createServer, type AddressInfo, type Server } from 'node:net';
import { setTimeout as sleep } from 'node:timers/promises';
import { hasExited } from './processes';

const STARTUP_TIMEOUT_MS = 120_000;
const POLL_INTERVAL_MS = 100;

/** Listens on a loopback port that the operating system chooses, and returns that port. */
export async function listenOnFreePort(server: Server): Promise<number> {
  await once(server.listen(0, '127.0.0.1'), 'listening');
  return (server.address() as AddressInfo).port;
}

export async function findFreePort(): Promise<number> {
  const server = createServer();
  const port = await listenOnFreePort(server);
  await once(server.close(), 'close');
  return port;
}

export async function isPortInUse(port: number): Promise<boolean> {
  const socket = connect({ port, host: 'localhost', autoSelectFamily: true });
  try {
    await once(socket, 'connect');
    return true;
  } catch {
    return false;
  } finally {
    socket.destroy();
  }
}

/** Polls `url` until it answers 2xx. Rejects if `server` exits or the startup timeout elapses. */
export async function waitUntilReady(url: string, server: ChildProcess): Promise<void> {
  const deadline = Date.now() + STARTUP_TIMEOUT_MS;
  while (!hasExited(server) && Date.now() < deadline) {
    const response = await fetch(url).catch(() => null);
    if (response?.ok) {
      return;
    }
    await sleep(POLL_INTERVAL_MS);
  }
  const reason = hasExited(server) ? 'the server exited' : `no 2xx in ${STARTUP_TIMEOUT_MS} ms`;
  throw new Error(`${url} did not become ready: ${reason}.`);
}
