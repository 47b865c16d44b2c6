import { readFile, stat } from 'node:fs/promises';
import path from 'node:path';
import { PROJECT_ROOT } from './lib/environment';
import { exportBundle } from './lib/expo';
import { runScript } from './lib/runScript';

async function checkForDevModules(sourceMapPath: string): Promise<void> {
  const { sources } = JSON.parse(await readFile(sourceMapPath, 'utf8')) as { sources: string[] };
  // The source map names each module by its path from the project root.
  if (!sources.includes('/index.js')) {
    throw new Error(`${sourceMapPath} does not list /index.js, so its modules cannot be checked.`);
  }
  const devModules = sources.filter((source) => source.startsWith('/dev/'));
  if (devModules.length > 0) {
    throw new Error(`The release bundle holds modules from dev/:\n${devModules.join('\n')}`);
  }
}

runScript(async () => {
  for (const platform of ['android', 'ios']) {
    const bundleName = `build/${platform}.hbc`;
    const bundlePath = path.join(PROJECT_ROOT, bundleName);
    await exportBundle([
      `--platform=${platform}`,
      '--entry-file=index.js',
      '--bytecode',
      `--bundle-output=${bundlePath}`,
      `--sourcemap-output=${bundlePath}.map`,
    ]);
    await checkForDevModules(`${bundlePath}.map`);
    const { size } = await stat(bundlePath);
    console.log(`${bundleName}: ${(size / 1e6).toFixed(2)} MB (${size} bytes)`);
  }
});
