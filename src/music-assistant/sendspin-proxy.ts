import type { ConnectionOptions, ProxyCredential } from '../sendspin/connection';
import { getAuthenticationToken } from './authentication';
import { SLOW_COMMAND_TIMEOUT_MS, type Client } from './client';
import { getProviders } from './providers';

export async function hasPhonePlayerSupport(client: Client): Promise<boolean> {
  if (!client.capabilities.canPlayOnPhone) return false;
  const providers = await getProviders(client);
  return providers.some(({ domain, isAvailable }) => domain === 'sendspin' && isAvailable);
}

/** A starting server accepts connections before it has loaded its providers. */
export function subscribeToProviderChanges(client: Client, listener: () => void): () => void {
  return client.subscribeToEvents((event) => {
    if (event.name === 'providers_updated') listener();
  });
}

function getProxyCredential(client: Client): ProxyCredential | null {
  const { ingressClientKey, hasDirectSendspin } = client.endpoint;
  if (hasDirectSendspin) return null;
  if (ingressClientKey !== undefined) {
    return client.capabilities.canBindIngressPlayer ? { ingressClientKey } : null;
  }
  const token = getAuthenticationToken(client);
  return token === undefined ? null : { token };
}

/** The way to the Sendspin server behind the same route and user as `client`. */
export function getSendspinRoute(
  client: Client,
): Pick<ConnectionOptions, 'openSocket' | 'credential' | 'isEncrypted'> {
  return {
    openSocket: (listener) => client.endpoint.openSocket('/sendspin', listener),
    credential: getProxyCredential(client),
    isEncrypted: client.capabilities.canEncryptPhonePlayback,
  };
}

/** Has no effect when the current user has already paired the phone. */
export async function pairPhonePlayer(client: Client, pairingToken: string): Promise<void> {
  await client.sendCommand(
    'sendspin/pair_web_player',
    { pairing_token: pairingToken },
    SLOW_COMMAND_TIMEOUT_MS,
  );
}
