import * as v from 'valibot';
import { ConnectionClosedError } from '../music-assistant/errors';
import type { PlatformServices } from '../platform/platform-services';
import { createAccessTokens, type AccessTokens, type HubCredential } from './access-tokens';
import { isHubAdvertised } from './discovery';
import { openHubClient } from './hub-client';
import { openHubSocket } from './hub-socket';
import type { HubNetwork } from './network';

export const hubLinkSchema = v.object({
  /** The address at which the user signed in. */
  url: v.string(),
  /** Present when `url` is HTTP and the hub was advertised there at sign-in. */
  instanceId: v.optional(v.string()),
  /** The Home Assistant Cloud address, as the hub last reported it. */
  cloudUrl: v.optional(v.string()),
  /** The hub has rejected the credential, which is therefore never sent again. */
  needsSignIn: v.optional(v.boolean()),
});

export type HubLink = v.InferOutput<typeof hubLinkSchema>;

export interface LinkContext {
  platform: HubNetwork & Pick<PlatformServices, 'localNetwork'>;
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

/** On another network, another host can have the hub's local address. It must get no credential. */
async function assertHubAtUrl({ platform, link }: Omit<LinkContext, 'credential'>, url: string) {
  if (url !== link.url || link.instanceId === undefined) return;
  if (!(await isHubAdvertised(platform.localNetwork, url, link.instanceId)))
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
