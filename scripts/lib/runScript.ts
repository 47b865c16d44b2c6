import { loadEnvironment } from './environment';

/** Loads .env and runs `main`. A rejection prints only its message and sets exit code 1. */
export function runScript(main: () => Promise<void>): void {
  loadEnvironment();
  main().catch((error: unknown) => {
    console.error(error instanceof Error ? error.message : error);
    process.exitCode = 1;
  });
}
