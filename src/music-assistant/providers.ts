import * as v from 'valibot';
import type { Client } from './client';
import { decodeList, decodeValue, optionalBoolean, stringList } from './decoding';
import { CommandError, ProtocolError } from './errors';

/** The server names one of several instances "Service [account]". */
const INSTANCE_NAME_PATTERN = /^(.+?) \[(.+)\]$/;

const providerSchema = v.pipe(
  v.object({
    instance_id: v.string(),
    domain: v.string(),
    type: v.string(),
    name: v.string(),
    available: optionalBoolean,
    is_streaming_provider: optionalBoolean,
    supported_features: stringList,
  }),
  v.transform(({ supported_features: features, ...wire }) => ({
    instanceId: wire.instance_id,
    domain: wire.domain,
    name: wire.name,
    isMusicService: wire.type === 'music',
    isAvailable: wire.available ?? true,
    isStreaming: wire.is_streaming_provider ?? false,
    canSearch: features.includes('search'),
    canCreatePlaylists:
      features.includes('playlist_create') || features.includes('playlist_create_tracks'),
    canEditPlaylistTracks: features.includes('playlist_tracks_edit'),
    canMovePlaylistTracks: features.includes('playlist_tracks_move'),
  })),
);

/** One account of a music service, or another provider of the server. */
export interface Provider extends v.InferOutput<typeof providerSchema> {
  serviceName: string;
  /** Null when the instance has the service's own name. */
  accountLabel: string | null;
}

/** Returns undefined when the server has no readable manifest for `domain`. */
async function getServiceName(client: Client, domain: string): Promise<string | undefined> {
  try {
    // The argument's name differs between versions, and the server ignores the unknown one.
    const args = { instance_id_or_domain: domain, domain };
    const manifest = await client.sendCommand('providers/manifests/get', args);
    return decodeValue(v.object({ name: v.string() }), manifest).name;
  } catch (error) {
    if (error instanceof CommandError || error instanceof ProtocolError) return undefined;
    throw error;
  }
}

export function splitInstanceName(name: string, manifestName?: string) {
  const [, prefix, suffix] = INSTANCE_NAME_PATTERN.exec(name) ?? [];
  const serviceName = manifestName ?? prefix ?? name;
  if (prefix === serviceName) return { serviceName, accountLabel: suffix ?? null };
  return { serviceName, accountLabel: name === serviceName ? null : name };
}

export async function getProviders(client: Client): Promise<Provider[]> {
  const providers = decodeList(providerSchema, await client.sendCommand('providers'));
  const musicServices = providers.filter((provider) => provider.isMusicService);
  const domains = [...new Set(musicServices.map((provider) => provider.domain))];
  const serviceNames = await Promise.all(domains.map((domain) => getServiceName(client, domain)));
  return providers.map((provider) => ({
    ...provider,
    ...splitInstanceName(provider.name, serviceNames[domains.indexOf(provider.domain)]),
  }));
}
