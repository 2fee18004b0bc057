import { attachHub, createTestHub } from '../../dev/hub/test-hub';
import { createTestServer } from '../../dev/server/test-server';
import { createMemoryNetwork } from '../../dev/stand-ins/memory-network';
import { createAlarmDefinition } from '../../tests/support/alarm-definition';
import { createAccessTokens } from './access-tokens';
import { encodeAutomation } from './alarm-automation';
import { getAlarmOverview } from './alarm-overview';
import { createAlarmId, deleteAlarm, saveAlarm, setAlarmEnabled } from './alarm-store';
import { openHubClient } from './hub-client';
import { readAuthorizationCode } from './oauth';

const HUB_URL = 'http://192.168.1.10:8123';

function setUpHub() {
  const network = createMemoryNetwork();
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
