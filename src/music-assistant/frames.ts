import * as v from 'valibot';
import { optionalBoolean, optionalNumber, optionalString } from './decoding';
import type { Reply } from './request-tracker';

export interface WireEvent {
  name: string;
  objectId: string | null;
  data: unknown;
}

type Frame = { type: 'reply'; reply: Reply } | { type: 'event'; event: WireEvent };

/** In characters. A page of 500 tracks has 0.9 million. */
export const MAXIMUM_FRAME_LENGTH = 64_000_000;
/** Every server version writes the message id first. */
const REPLY_PREFIX_PATTERN = /^\{\s*"message_id"\s*:\s*"(\d+)"/;

const frameSchema = v.object({
  message_id: optionalString,
  result: v.optional(v.unknown(), null),
  partial: optionalBoolean,
  error_code: optionalNumber,
  details: optionalString,
  event: optionalString,
  object_id: optionalString,
  data: v.optional(v.unknown(), null),
});

/** Reads a reply's message id without parsing the frame. Returns null for any other frame. */
export function readMessageId(text: string): string | null {
  return REPLY_PREFIX_PATTERN.exec(text)?.[1] ?? null;
}

/** Returns null for a binary frame, an oversized frame or malformed JSON. */
export function parseFrame(data: string | ArrayBuffer): unknown {
  if (typeof data !== 'string' || data.length > MAXIMUM_FRAME_LENGTH) return null;
  try {
    return JSON.parse(data);
  } catch {
    return null;
  }
}

/** Decodes the envelope of a reply or an event, and returns null for any other value. */
export function decodeFrame(json: unknown): Frame | null {
  const result = v.safeParse(frameSchema, json);
  if (!result.success) return null;
  const wire = result.output;

  if (wire.event !== null) {
    return {
      type: 'event',
      event: { name: wire.event, objectId: wire.object_id, data: wire.data },
    };
  }
  if (wire.message_id === null) return null;
  return {
    type: 'reply',
    reply: {
      messageId: wire.message_id,
      result: wire.result,
      isPartial: wire.partial ?? false,
      errorCode: wire.error_code,
      details: wire.details,
    },
  };
}
