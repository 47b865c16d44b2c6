import { spawn, type ChildProcess, type SpawnOptions } from 'node:child_process';
import { once } from 'node:events';
import path from 'node:path';
import which from 'which';
import { PROJECT_ROOT } from './environment';

interface ProcessOptions extends Pick<SpawnOptions, 'cwd' | 'stdio'> {
  /** Added to this process's environment. */
  env?: Record<string, string>;
}

const INSTALLATION_HINTS = {
  go: 'Install Go from https://go.dev/dl/ and open a new terminal.',
  'golangci-lint': 'Install it from https://golangci-lint.run and open a new terminal.',
  chromium: 'Install Chromium, or set CHROMIUM_PATH in .env to a Chromium or Chrome executable.',
};

/** Returns the path of a required program, or throws an error that says how to install it. */
export function findProgram(name: keyof typeof INSTALLATION_HINTS): string {
  const programPath = which.sync(name, { nothrow: true });
  if (!programPath) {
    throw new Error(`${name} was not found on PATH.\n${INSTALLATION_HINTS[name]}`);
  }
  return programPath;
}

/** Starts a process in the project root. */
export function startProcess(
  command: string,
  args: string[],
  options: ProcessOptions = {},
): ChildProcess {
  const env = { ...process.env, ...options.env };
  return spawn(command, args, { cwd: PROJECT_ROOT, stdio: 'inherit', ...options, env });
}

/** Runs a command to completion, and rejects unless its exit code is 0. */
export async function runCommand(
  command: string,
  args: string[],
  options: ProcessOptions = {},
): Promise<void> {
  const [exitCode, signal] = await once(startProcess(command, args, options), 'exit');
  if (exitCode !== 0) {
    throw new Error(`${path.basename(command)} ${args.join(' ')} failed: ${exitCode ?? signal}`);
  }
}

export function hasExited(child: ChildProcess): boolean {
  return child.exitCode !== null || child.signalCode !== null;
}

const SHUTDOWN_TIMEOUT_MS = 10_000;

/** Sends SIGTERM, then SIGKILL after SHUTDOWN_TIMEOUT_MS, and resolves when the process exits. */
export async function stopProcess(child: ChildProcess): Promise<void> {
  if (hasExited(child)) {
    return;
  }
  const killTimer = setTimeout(() => child.kill('SIGKILL'), SHUTDOWN_TIMEOUT_MS);
  child.kill();
  await once(child, 'exit');
  clearTimeout(killTimer);
}
