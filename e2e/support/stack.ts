import { getContentDirectory, loadEnvironment } from '../../scripts/lib/environment';
import { startApiServer } from './apiServer';
import { buildArtifacts, removeArtifacts } from './artifacts';
import { startPreviewServer } from './previewServer';

export interface StackOptions {
  /** The content that the server publishes at start. Defaults to CONTENT_DIR, then content/. */
  contentDirectory?: string;
  /** Further environment variables for server/dev. */
  serverEnvironment?: Record<string, string>;
  /** The output of an earlier build. Without it, the stack builds and removes its own. */
  artifactDirectory?: string;
}

export interface StackAddresses {
  previewUrl: string;
  apiUrl: string;
  databaseUrl: string;
  artifactDirectory: string;
}

export interface Stack extends StackAddresses {
  stop(): Promise<void>;
}

/** Starts the browser preview and server/dev on free ports, with a database of their own. */
export async function startStack(options: StackOptions = {}): Promise<Stack> {
  loadEnvironment();
  const cleanups: (() => Promise<void>)[] = [];
  async function stop(): Promise<void> {
    for (const cleanup of cleanups.splice(0).reverse()) {
      await cleanup();
    }
  }

  try {
    const artifactDirectory = options.artifactDirectory ?? (await buildArtifacts());
    if (!options.artifactDirectory) {
      cleanups.push(() => removeArtifacts(artifactDirectory));
    }
    const api = await startApiServer(artifactDirectory, {
      CONTENT_DIR: options.contentDirectory ?? getContentDirectory(),
      ...options.serverEnvironment,
    });
    cleanups.push(api.stop);
    const preview = await startPreviewServer(artifactDirectory, api.url);
    cleanups.push(preview.stop);
    return {
      previewUrl: preview.url,
      apiUrl: api.url,
      databaseUrl: api.databaseUrl,
      artifactDirectory,
      stop,
    };
  } catch (error) {
    await stop();
    throw error;
  }
}
