import * as v from 'valibot';

import type { components } from '../api/schema.gen';
import { createDelayedCall } from '../scheduling';
import { getBackoffMs } from './backoff';

export type EventType = components['schemas']['Event']['type'];

interface EventSocketOptions {
  apiBaseUrl: string;
  /** Resolves to null for a guest, who gets only `content_updated`. */
  getToken(): Promise<string | null>;
  /** Events sent before this call were missed. */
  onOpen(isReconnection: boolean): void;
  onEvent(type: EventType): void;
}

/** A connection that closes sooner than this counts as one more failure. */
const MIN_STABLE_MS = 30_000;

const eventSchema = v.pipe(
  v.string(),
  v.parseJson(),
  v.object({ type: v.picklist(['content_updated', 'progress_updated', 'account_deleted']) }),
);

/** Keeps `GET /events` open, reconnecting with backoff, until the returned function is called. */
export function openEventSocket(options: EventSocketOptions): () => void {
  let socket: WebSocket | undefined;
  let failureCount = 0;
  let isClosed = false;
  const reconnection = createDelayedCall(
    () => void openConnection().catch(handleFailure),
    () => getBackoffMs(failureCount, Math.random),
  );

  function handleFailure(): void {
    failureCount += 1;
    if (!isClosed) reconnection.schedule();
  }

  async function openConnection(): Promise<void> {
    const token = await options.getToken();
    if (isClosed) return;
    let openedAt = Infinity;
    socket = new WebSocket(`${options.apiBaseUrl.replace(/^http/, 'ws')}/events`);
    socket.onopen = () => {
      openedAt = performance.now();
      if (token !== null) socket?.send(JSON.stringify({ token }));
      options.onOpen(failureCount > 0);
    };
    socket.onmessage = ({ data }) => {
      const event = v.safeParse(eventSchema, data);
      if (event.success && !isClosed) options.onEvent(event.output.type);
    };
    socket.onclose = () => {
      if (performance.now() - openedAt >= MIN_STABLE_MS) failureCount = 0;
      handleFailure();
    };
  }

  openConnection().catch(handleFailure);
  return () => {
    isClosed = true;
    reconnection.cancel();
    socket?.close();
  };
}
