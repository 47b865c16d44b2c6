import * as v from 'valibot';

import type { components } from '../../src/services/api/schema.gen';

export type Schemas = components['schemas'];

export interface StandInRequest {
  method: string;
  url: URL;
  authorization?: string;
  /** JSON text. */
  body?: string;
}

export interface StandInResponse {
  status: number;
  body?: unknown;
  headers?: Record<string, string>;
}

/** Thrown by a route to answer with the contract's error body. */
export class Refusal extends Error {
  constructor(
    readonly status: number,
    readonly errorCode: Schemas['Error']['errorCode'],
    message: string,
    readonly rejectedRecords?: Schemas['RejectedRecord'][],
  ) {
    super(message);
  }

  toResponse(): StandInResponse {
    const { status, errorCode, message, rejectedRecords } = this;
    const body: Schemas['Error'] = { errorCode, message, rejectedRecords };
    return { status, body, headers: status === 429 ? { 'retry-after': '60' } : {} };
  }
}

export function parseBody<Body>(schema: v.GenericSchema<unknown, Body>, text?: string): Body {
  const result = v.safeParse(v.pipe(v.string(), v.parseJson(), schema), text);
  if (!result.success) throw new Refusal(400, 'invalid_request', result.issues[0].message);
  return result.output;
}
