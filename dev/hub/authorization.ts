import type { HttpRequest, HttpResponse } from '../../src/platform/http';
import { createJsonResponse } from '../../src/simulated-server/hub/hub-rest-api';
import type { HubState, HubUser } from '../../src/simulated-server/hub/hub-state';

const ACCESS_TOKEN_LIFETIME_SECONDS = 1800;

const HUB_USERS = {
  administrator: { name: 'Administrator', is_admin: true },
  member: { name: 'Member', is_admin: false },
} satisfies Record<string, HubUser>;

export type HubUsername = keyof typeof HUB_USERS;

/** A browser cannot intercept a redirect, so the page reports it to the preview that frames it. */
function renderSignInPage(getRedirectUrl: (username: HubUsername) => string): HttpResponse {
  const links = (Object.keys(HUB_USERS) as HubUsername[]).map(
    (username) => `<a href="${getRedirectUrl(username)}">Log in as ${username}</a>`,
  );
  const body = `<!doctype html>
    <meta name="viewport" content="width=device-width"><meta name="color-scheme" content="light dark">
    <style>
      body { font: 16px system-ui; margin: 64px 24px; text-align: center }
      a { display: block; margin: 12px 0; padding: 14px; border-radius: 24px; background: #007bb2; color: white; text-decoration: none }
    </style>
    <h2>Simulated Home Assistant</h2>${links.join('')}
    <script>onclick = (event) => { event.preventDefault(); parent.postMessage(event.target.href, '*'); };</script>`;
  return { status: 200, headers: { 'content-type': 'text/html' }, body };
}

/** The hub's `/auth` endpoints. */
export function createAuthorization(state: HubState) {
  const usersByCode = new Map<string, HubUser>();
  const usersByRefreshToken = new Map<string, HubUser>();

  function issueSecret(users: Map<string, HubUser>, user: HubUser): string {
    const secret = state.server.createId('hub-secret');
    users.set(secret, user);
    return secret;
  }

  /** The URL that the sign-in page at `pageUrl` redirects to after `username` logs in. */
  function completeSignIn(pageUrl: string, username: HubUsername): string {
    const parameters = new URL(pageUrl).searchParams;
    const redirectUrl = new URL(parameters.get('redirect_uri') ?? '');
    redirectUrl.searchParams.set('code', issueSecret(usersByCode, HUB_USERS[username]));
    redirectUrl.searchParams.set('state', parameters.get('state') ?? '');
    return redirectUrl.href;
  }

  function grantToken(form: URLSearchParams): HttpResponse {
    const code = form.get('code') ?? '';
    const user = usersByCode.get(code) ?? usersByRefreshToken.get(form.get('refresh_token') ?? '');
    if (!user) return createJsonResponse(400, { error: 'invalid_grant' });
    return createJsonResponse(200, {
      access_token: issueSecret(state.usersByAccessToken, user),
      expires_in: ACCESS_TOKEN_LIFETIME_SECONDS,
      refresh_token: usersByCode.delete(code) ? issueSecret(usersByRefreshToken, user) : undefined,
    });
  }

  /** Returns null for a path that is not one of these endpoints. */
  function handleRequest(request: HttpRequest): HttpResponse | null {
    const form = new URLSearchParams(request.body);
    switch (new URL(request.url).pathname) {
      case '/auth/authorize':
        return renderSignInPage((username) => completeSignIn(request.url, username));
      case '/auth/token':
        return grantToken(form);
      case '/auth/revoke':
        usersByRefreshToken.delete(form.get('token') ?? '');
        return createJsonResponse(200);
      default:
        return null;
    }
  }

  return {
    usersByRefreshToken,
    completeSignIn,
    handleRequest,
    issueLongLivedToken: (username: HubUsername) =>
      issueSecret(state.usersByAccessToken, HUB_USERS[username]),
    issueRefreshToken: (username: HubUsername) =>
      issueSecret(usersByRefreshToken, HUB_USERS[username]),
  };
}
