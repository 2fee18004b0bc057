import { attachHub, createTestHub } from '../../dev/hub/test-hub';
import { createTestServer } from '../../dev/server/test-server';
import { createMemoryNetwork } from '../../dev/stand-ins/memory-network';
import { createAlarmDefinition } from '../../tests/support/alarm-definition';
import { createHttpEndpoint } from '../music-assistant/endpoint';
import { ReplyTooLargeError } from '../music-assistant/errors';
import { MAXIMUM_FRAME_LENGTH } from '../music-assistant/frames';
import { startHubLogin } from '../music-assistant/hub-login';
import { createAccessTokens } from './access-tokens';
import { encodeAutomation } from './alarm-automation';
import { getAlarmOverview } from './alarm-overview';
import { createAlarmId, deleteAlarm, saveAlarm, setAlarmEnabled } from './alarm-store';
import { openHubClient } from './hub-client';
import { openIngressEndpoint } from './ingress';
import { readAuthorizationCode, requestRefreshToken } from './oauth';

const HUB_URL = 'http://192.168.1.10:8123';

const getRandomBytes = (byteCount) => new Uint8Array(byteCount).fill(0x0a);

function setUpHub() {
  const network = { ...createMemoryNetwork(), getRandomBytes };
  const hub = createTestHub(createTestServer());
  attachHub(network, HUB_URL, hub);
  const token = hub.authorization.issueRefreshToken('administrator');
  const tokens = createAccessTokens(network, { type: 'refreshToken', token });
  return {
    hub,
    network,
    connect: () => openHubClient(network, HUB_URL, tokens, new AbortController().signal),
    countRefreshes: () => network.httpRequests.filter(({ url }) => url.endsWith('/token')).length,
  };
}

beforeEach(() => {
  jest.useFakeTimers();
});

describe('access tokens', () => {
  test('concurrent connections share one refresh', async () => {
    const { connect, countRefreshes } = setUpHub();
    await Promise.all([connect(), connect()]);
    expect(countRefreshes()).toBe(1);
  });

  test('a token is refreshed before it expires', async () => {
    const { connect, countRefreshes } = setUpHub();
    await connect();
    jest.advanceTimersByTime(1790_000);
    await connect();
    expect(countRefreshes()).toBe(2);
  });

  test('a 401 refreshes the token and repeats the request', async () => {
    const { hub, connect } = setUpHub();
    const client = await connect();
    hub.state.usersByAccessToken.clear();
    expect((await client.sendRestRequest('GET', '/api/states/sun.sun')).status).toBe(404);
  });

  test('a 401 after the refresh rejects the credential', async () => {
    const { hub, network, connect, countRefreshes } = setUpHub();
    const client = await connect();
    network.httpHosts.set(
      HUB_URL,
      (request) =>
        hub.authorization.handleRequest(request) ?? { status: 401, headers: {}, body: '' },
    );

    await expect(client.sendRestRequest('GET', '/api/states/sun.sun')).rejects.toMatchObject({
      failure: 'credentialRejected',
    });
    expect(countRefreshes()).toBe(2);
  });

  test('a rejected credential is not sent again', async () => {
    const { hub, connect, countRefreshes } = setUpHub();
    hub.authorization.usersByRefreshToken.clear();
    await expect(connect()).rejects.toMatchObject({ failure: 'credentialRejected' });
    await expect(connect()).rejects.toMatchObject({ failure: 'credentialRejected' });
    expect(countRefreshes()).toBe(1);
  });

  test('a server error during a refresh does not reject the credential', async () => {
    const { hub, network, connect } = setUpHub();
    network.httpHosts.set(HUB_URL, () => ({ status: 502, headers: {}, body: '' }));
    await expect(connect()).rejects.toThrow('closed');

    attachHub(network, HUB_URL, hub);
    await expect(connect()).resolves.toMatchObject({ baseUrl: HUB_URL });
  });

  describe('of a user who is restricted to the local network', () => {
    const CLOUD_URL = 'https://hub.example.test';

    function setUpLocalOnlyUser() {
      const { hub, network } = setUpHub();
      network.hosts.set('wss://hub.example.test/api/websocket', {
        openSocket(listener) {
          const sendFrame = (frame) =>
            void Promise.resolve().then(() => listener.onMessage(JSON.stringify(frame)));
          sendFrame({ type: 'auth_required' });
          const send = () => sendFrame({ type: 'auth_invalid', message: 'User is local only' });
          return { send, close: () => undefined };
        },
      });
      const token = hub.authorization.issueLongLivedToken('member');
      const tokens = createAccessTokens(network, { type: 'longLivedToken', token });
      const connectAt = (url) => openHubClient(network, url, tokens, new AbortController().signal);
      return { network, connectAt };
    }

    test('are denied at the cloud address, and not rejected', async () => {
      const { connectAt } = setUpLocalOnlyUser();
      await expect(connectAt(CLOUD_URL)).rejects.toMatchObject({ failure: 'accessDenied' });
    });

    test('are sent to the cloud address once', async () => {
      const { network, connectAt } = setUpLocalOnlyUser();
      await expect(connectAt(CLOUD_URL)).rejects.toThrow();
      await expect(connectAt(CLOUD_URL)).rejects.toThrow();
      expect(network.attempts).toHaveLength(1);
    });

    test('stay valid at the local address', async () => {
      const { connectAt } = setUpLocalOnlyUser();
      await expect(connectAt(CLOUD_URL)).rejects.toThrow();
      await expect(connectAt(HUB_URL)).resolves.toMatchObject({ baseUrl: HUB_URL });
    });
  });

  test('a peer that does not greet as a hub gets no credential', async () => {
    const { network, connect } = setUpHub();
    network.hosts.set('ws://192.168.1.10:8123/api/websocket', createTestServer());
    await expect(connect()).rejects.toMatchObject({ failure: 'notHub' });
    expect(network.httpRequests).toEqual([]);
  });
});

