import type { OpenAuthorizationPage } from '../../home-assistant/oauth';
import { openClient, type Client } from '../../music-assistant/client';
import type { Endpoint } from '../../music-assistant/endpoint';
import { HandshakeError } from '../../music-assistant/errors';
import type { PlatformServices } from '../../platform/platform-services';
import type { RequestHeaders } from '../../platform/socket';
import { openEndpointById } from '../remote-access';
import type { AccountWithSecrets } from './account';
import type { AccountFormValues } from './account-form';
import { createUrlEndpoint } from './account-routes';
import { getCandidateUrls, isPrivateAddress } from './address';
import { diagnoseAddress } from './diagnose-address';
import type { LocalNetworkPermission } from './local-network-permission';
import { raceAttempts } from './race-attempts';
import { AddressError, type AddressField } from './sign-in-error';

/** The delay between attempts on two candidate URLs of one address, likeliest first. */
export const CANDIDATE_DELAY_MS = 150;

export interface SignInContext {
  platform: PlatformServices;
  localNetworkPermission: LocalNetworkPermission;
  openAuthorizationPage: OpenAuthorizationPage;
  /** The account that is being edited. */
  saved?: AccountWithSecrets;
  /** Aborts when the Test has ended or the user has left the form, and closes every socket. */
  signal: AbortSignal;
}

export interface FoundServer {
  /** Open and not authenticated. */
  client: Client;
  serverUrl: string | undefined;
  remoteUrl: string | undefined;
  remoteId: string | undefined;
  headersByUrl: Record<string, RequestHeaders> | undefined;
  /** The address that did not answer from this network, if only the other one did. */
  uncheckedField: AddressField | undefined;
}

async function openAddress(
  { platform, localNetworkPermission, signal }: SignInContext,
  field: AddressField,
  address: string,
  headers?: RequestHeaders,
) {
  const openCandidates = () =>
    raceAttempts(
      getCandidateUrls(address).map((url) => async (attemptSignal) => ({
        url,
        client: await openClient(createUrlEndpoint(platform, url, headers), attemptSignal),
      })),
      { delayMs: CANDIDATE_DELAY_MS, signal },
    );
  const hadAccess = localNetworkPermission.store.getState() === 'granted';

  async function retryAfterPrompt(error: unknown) {
    if (error instanceof HandshakeError || signal.aborted || !isPrivateAddress(address))
      throw error;
    const access = await localNetworkPermission.requestAccess();
    if (access === 'denied') throw new AddressError(field, 'localNetworkDenied');
    if (hadAccess || access === 'unknown') throw error;
    return openCandidates();
  }

  try {
    return await openCandidates().catch(retryAfterPrompt);
  } catch (error) {
    if (error instanceof AddressError) throw error;
    throw new AddressError(
      field,
      await diagnoseAddress(address, error, { ...platform, signal, headers }),
    );
  }
}

async function openRemoteId({ platform, saved, signal }: SignInContext, remoteId: string) {
  const target = { remoteId, confirmedRemoteId: saved?.account.confirmedRemoteId };
  return openClient(await openEndpointById(platform, target, signal), signal);
}

/** Opens another client on the route of `endpoint`. A WebRTC endpoint has only one API socket. */
export function reopenClient(context: SignInContext, endpoint: Endpoint): Promise<Client> {
  const { remoteId } = endpoint;
  return remoteId ? openRemoteId(context, remoteId) : openClient(endpoint, context.signal);
}

type Outcome = PromiseSettledResult<{ url: string; client: Client } | undefined>;

/** Returns undefined for an address that did not answer, and throws any other failure. */
function getOpenedAddress(outcome: Outcome) {
  if (outcome.status === 'fulfilled') return outcome.value;
  const error = outcome.reason as AddressError;
  if (error.failure === 'unreachable' || error.failure === 'unreachableOverHttps') return undefined;
  throw error;
}

/**
 * Opens the form's addresses. One of two may be silent, because a home address is out of reach
 * elsewhere and many routers do not serve the remote one at home. The Remote ID is opened only when
 * neither answers.
 */
export async function findServer(
  context: SignInContext,
  { address, remoteAddress, remoteId, headers }: AccountFormValues,
): Promise<FoundServer> {
  const proxyHeaders =
    headers.length > 0
      ? Object.fromEntries(headers.map(({ name, value }) => [name, value]))
      : undefined;
  const [directOutcome, remoteOutcome] = await Promise.allSettled([
    address
      ? openAddress(context, 'address', address, remoteAddress ? undefined : proxyHeaders)
      : undefined,
    remoteAddress ? openAddress(context, 'remoteAddress', remoteAddress, proxyHeaders) : undefined,
  ]);

  const direct = getOpenedAddress(directOutcome);
  const remote = getOpenedAddress(remoteOutcome);
  const client =
    (direct ?? remote)?.client ?? (remoteId ? await openRemoteId(context, remoteId) : undefined);
  if (!client) throw (directOutcome as PromiseRejectedResult).reason;
  if (remote && remote.client.serverInfo.serverId !== client.serverInfo.serverId) {
    throw new AddressError('remoteAddress', 'differentServer');
  }

  // A saved URL that was not edited stays as it is, whatever its likeliest reading would be.
  const guessUrl = (text: string, savedUrl?: string) =>
    text === savedUrl ? savedUrl : getCandidateUrls(text)[0];
  const serverUrl = direct?.url ?? guessUrl(address, context.saved?.account.serverUrl);
  const remoteUrl = remote?.url ?? guessUrl(remoteAddress, context.saved?.account.remoteUrl);
  const proxiedUrl = remoteUrl ?? serverUrl;
  const uncheckedRemoteField = remoteAddress && !remote ? 'remoteAddress' : undefined;
  return {
    client,
    serverUrl,
    remoteUrl,
    remoteId: remoteId || undefined,
    headersByUrl: proxyHeaders && proxiedUrl ? { [proxiedUrl]: proxyHeaders } : undefined,
    uncheckedField: address && !direct ? 'address' : uncheckedRemoteField,
  };
}
