import { setTimeout } from 'node:timers/promises';
import { addIntegrationCommands } from '../../../dev/hub/integration-commands';
import { listenOnLoopback } from '../../../dev/server/listen-on-loopback';
import { createTestServer } from '../../../dev/server/test-server';
import { getAlarmOverview } from '../../../src/home-assistant/alarm-overview';
import {
  createAlarmId,
  deleteAlarm,
  installAutomation,
  isAlarmEditedOnHub,
  saveAlarm,
  setAlarmEnabled,
  triggerAlarm,
} from '../../../src/home-assistant/alarm-store';
import { getHubUser } from '../../../src/home-assistant/hub-client';
import { openIngressEndpoint } from '../../../src/home-assistant/ingress';
import { refreshAccessToken, revokeRefreshToken } from '../../../src/home-assistant/oauth';
import { getRemoteUrl } from '../../../src/home-assistant/remote-access';
import { createAlarmDefinition } from '../../support/alarm-definition';
import { waitUntil } from '../wait-until';
import { ADMINISTRATOR, HUB_TIME_ZONE, HUB_URL, MEMBER, network, startRealHub } from './real-hub';

const USER_AUTOMATION = {
  id: 'porch-light',
  alias: 'Porch light',
  triggers: [{ trigger: 'time', at: '19:30:00' }],
  actions: [{ action: 'persistent_notification.create', data: { message: '{{ now() }}' } }],
};

const server = createTestServer();
const serverId = server.state.info.server_id;
let listener;
let hub;

const getOverview = (client = hub.client) => getAlarmOverview(client, serverId);
const getPlayer = (playerId) => server.state.players.get(playerId)!;
const createAlarm = (fields = {}, isEnabled = true) =>
  saveAlarm(hub.client, createAlarmId(), createAlarmDefinition(fields), isEnabled);

async function readHubJson(path) {
  return JSON.parse((await hub.client.sendRestRequest('GET', path)).body);
}

/** The first full minute that is at least 8 s away, as the hub's clock shows it. */
function getNextAlarmTime() {
  const date = new Date(Math.ceil((Date.now() + 8000) / 60_000) * 60_000);
  const hubDate = new Date(date.toLocaleString('en-US', { timeZone: HUB_TIME_ZONE }));
  return { date, time: hubDate.toTimeString().slice(0, 5), weekday: hubDate.getDay() };
}

function getPlayback(playerId) {
  const { playback_state, volume_level, current_media, synced_to } = getPlayer(playerId);
  const album = current_media?.album ?? null;
  return { state: playback_state, volume: volume_level, album, leaderId: synced_to };
}

beforeAll(async () => {
  addIntegrationCommands(server);
  listener = await listenOnLoopback(server);
  hub = await startRealHub([USER_AUTOMATION]);
});

afterAll(async () => {
  await hub?.stop();
  await listener.close();
});

describe('sign-in', () => {
  test('the authorization code flow opens a client as the user', async () => {
    const client = await hub.connect(await hub.signIn(ADMINISTRATOR));
    expect(await getHubUser(client)).toEqual({ name: 'Owner', isAdministrator: true });
  });

  test('a refresh token yields a new access token that the hub accepts', async () => {
    const { token } = await hub.signIn(MEMBER);
    const accessToken = await refreshAccessToken(network, HUB_URL, token);
    const client = await hub.connect({ type: 'longLivedToken', token: accessToken.value });
    expect(await getHubUser(client)).toMatchObject({ name: 'Member' });
  });

  test('a revoked refresh token is rejected', async () => {
    const credential = await hub.signIn(MEMBER);
    await revokeRefreshToken(network, HUB_URL, credential.token);
    await expect(hub.connect(credential)).rejects.toMatchObject({ failure: 'credentialRejected' });
  });

  test('a long-lived token opens a client', async () => {
    const fields = { client_name: 'Test', lifespan: 1 };
    const token = await hub.client.sendCommand('auth/long_lived_access_token', fields);
    const client = await hub.connect({ type: 'longLivedToken', token });
    expect(await getHubUser(client)).toMatchObject({ name: 'Owner' });
  });

  test('an incorrect long-lived token is rejected', async () => {
    await expect(hub.connect({ type: 'longLivedToken', token: 'incorrect' })).rejects.toMatchObject(
      { failure: 'credentialRejected' },
    );
  });
});

describe('a hub with no Supervisor, cloud or integration', () => {
  test('has no add-on', async () => {
    await expect(openIngressEndpoint(network, hub.client)).rejects.toMatchObject({
      failure: 'noAddOn',
    });
  });

  test('has no remote URL', async () => {
    expect(await getRemoteUrl(hub.client)).toBeNull();
  });

  test('lacks the integration for alarms', async () => {
    expect((await getOverview()).missingRequirements).toEqual(['integration']);
  });
});

