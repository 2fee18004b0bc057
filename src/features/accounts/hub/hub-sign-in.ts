import { HubError, isHubFailure } from '../../../home-assistant/errors';
import { openIngressEndpoint } from '../../../home-assistant/ingress';
import { readAuthorizationCode } from '../../../home-assistant/oauth';
import { authenticate, getCurrentUser } from '../../../music-assistant/authentication';
import { openClient } from '../../../music-assistant/client';
import { HandshakeError } from '../../../music-assistant/errors';
import { HUB_LOGIN_RETURN_URL, startHubLogin } from '../../../music-assistant/hub-login';
import type { AccountWithSecrets } from '../account';
import { canKeepCredentials, type AccountFormValues } from '../account-form';
import { exchangeLoginToken } from '../account-tokens';
import { getCandidateUrls, getHostname } from '../address';
import { findServer, type SignInContext } from '../find-server';
import { signInAtAddress, signInWithToken, type SignIn, type TestResult } from '../sign-in';
import { findAccountHubUrl, isIngressAccount, openAccountHubClient } from './hub-connection';
import { findHub, runWithHubGrant, type HubGrant } from './hub-grant';

async function findRemoteUrl(context: SignInContext, remoteAddress: string) {
  if (remoteAddress === '') return { remoteUrl: undefined };
  const remoteUrl = await findHub(context, remoteAddress);
  return remoteUrl === null
    ? { remoteUrl: getCandidateUrls(remoteAddress)[0], uncheckedField: 'remoteAddress' as const }
    : { remoteUrl };
}

async function signInThroughIngress(
  context: SignInContext,
  values: AccountFormValues,
  { client: hubClient, link, credential }: HubGrant,
): Promise<TestResult> {
  if (values.headers.length > 0) throw new HubError('headersUnsupported');
  const endpoint = await openIngressEndpoint(context.platform, hubClient);
  const client = await openClient(endpoint, context.signal);
  const user = await getCurrentUser(client);
  return {
    ...(await findRemoteUrl(context, values.remoteAddress)),
    label: values.label || client.serverInfo.name,
    serverId: client.serverInfo.serverId,
    serverUrl: link.url,
    remoteId: undefined,
    authMethod: values.method,
    username: user.username,
    usesIngress: true,
    hub: link,
    tokenCreatedAt: undefined,
    secrets: { hub: credential, token: undefined, headersByUrl: undefined },
  };
}

/** The server's own Home Assistant login. It yields a server token and no hub credential. */
async function signInWithServerLogin(context: SignInContext, values: AccountFormValues) {
  const result = await signInAtAddress(context, values, async ({ endpoint }, signal) => {
    const login = await startHubLogin(endpoint, context.platform);
    if (!login) throw new HubError('noHubLogin');
    const redirectUrl = await context.openAuthorizationPage(login.pageUrl, HUB_LOGIN_RETURN_URL);
    const loginToken = readAuthorizationCode(redirectUrl, login.state);
    // A login can take minutes, in which the first socket may have closed.
    const client = await openClient(endpoint, signal);
    const user = await authenticate(client, loginToken);
    const token = await exchangeLoginToken(client, loginToken, context.platform);
    return { user, token, tokenCreatedAt: Date.now() };
  });
  return { ...result, usesIngress: false };
}

/** Tests an edit with the saved credential. Returns null when the user has to sign in again. */
async function reuseCredential(
  context: SignInContext,
  values: AccountFormValues,
  saved: AccountWithSecrets,
) {
  if (values.hubToken !== '' || !canKeepCredentials(saved.account, values)) return null;
  const link = saved.account.hub;
  const credential = saved.secrets.hub;
  try {
    if (!isIngressAccount(saved.account))
      return await signInWithToken(context, { ...values, token: '' });
    if (!link || !credential) return null;
    const client = await openAccountHubClient(
      { ...saved, platform: context.platform },
      context.signal,
    );
    return await signInThroughIngress(context, values, { client, link, credential });
  } catch (error) {
    const isTokenRejected = error instanceof HandshakeError && error.failure === 'invalidToken';
    if (isTokenRejected || isHubFailure(error, 'credentialRejected')) return null;
    throw error;
  }
}

/** Signs in again wherever the account's hub answers, so that this works away from home too. */
async function renewCredential(
  context: SignInContext,
  values: AccountFormValues,
  saved: AccountWithSecrets,
) {
  const savedLink = saved.account.hub;
  if (!savedLink || !isIngressAccount(saved.account)) return null;
  const { platform, signal } = context;
  const url = await findAccountHubUrl({ ...saved, platform }, signal).catch(() => null);
  if (url === null) return null;
  return runWithHubGrant(context, url, values.hubToken, (grant) => {
    const link = { ...savedLink, cloudUrl: grant.link.cloudUrl, needsSignIn: undefined };
    return signInThroughIngress(context, values, { ...grant, link });
  });
}

/** A hub shows no id before it gets a credential, so a changed address needs a full sign-in. */
async function continueSavedSignIn(context: SignInContext, values: AccountFormValues) {
  const { saved } = context;
  if (saved?.account.authMethod !== values.method || saved.account.serverUrl !== values.address)
    return null;
  return (await reuseCredential(context, values, saved)) ?? renewCredential(context, values, saved);
}

/** Without an add-on, the server may still run on the hub's host. The hub is then linked for alarms. */
async function signInWithGrant(context: SignInContext, values: AccountFormValues, grant: HubGrant) {
  try {
    return await signInThroughIngress(context, values, grant);
  } catch (error) {
    if (!isHubFailure(error, 'noAddOn')) throw error;
    const serverValues = { ...values, address: getHostname(grant.link.url), remoteAddress: '' };
    if (!(await findServer(context, serverValues).catch(() => null))) throw error;

    const result = await signInWithServerLogin(context, serverValues);
    return { ...result, hub: grant.link, secrets: { ...result.secrets, hub: grant.credential } };
  }
}

/** The address can be the hub's or the server's. Returns null for a server that is no add-on. */
async function findHubForAddress(context: SignInContext, values: AccountFormValues) {
  const serverSearch = findServer(context, values);
  // Its failure matters only when the address has no hub either.
  serverSearch.catch(() => undefined);
  const hubUrl = await findHub(context, values.address);
  if (hubUrl !== null) return hubUrl;

  const { client, serverUrl = values.address } = await serverSearch;
  return client.serverInfo.isHubAddOn ? findHub(context, getHostname(serverUrl)) : null;
}

export const signInWithHub: SignIn = async (context, values) => {
  const savedSignIn = await continueSavedSignIn(context, values);
  if (savedSignIn) return savedSignIn;

  const hubUrl = await findHubForAddress(context, values);
  if (hubUrl === null) return signInWithServerLogin(context, values);
  return runWithHubGrant(context, hubUrl, values.hubToken, (grant) =>
    signInWithGrant(context, values, grant),
  );
};

export const signInWithRelay: SignIn = async (context, values) => {
  const savedSignIn = await continueSavedSignIn(context, values);
  if (savedSignIn) return savedSignIn;

  const hubUrl = await findHub(context, values.address);
  if (hubUrl === null) throw new HubError('cloudUnreachable');
  return runWithHubGrant(context, hubUrl, values.hubToken, async (grant) => {
    const result = await signInThroughIngress(context, values, grant).catch((error: unknown) => {
      throw isHubFailure(error, 'noAddOn') ? new HubError('noAddOnForCloud') : error;
    });
    if (grant.link.cloudUrl === undefined) throw new HubError('remoteAccessOff');
    return result;
  });
};
