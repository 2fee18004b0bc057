import * as v from 'valibot';
import { ProtocolError } from './errors';
import { MAXIMUM_DELAY_MS } from './player-state';

const stringList = v.nullish(v.array(v.string()));
const timestamp = v.pipe(v.number(), v.finite());
const defineRange = (maximum: number) =>
  v.nullish(v.pipe(v.number(), v.integer(), v.minValue(0), v.maxValue(maximum)));

const PAYLOAD_SCHEMAS = {
  auth_ok: v.object({}),
  'server/init': v.object({ server_id: v.string(), version: v.number() }),
  'server/error': v.object({ reason: v.string() }),
  'noise/handshake': v.object({ data: v.string() }),
  'server/hello': v.object({ active_roles: stringList }),
  'server/activate': v.object({ activities: stringList, active_roles: stringList }),
  'server/pair-finalize': v.object({}),
  'server/unpair': v.object({}),
  'server/time': v.object({
    client_transmitted: timestamp,
    server_received: timestamp,
    server_transmitted: timestamp,
  }),
  'server/command': v.object({
    player: v.nullish(
      v.object({
        volume: defineRange(100),
        mute: v.nullish(v.boolean()),
        output_delay_ms: defineRange(MAXIMUM_DELAY_MS),
        static_delay_ms: defineRange(MAXIMUM_DELAY_MS),
      }),
    ),
  }),
  'stream/start': v.object({
    player: v.nullish(
      v.object({
        codec: v.picklist(['flac', 'opus', 'pcm']),
        sample_rate: v.number(),
        channels: v.number(),
        bit_depth: v.nullish(v.number()),
        codec_header: v.nullish(v.string()),
      }),
    ),
  }),
  'stream/clear': v.object({ roles: stringList, from_timestamp: v.nullish(timestamp) }),
  'stream/end': v.object({ roles: stringList }),
};

type MessageType = keyof typeof PAYLOAD_SCHEMAS;

export type Payload<Type extends MessageType> = v.InferOutput<(typeof PAYLOAD_SCHEMAS)[Type]>;

export type ServerMessage = {
  [Type in MessageType]: { type: Type; payload: Payload<Type> };
}[MessageType];

export interface ClientMessage {
  type: string;
  payload: object;
}

export const envelopeSchema = v.pipe(
  v.string(),
  v.parseJson(),
  v.object({ type: v.string(), payload: v.nullish(v.unknown(), {}) }),
);

function isKnownType(type: string): type is MessageType {
  return Object.hasOwn(PAYLOAD_SCHEMAS, type);
}

/** Returns null for a type that this client ignores. Throws `ProtocolError` for a malformed one. */
export function decodeServerMessage(text: string): ServerMessage | null {
  const envelope = v.safeParse(envelopeSchema, text);
  if (!envelope.success) throw new ProtocolError('A message is not a JSON object with a type.');
  const { type } = envelope.output;
  if (!isKnownType(type)) return null;
  const payload = v.safeParse(PAYLOAD_SCHEMAS[type], envelope.output.payload);
  if (!payload.success) {
    throw new ProtocolError(`Malformed ${type} at "${v.getDotPath(payload.issues[0]) ?? ''}".`);
  }
  return { type, payload: payload.output } as ServerMessage;
}
