import * as v from 'valibot';
import type { Client } from './client';
import { decodeList, optionalBoolean, stringList } from './decoding';

const providerSchema = v.pipe(
  v.object({
    instance_id: v.string(),
    domain: v.string(),
    type: v.string(),
    name: v.string(),
    available: optionalBoolean,
    supported_features: stringList,
  }),
  v.transform((wire) => ({
    instanceId: wire.instance_id,
    domain: wire.domain,
    name: wire.name,
    isMusicService: wire.type === 'music',
    isAvailable: wire.available ?? true,
    canSearch: wire.supported_features.includes('search'),
  })),
);

/** One account of a music service, or another provider of the server. */
export type Provider = v.InferOutput<typeof providerSchema>;

export async function getProviders(client: Client): Promise<Provider[]> {
  return decodeList(providerSchema, await client.sendCommand('providers'));
}
