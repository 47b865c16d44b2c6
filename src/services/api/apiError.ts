import { isAxiosError } from 'axios';
import * as v from 'valibot';

import type { components } from './schema.gen';

export type ErrorCode = components['schemas']['Error']['errorCode'];

/** What a refused request's response says. A proxy's response has no `errorCode`. */
export interface ApiFailure {
  status?: number;
  errorCode?: ErrorCode;
  rejectedIds: string[];
  /** From `Retry-After`; 0 without it. */
  retryAfterMs: number;
}

const errorBodySchema = v.object({
  errorCode: v.string(),
  rejectedRecords: v.optional(v.array(v.object({ id: v.string() }))),
});

/** `header` is a number of seconds or an HTTP date. */
function parseRetryAfter(header: string): number {
  const delayMs = /^\d+$/.test(header) ? Number(header) * 1000 : Date.parse(header) - Date.now();
  return delayMs > 0 ? delayMs : 0;
}

export function getApiFailure(error: unknown): ApiFailure {
  const response = isAxiosError(error) ? error.response : undefined;
  const result = v.safeParse(errorBodySchema, response?.data);
  const body = result.success ? result.output : undefined;
  return {
    status: response?.status,
    errorCode: body?.errorCode as ErrorCode | undefined,
    rejectedIds: body?.rejectedRecords?.map(({ id }) => id) ?? [],
    retryAfterMs: parseRetryAfter(String(response?.headers['retry-after'] ?? '')),
  };
}
