import { execFileSync } from 'node:child_process';
import { readdirSync } from 'node:fs';
import path from 'node:path';
import { dependencies } from '../package.json';
import { PROJECT_ROOT } from './lib/environment';
import { runScript } from './lib/runScript';

const AUTOLINKING_CLI_PATH = require.resolve('expo/bin/autolinking');
const APPLICATION_ID = 'com.pincite.app';

interface ReactNativeConfig {
  dependencies: Record<string, unknown>;
  project: { android?: { packageName: string } };
}

function runAutolinking<Output>(command: string, platform: string): Output {
  const args = [AUTOLINKING_CLI_PATH, command, '--json', '--platform', platform];
  return JSON.parse(execFileSync(process.execPath, args, { encoding: 'utf8' })) as Output;
}

function hasNativeCode(packageName: string): boolean {
  const entries = readdirSync(path.join(PROJECT_ROOT, 'node_modules', packageName));
  return entries.includes('android');
}

function checkPlatform(platform: string, nativePackages: string[]): void {
  const config = runAutolinking<ReactNativeConfig>('react-native-config', platform);
  const { modules } = runAutolinking<{ modules: { packageName: string }[] }>(
    'resolve',
    platform === 'ios' ? 'apple' : platform,
  );
  const linkedPackages = [
    ...Object.keys(config.dependencies),
    ...modules.map(({ packageName }) => packageName),
  ];
  const unlinkedPackages = nativePackages.filter((name) => !linkedPackages.includes(name));
  if (unlinkedPackages.length > 0) {
    throw new Error(`Autolinking for ${platform} misses ${unlinkedPackages.join(', ')}.`);
  }
  const packageName = config.project.android?.packageName;
  if (platform === 'android' && packageName !== APPLICATION_ID) {
    throw new Error(`The Android package is ${packageName}, expected ${APPLICATION_ID}.`);
  }
  console.log(`${platform}: autolinking finds all ${nativePackages.length} native dependencies`);
}

/** Throws when two installed versions of one native module would be linked. */
function checkForDuplicates(): void {
  const { duplicates } = runAutolinking<{ duplicates: { name: string }[] }>('verify', 'native');
  if (duplicates.length > 0) {
    const names = duplicates.map(({ name }) => name).join(', ');
    throw new Error(`Native modules are installed in more than one version: ${names}.`);
  }
}

runScript(async () => {
  const nativePackages = Object.keys(dependencies).filter(hasNativeCode);
  checkPlatform('android', nativePackages);
  checkPlatform('ios', nativePackages);
  checkForDuplicates();
});
