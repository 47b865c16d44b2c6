import { runCommand } from './processes';

export const EXPO_CLI_PATH = require.resolve('expo/bin/cli');

/** Stops the Expo CLI from calling Expo's services and from rewriting tsconfig.json. */
export const EXPO_ENVIRONMENT = {
  EXPO_OFFLINE: '1',
  EXPO_NO_TELEMETRY: '1',
  EXPO_NO_TYPESCRIPT_SETUP: '1',
};

/** Builds a production bundle with the command that Gradle and Xcode use. */
export function exportBundle(args: string[], env: Record<string, string> = {}): Promise<void> {
  return runCommand(
    process.execPath,
    [EXPO_CLI_PATH, 'export:embed', '--dev=false', '--minify=false', ...args],
    { env: { ...EXPO_ENVIRONMENT, ...env }, stdio: ['ignore', 'ignore', 'inherit'] },
  );
}
