import { createServer, type IncomingMessage, type Server, type ServerResponse } from 'node:http';
import path from 'node:path';
import { text } from 'node:stream/consumers';
import { setTimeout as sleep } from 'node:timers/promises';
import serveStatic from 'serve-static';
import * as v from 'valibot';
import WebSocket from 'ws';

import { parseBody, Refusal, type Schemas, type StandInResponse } from './protocol';
import type { StandInApi } from './StandInApi';

const REFUSAL_CODES = {
  401: 'unauthorized',
  413: 'body_too_large',
  429: 'rate_limited',
  500: 'internal',
  503: 'unavailable',
} as const;

/** `PUT /dev/switches` replaces all of them; an absent one is off. */
const switchesSchema = v.strictObject({
  delayMs: v.optional(v.number(), 0),
  isOffline: v.optional(v.boolean(), false),
  refusalStatus: v.optional(v.picklist([401, 413, 429, 500, 503])),
});

const tokenMessageSchema = v.pipe(v.string(), v.parseJson(), v.object({ token: v.string() }));

const CORS_HEADERS = new Map([
  ['Access-Control-Allow-Origin', '*'],
  ['Access-Control-Allow-Methods', '*'],
  ['Access-Control-Allow-Headers', 'Authorization, Content-Type'],
  ['Access-Control-Expose-Headers', 'Retry-After'],
]);

function writeResponse(response: ServerResponse, { status, body, headers }: StandInResponse): void {
  response.writeHead(status, { 'Content-Type': 'application/json', ...headers });
  response.end(JSON.stringify(body));
}

function serveEvents(server: Server, api: StandInApi, isOffline: () => boolean): void {
  const tokensBySocket = new WeakMap<WebSocket, string>();
  const sockets = new WebSocket.Server({
    server,
    path: '/events',
    verifyClient: () => !isOffline(),
  });
  sockets.on('connection', (socket) =>
    socket.once('message', (data) => {
      const message = v.safeParse(tokenMessageSchema, String(data));
      if (message.success) tokensBySocket.set(socket, message.output.token);
    }),
  );
  api.events.on('accountEvent', (account, type) => {
    for (const socket of sockets.clients) {
      if (api.auth.accountsByToken.get(tokensBySocket.get(socket) ?? '') === account) {
        socket.send(JSON.stringify({ type } satisfies Schemas['Event']));
      }
    }
  });
}

/** Serves `api`, its events and the exhibits over HTTP, with the switches in front. */
export function createStandInServer(api: StandInApi, contentDirectory: string): Server {
  const serveContentFile = serveStatic(path.resolve(contentDirectory));
  let switches = v.parse(switchesSchema, {});

  async function handleRequest(request: IncomingMessage, response: ServerResponse): Promise<void> {
    const { method = 'GET', headers } = request;
    const url = new URL(request.url ?? '/', 'http://localhost');
    const body = await text(request);
    if (method === 'OPTIONS') return writeResponse(response, { status: 204 });
    if (url.pathname === '/dev/switches') {
      if (method === 'PUT') switches = parseBody(switchesSchema, body);
      return writeResponse(response, { status: 200, body: switches });
    }
    if (!url.pathname.startsWith('/dev/')) {
      const { delayMs, isOffline, refusalStatus } = switches;
      if (isOffline) return void response.destroy();
      await sleep(delayMs);
      if (refusalStatus) {
        throw new Refusal(refusalStatus, REFUSAL_CODES[refusalStatus], 'refusalStatus is set');
      }
    }
    if (url.pathname.startsWith('/exhibits/')) {
      return serveContentFile(request, response, () => response.writeHead(404).end());
    }
    const { authorization } = headers;
    writeResponse(response, api.handleRequest({ method, url, body, authorization }));
  }

  const server = createServer((request, response) => {
    response.setHeaders(CORS_HEADERS);
    handleRequest(request, response).catch((error: unknown) => {
      const refusal = error instanceof Refusal ? error : new Refusal(500, 'internal', `${error}`);
      writeResponse(response, refusal.toResponse());
    });
  });
  serveEvents(server, api, () => switches.isOffline);
  return server;
}
