import { existsSync } from 'node:fs';
import path from 'node:path';

export const PROJECT_ROOT = path.resolve(__dirname, '../..');

/** Adds the variables of .env to process.env. Variables that are already set keep their values. */
export function loadEnvironment(): void {
  const envFilePath = path.join(PROJECT_ROOT, '.env');
  if (existsSync(envFilePath)) {
    process.loadEnvFile(envFilePath);
  }
}

/** Returns CONTENT_DIR as an absolute path. A relative value starts at the project root. */
export function getContentDirectory(): string {
  return path.resolve(PROJECT_ROOT, process.env.CONTENT_DIR || 'content');
}
