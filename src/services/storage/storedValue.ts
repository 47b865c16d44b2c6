import * as v from 'valibot';

const SCHEMA_VERSION = 1;

const envelopeSchema = v.object({ schemaVersion: v.number(), value: v.unknown() });

/**
 * `corrupt`: the stored text is not a valid value. `unreadable`: the read failed, or a later
 * release wrote the value; it may be intact, so it must not be overwritten.
 */
export type ReadResult<Value> =
  | { status: 'found'; value: Value }
  | { status: 'missing' | 'corrupt' | 'unreadable'; value?: undefined };

export function encodeValue(value: unknown): string {
  return JSON.stringify({ schemaVersion: SCHEMA_VERSION, value });
}

export function decodeValue<Value>(
  text: string,
  schema: v.GenericSchema<unknown, Value>,
): ReadResult<Value> {
  try {
    const envelope = v.parse(envelopeSchema, JSON.parse(text));
    if (envelope.schemaVersion > SCHEMA_VERSION) return { status: 'unreadable' };
    return { status: 'found', value: v.parse(schema, envelope.value) };
  } catch {
    return { status: 'corrupt' };
  }
}