test.each(['https://a.invalid/?code=c&state=other', 'https://a.invalid/?state=s', 'no URL'])(
  'the redirect %s yields no code',
  (redirectUrl) => {
    expect(() => readAuthorizationCode(redirectUrl, 's')).toThrow('authorizationFailed');
  },
);

test('the ingress session survives a cookie that iOS prepends with a comma', async () => {
  const { hub, network, connect } = setUpHub();
  const endpoint = await openIngressEndpoint(network, await connect());
  endpoint.openSocket('/ws', { onMessage: () => undefined, onClose: () => undefined });

  const cookieHeader = network.attempts.at(-1)?.headers?.Cookie;
  expect(hub.supervisor.acceptCookie(`proxy=stored,${cookieHeader}`)).toBe(true);
});

test('a frame over the limit fails the pending request at once', async () => {
  const { network, connect } = setUpHub();
  const openSocket = jest.spyOn(network, 'openSocket');
  const reply = (await connect()).sendCommand('get_config');

  openSocket.mock.calls[0][1].onMessage(' '.repeat(MAXIMUM_FRAME_LENGTH + 1));

  await expect(reply).rejects.toThrow(ReplyTooLargeError);
});

describe('128 bits of the platform’s secure random source', () => {
  const expectedToken = '0a'.repeat(16);

  test('are the OAuth state', async () => {
    const { hub, network } = setUpHub();
    const openPage = jest.fn((url) =>
      Promise.resolve(hub.authorization.completeSignIn(url, 'member')),
    );

    await requestRefreshToken(network, HUB_URL, openPage);

    expect(new URL(openPage.mock.calls[0][0]).searchParams.get('state')).toBe(expectedToken);
  });

  test('are the state of the server’s own login', async () => {
    const { network } = setUpHub();
    const body = JSON.stringify({ authorization_url: HUB_URL });
    const sendHttpRequest = () => Promise.resolve({ status: 200, headers: {}, body });
    const endpoint = createHttpEndpoint(HUB_URL, network.openSocket, {}, sendHttpRequest);

    expect(await startHubLogin(endpoint, network)).toMatchObject({ state: expectedToken });
  });

  test('are the ingress client key', async () => {
    const { network, connect } = setUpHub();

    const endpoint = await openIngressEndpoint(network, await connect());

    expect(endpoint.ingressClientKey).toBe(expectedToken);
  });
});

describe('ownership', () => {
  test("a copy of an alarm under the hub's own id is neither listed nor deleted", async () => {
    const { hub, connect } = setUpHub();
    const client = await connect();
    const copy = { id: '1700000000', ...encodeAutomation(createAlarmDefinition()) };
    hub.state.storedAutomations.set(copy.id, copy);
    const alarm = await saveAlarm(client, createAlarmId(), createAlarmDefinition(), true);

    expect((await getAlarmOverview(client, 'test-server')).alarms).toEqual([alarm]);
    await expect(deleteAlarm(client, copy.id)).rejects.toThrow('foreignAutomation');
  });

  test('an automation whose marker was removed is not replaced', async () => {
    const { hub, connect } = setUpHub();
    const id = createAlarmId();
    hub.state.storedAutomations.set(id, { id, description: 'Mine now' });

    await expect(saveAlarm(await connect(), id, createAlarmDefinition(), true)).rejects.toThrow(
      'foreignAutomation',
    );
  });

  test("another automation that took over an alarm's entity id is not switched", async () => {
    const { hub, connect } = setUpHub();
    const client = await connect();
    const alarm = await saveAlarm(client, createAlarmId(), createAlarmDefinition(), true);
    const other = { entityId: alarm.entityId, config: { id: 'other' }, isEnabled: true };
    hub.state.loadedAutomations = new Map([['other', other]]);

    await expect(setAlarmEnabled(client, alarm, false)).rejects.toThrow('automationNotFound');
    expect(other.isEnabled).toBe(true);
  });

  test("another server's alarms are not listed", async () => {
    const client = await setUpHub().connect();
    await saveAlarm(client, createAlarmId(), createAlarmDefinition({ serverId: 'other' }), true);
    expect((await getAlarmOverview(client, 'test-server')).alarms).toEqual([]);
  });
});

test('a hub before 2025.8 lacks the version for alarms', async () => {
  const { hub, connect } = setUpHub();
  hub.state.version = '2025.7.4';
  const overview = await getAlarmOverview(await connect(), 'test-server');
  expect(overview.missingRequirements).toEqual(['version']);
});
