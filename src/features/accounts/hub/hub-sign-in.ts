import { HubError, isHubFailure } from '../../../home-assistant/errors';
import { openIngressEndpoint } from '../../../home-assistant/ingress';
import { readAuthorizationCode } from '../../../home-assistant/oauth';
import { authenticate, getCurrentUser } from '../../../music-assistant/authentication';
import { openClient } from '../../../music-assistant/client';
import { HUB_LOGIN_RETURN_URL, startHubLogin } from '../../../music-assistant/hub-login';
import { canKeepCredentials, type AccountFormValues } from '../account-form';
import { exchangeLoginToken } from '../account-tokens';
import { getCandidateUrls, getHostname } from '../address';
import { findServer, type SignInContext } from '../find-server';
import { signInAtAddress, signInWithToken, type SignIn, type TestResult } from '../sign-in';
import { isIngressAccount, openAccountHubClient } from './hub-connection';
import { findHub, withHubGrant, type HubGrant } from './hub-grant';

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
  const result = await signInAtAddress(context, values, async ({ endpoint }) => {
    const login = await startHubLogin(endpoint);
    if (!login) throw new HubError('noHubLogin');
    const redirectUrl = await context.openAuthorizationPage(login.pageUrl, HUB_LOGIN_RETURN_URL);
    const loginToken = readAuthorizationCode(redirectUrl, login.state);
    // A login can take minutes, in which the first socket may have closed.
    const client = await openClient(endpoint, context.signal);
    const user = await authenticate(client, loginToken);
    const token = await exchangeLoginToken(client, loginToken, context.platform);
    return { user, token, tokenCreatedAt: Date.now() };
  });
  return { ...result, usesIngress: false };
}

/** Tests an edit with the saved sign-in. Returns null when the user has to sign in again. */
async function reuseSignIn(context: SignInContext, values: AccountFormValues) {
  const { saved, platform, signal } = context;
  if (!saved || values.hubToken !== '' || !canKeepCredentials(saved.account, values)) return null;
  if (!isIngressAccount(saved.account)) return signInWithToken(context, { ...values, token: '' });

  const link = saved.account.hub;
  const credential = saved.secrets.hub;
  // A hub shows no id before it gets a credential, so a new address needs a new sign-in.
  if (!link || link.needsSignIn || !credential || values.address !== link.url) return null;
  const client = await openAccountHubClient({ ...saved, platform }, signal);
  return signInThroughIngress(context, values, { client, link, credential });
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

  const { client, serverUrl } = await serverSearch;
  return client.serverInfo.isHubAddOn ? findHub(context, getHostname(serverUrl)) : null;
}

export const signInWithHub: SignIn = async (context, values) => {
  const reusedSignIn = await reuseSignIn(context, values);
  if (reusedSignIn) return reusedSignIn;

  const hubUrl = await findHubForAddress(context, values);
  if (hubUrl === null) return signInWithServerLogin(context, values);
  return withHubGrant(context, hubUrl, values.hubToken, (grant) =>
    signInWithGrant(context, values, grant),
  );
};

export const signInWithRelay: SignIn = async (context, values) => {
  const reusedSignIn = await reuseSignIn(context, values);
  if (reusedSignIn) return reusedSignIn;

  const hubUrl = await findHub(context, values.address);
  if (hubUrl === null) throw new HubError('cloudUnreachable');
  return withHubGrant(context, hubUrl, values.hubToken, async (grant) => {
    const result = await signInThroughIngress(context, values, grant).catch((error: unknown) => {
      throw isHubFailure(error, 'noAddOn') ? new HubError('noAddOnForCloud') : error;
    });
    if (grant.link.cloudUrl === undefined) throw new HubError('remoteAccessOff');
    return result;
  });
};
