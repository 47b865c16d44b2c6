import { mkdir, mkdtemp, rm } from 'node:fs/promises';
import path from 'node:path';
import { PROJECT_ROOT } from '../../scripts/lib/environment';
import { exportBundle } from '../../scripts/lib/expo';
import { buildDevServer } from '../../scripts/lib/go';

export const PREVIEW_BUNDLE_NAME = 'preview.js';

/**
 * The API address that the bundle is built with. The preview server substitutes the address of its
 * own stack, so Metro's cache and one bundle serve every run.
 */
export const API_URL_PLACEHOLDER = 'http://api.pincite.invalid';

/** Builds server/dev and the preview bundle into a new directory, and returns that directory. */
export async function buildArtifacts(): Promise<string> {
  const buildDirectory = path.join(PROJECT_ROOT, 'build');
  await mkdir(buildDirectory, { recursive: true });
  const artifactDirectory = await mkdtemp(path.join(buildDirectory, 'e2e-'));
  const results = await Promise.allSettled([
    buildDevServer(artifactDirectory),
    exportBundle(
      [
        '--platform=web',
        '--entry-file=dev/index.tsx',
        `--bundle-output=${path.join(artifactDirectory, PREVIEW_BUNDLE_NAME)}`,
        `--assets-dest=${artifactDirectory}`,
      ],
      { EXPO_PUBLIC_API_URL: API_URL_PLACEHOLDER },
    ),
  ]);
  const failure = results.find((result) => result.status === 'rejected');
  if (failure) {
    await removeArtifacts(artifactDirectory);
    throw failure.reason;
  }
  return artifactDirectory;
}

export function removeArtifacts(artifactDirectory: string): Promise<void> {
  return rm(artifactDirectory, { recursive: true, force: true });
}