describe('alarms', () => {
  beforeAll(() => hub.addMusicAssistantIntegration(listener.url, server.token));

  afterEach(async () => {
    hub.writeConfiguration();
    for (const alarm of (await getOverview()).alarms) await deleteAlarm(hub.client, alarm.id);
    await waitUntil(async () => expect((await getOverview()).alarms).toEqual([]));
  });

  test('the overview has the time zone and the entity of each player', async () => {
    expect(await getOverview()).toMatchObject({
      missingRequirements: [],
      timeZone: HUB_TIME_ZONE,
      playerEntityIds: { kitchen: 'media_player.kitchen', study: 'media_player.study' },
    });
  });

  test('acceptance 10: a non-administrator can neither list nor save alarms', async () => {
    await createAlarm();
    const client = await hub.connect(await hub.signIn(MEMBER));

    expect(await getOverview(client)).toMatchObject({
      missingRequirements: ['administrator'],
      alarms: [],
    });
    await expect(
      saveAlarm(client, createAlarmId(), createAlarmDefinition(), true),
    ).rejects.toMatchObject({ failure: 'notAdministrator' });
  });

  test('a saved alarm is listed at once, with its state', async () => {
    const alarm = await createAlarm({ fadeInSeconds: 30 }, false);
    expect((await getOverview()).alarms).toEqual([alarm]);
  });

  test('an edit replaces the alarm', async () => {
    const { id } = await createAlarm();
    const edited = await saveAlarm(hub.client, id, createAlarmDefinition({ time: '22:05' }), true);
    expect((await getOverview()).alarms).toEqual([edited]);
  });

  test('a deleted alarm can be restored', async () => {
    const alarm = await createAlarm({}, false);
    const config = await deleteAlarm(hub.client, alarm.id);
    await installAutomation(hub.client, alarm.id, config!, alarm.isEnabled);
    expect((await getOverview()).alarms).toEqual([alarm]);
  });

  test('template and YAML syntax in a name stays text', async () => {
    const name = '{{ 1 / 0 }} {% raw %} !secret x: "é😀"\n\u0085- #';
    const alarm = await createAlarm({ media: { ...createAlarmDefinition().media, name } });

    expect((await getOverview()).alarms[0]?.media.name).toBe(name);
    expect(await isAlarmEditedOnHub(hub.client, alarm.id)).toBe(false);
  });

  test('a save fails and leaves nothing when automations.yaml is not included', async () => {
    hub.writeConfiguration('');
    await expect(createAlarm()).rejects.toMatchObject({ failure: 'automationNotLoaded' });
    expect(hub.readAutomationsFile()).not.toContain('music_server_remote_alarm');
  });

  test("the user's automation is unchanged after every alarm operation", async () => {
    const id = createAlarmId();
    let alarm;
    let deletedConfig;
    const operations = [
      async () => (alarm = await saveAlarm(hub.client, id, createAlarmDefinition(), true)),
      () => saveAlarm(hub.client, id, createAlarmDefinition({ volume: 10 }), true),
      () => setAlarmEnabled(hub.client, alarm, false),
      () => triggerAlarm(hub.client, alarm),
      async () => (deletedConfig = await deleteAlarm(hub.client, id)),
      () => installAutomation(hub.client, id, deletedConfig, true),
    ];

    for (const runOperation of operations) {
      await runOperation();
      expect(await readHubJson('/api/config/automation/config/porch-light')).toEqual(
        USER_AUTOMATION,
      );
      expect(await readHubJson('/api/states/automation.porch_light')).toMatchObject({
        state: 'on',
        attributes: { last_triggered: null },
      });
    }
  });

  test('a fade-in raises the volume in steps to its target', async () => {
    const alarm = await createAlarm({ playerIds: ['kitchen'], volume: 22, fadeInSeconds: 1 });
    server.receivedCommands.length = 0;
    await triggerAlarm(hub.client, alarm);

    await waitUntil(() =>
      expect(
        server.getReceivedArguments('players/cmd/volume_set').map((args) => args?.volume_level),
      ).toEqual([2, 4, 6, 8, 10, 12, 14, 16, 18, 20, 22]),
    );
  });

  test('a test unmutes the room', async () => {
    getPlayer('kitchen').volume_muted = true;
    await triggerAlarm(hub.client, await createAlarm({ playerIds: ['kitchen'] }));
    await waitUntil(() => expect(getPlayer('kitchen').volume_muted).toBe(false));
  });

  describe('at their time', () => {
    const playbackByPlayerId = new Map();
    let earlyCommands;

    // One wait for the full minute serves every test.
    beforeAll(async () => {
      const { date, time, weekday } = getNextAlarmTime();
      const schedule = { time, weekdays: [weekday] };
      await Promise.all([
        createAlarm({ ...schedule, playerIds: ['living-room', 'dining-room'], volume: 29 }),
        createAlarm({ ...schedule, playerIds: ['garden', 'study'], volume: 57 }),
        createAlarm({ ...schedule, playerIds: ['kitchen'] }, false),
        createAlarm({ time, weekdays: [(weekday + 1) % 7], playerIds: ['kitchen'] }),
      ]);
      server.receivedCommands.length = 0;

      await setTimeout(date.getTime() - Date.now() - 1000);
      earlyCommands = server.getReceivedArguments('player_queues/play_media');
      await waitUntil(() => {
        expect(getPlayer('living-room').playback_state).toBe('playing');
        expect(getPlayer('study').playback_state).toBe('playing');
      });
      for (const id of server.state.players.keys()) playbackByPlayerId.set(id, getPlayback(id));
    }, 120_000);

    test('nothing plays before the time', () => {
      expect(earlyCommands).toEqual([]);
    });

    test('the rooms play the media together at the volume', () => {
      const expected = { state: 'playing', volume: 29, album: 'Blue Hour' };
      expect(playbackByPlayerId.get('living-room')).toEqual({ ...expected, leaderId: null });
      expect(playbackByPlayerId.get('dining-room')).toEqual({
        ...expected,
        leaderId: 'living-room',
      });
    });

    test('the second room plays when the first is offline', () => {
      expect(playbackByPlayerId.get('study')).toEqual({
        state: 'playing',
        volume: 57,
        album: 'Blue Hour',
        leaderId: null,
      });
    });

    test('a disabled alarm and one for another weekday do not play', () => {
      const queueIds = server
        .getReceivedArguments('player_queues/play_media')
        .map((args) => args?.queue_id);
      expect(queueIds.sort()).toEqual(['living-room', 'study']);
    });
  });
});
