import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';
import { PROJECT_ROOT } from './lib/environment';
import { runGo } from './lib/go';
import { findProgram, runCommand } from './lib/processes';
import { runScript } from './lib/runScript';

const SERVER_DIRECTORY = path.join(PROJECT_ROOT, 'server');

function readGeneratedCode(): string {
  return readdirSync(SERVER_DIRECTORY, { recursive: true, encoding: 'utf8' })
    .filter((fileName) => fileName.endsWith('.go'))
    .map((fileName) => readFileSync(path.join(SERVER_DIRECTORY, fileName), 'utf8'))
    .filter((source) => /^\/\/ Code generated .* DO NOT EDIT\.$/m.test(source))
    .join('');
}

runScript(async () => {
  const previousCode = readGeneratedCode();
  await runGo(['generate', './...']);
  if (readGeneratedCode() !== previousCode) {
    throw new Error('The generated Go code was out of date. It is now regenerated: commit it.');
  }
  // A shared cache returns another checkout's file paths, which the path exclusions do not match.
  const env = { GOLANGCI_LINT_CACHE: path.join(PROJECT_ROOT, 'build/golangci-lint') };
  await runCommand(findProgram('golangci-lint'), ['run'], { cwd: SERVER_DIRECTORY, env });
});
