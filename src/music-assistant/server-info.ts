import * as v from 'valibot';
import { optionalBoolean, optionalNumber, optionalString } from './decoding';
import { HandshakeError } from './errors';

/** The schema of server 2.7. */
const OLDEST_SERVER_SCHEMA_VERSION = 28;
/** The newest schema that this client was written against. Newer servers work until they drop it. */
const CLIENT_SCHEMA_VERSION = 152;

const serverInfoSchema = v.pipe(
  v.object({
    server_id: v.string(),
    server_version: v.string(),
    schema_version: v.number(),
    min_supported_schema_version: optionalNumber,
    name: optionalString,
    homeassistant_addon: optionalBoolean,
  }),
  v.transform((wire) => ({
    serverId: wire.server_id,
    version: wire.server_version,
    schemaVersion: wire.schema_version,
    minimumClientSchemaVersion: wire.min_supported_schema_version ?? 0,
    name: wire.name ?? 'Music Assistant',
    isHubAddOn: wire.homeassistant_addon ?? false,
  })),
);

export type ServerInfo = v.InferOutput<typeof serverInfoSchema>;

export function isServerInfo(json: unknown): boolean {
  return v.is(serverInfoSchema, json);
}

/** Decodes the first frame of a socket. Throws `HandshakeError` unless the server is supported. */
export function decodeServerInfo(frame: unknown): ServerInfo {
  const result = v.safeParse(serverInfoSchema, frame);
  if (!result.success) throw new HandshakeError('notMusicAssistant');
  const info = result.output;
  if (info.schemaVersion < OLDEST_SERVER_SCHEMA_VERSION) throw new HandshakeError('serverTooOld');
  if (info.minimumClientSchemaVersion > CLIENT_SCHEMA_VERSION)
    throw new HandshakeError('appTooOld');
  return info;
}
