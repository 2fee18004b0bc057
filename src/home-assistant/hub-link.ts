import * as v from 'valibot';
import { ConnectionClosedError } from '../music-assistant/errors';
import type { PlatformServices } from '../platform/platform-services';
import { createAccessTokens, type AccessTokens, type HubCredential } from './access-tokens';
import { identifyAdvertisedHub } from './discovery';
import { openHubClient } from './hub-client';
import { openHubSocket } from './hub-socket';
import type { HubNetwork } from './network';

export const hubLinkSchema = v.object({
  /** The address at which the user signed in. */
  url: v.string(),
  /** Present when `url` is HTTP and the hub was advertised there at sign-in. */
  instanceId: v.optional(v.string()),
  /** Without `instanceId`: the id that was advertised at `url` during a later connection to it. */
  observedInstanceId: v.optional(v.string()),
  /** The Home Assistant Cloud address, as the hub last reported it. */
  cloudUrl: v.optional(v.string()),
  /** The hub has rejected the credential, which is therefore never sent again. */
  needsSignIn: v.optional(v.boolean()),
});

export type HubLink = v.InferOutput<typeof hubLinkSchema>;

export interface LinkContext {
  platform: HubNetwork & Pick<PlatformServices, 'localNetwork' | 'networkMonitor'>;
  link: HubLink;
  credential: HubCredential;
}

const accessTokensByPlatform = new WeakMap<HubNetwork, Map<string, AccessTokens>>();

/** Every connection with one credential shares its access token and its record of refusals. */
function getAccessTokens({ platform, credential }: LinkContext): AccessTokens {
  const tokensBySecret = accessTokensByPlatform.get(platform) ?? new Map<string, AccessTokens>();
  const tokens = tokensBySecret.get(credential.token) ?? createAccessTokens(platform, credential);
  accessTokensByPlatform.set(platform, tokensBySecret.set(credential.token, tokens));
  return tokens;
}

async function canTrustLinkUrl({ platform, link }: Omit<LinkContext, 'credential'>) {
  const { localNetwork, networkMonitor } = platform;
  const { url, instanceId, observedInstanceId } = link;
  if (instanceId !== undefined)
    return (await identifyAdvertisedHub(localNetwork, url, instanceId)) === 'same';
  // Mobile data carries no multicast DNS, so a search there would only delay the connection.
  if (observedInstanceId === undefined || networkMonitor.getConnectionType() === 'cellular')
    return true;
  // The user may have signed in through a VPN, where the hub is never advertised.
  return (await identifyAdvertisedHub(localNetwork, url, observedInstanceId)) !== 'other';
}

/** On another network, another host can have the hub's local address. It must get no credential. */
async function assertHubAtUrl(context: Omit<LinkContext, 'credential'>, url: string) {
  if (url === context.link.url && !(await canTrustLinkUrl(context)))
    throw new ConnectionClosedError('The hub is not advertised on this network.');
}

/** `url` is one of the hub's addresses. */
export async function openLinkedClient(context: LinkContext, url: string, signal: AbortSignal) {
  await assertHubAtUrl(context, url);
  return openHubClient(context.platform, url, getAccessTokens(context), signal);
}

/** Resolves with `url` once the linked hub has greeted there. */
export async function probeLinkedUrl(
  context: Omit<LinkContext, 'credential'>,
  url: string,
  signal: AbortSignal,
) {
  await assertHubAtUrl(context, url);
  (await openHubSocket(context.platform, url, signal)).close();
  return url;
}
