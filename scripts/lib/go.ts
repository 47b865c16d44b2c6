import path from 'node:path';
import { findProgram, runCommand } from './processes';

/** Runs the go command in the server's module. */
export function runGo(args: string[], env: Record<string, string> = {}): Promise<void> {
  return runCommand(findProgram('go'), ['-C', 'server', ...args], { env });
}

export function getDevServerPath(outputDirectory: string): string {
  return path.join(outputDirectory, process.platform === 'win32' ? 'api.exe' : 'api');
}

/** Compiles server/dev. Unlike `go run`, the executable receives the signals sent to its process. */
export function buildDevServer(outputDirectory: string): Promise<void> {
  return runGo(['build', '-buildvcs=false', '-o', getDevServerPath(outputDirectory), './dev']);
}
