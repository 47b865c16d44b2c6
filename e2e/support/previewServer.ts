import { once } from 'node:events';
import { readFile } from 'node:fs/promises';
import { createServer } from 'node:http';
import path from 'node:path';
import serveStatic from 'serve-static';
import { PROJECT_ROOT } from '../../scripts/lib/environment';
import { listenOnFreePort } from '../../scripts/lib/network';
import { API_URL_PLACEHOLDER, PREVIEW_BUNDLE_NAME } from './artifacts';

const FONT_URL_PREFIX = '/assets/node_modules/@expo-google-fonts';

export interface PreviewServer {
  url: string;
  stop(): Promise<void>;
}

/** Serves dev/public and the built bundle at the paths that Metro serves them at. */
export async function startPreviewServer(
  artifactDirectory: string,
  apiUrl: string,
): Promise<PreviewServer> {
  const bundleSource = await readFile(path.join(artifactDirectory, PREVIEW_BUNDLE_NAME), 'utf8');
  const bundle = Buffer.from(bundleSource.replaceAll(API_URL_PLACEHOLDER, apiUrl));
  const servePage = serveStatic(path.join(PROJECT_ROOT, 'dev/public'));
  const serveImage = serveStatic(artifactDirectory);
  const serveFont = serveStatic(path.join(PROJECT_ROOT, 'node_modules/@expo-google-fonts'));

  const server = createServer((request, response) => {
    const sendNotFound = () => response.writeHead(404).end();
    if (request.url?.startsWith('/dev/index.bundle')) {
      response.writeHead(200, { 'Content-Type': 'text/javascript; charset=utf-8' }).end(bundle);
    } else if (request.url?.startsWith(FONT_URL_PREFIX)) {
      request.url = request.url.slice(FONT_URL_PREFIX.length);
      serveFont(request, response, sendNotFound);
    } else if (request.url?.startsWith('/assets/')) {
      serveImage(request, response, sendNotFound);
    } else {
      servePage(request, response, sendNotFound);
    }
  });

  return {
    url: `http://127.0.0.1:${await listenOnFreePort(server)}`,
    async stop() {
      server.close().closeAllConnections();
      await once(server, 'close');
    },
  };
}
