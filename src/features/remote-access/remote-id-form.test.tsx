import { screen } from '@testing-library/react-native';
import { cleanup as stopWebRtcThreads } from 'node-datachannel';
import {
  hasContactedSignaling,
  launchAppWithGateway,
  launchRemoteApp,
  REMOTE_ROUTE,
  submitRemoteId,
  waitUntil,
} from '../../../tests/support/remote-app';
import { advanceTime, press, SERVER_URL, typeText } from '../../../tests/support/render-app';
import { SETUP_STEP_TIMEOUT_MS } from '../../remote-access/peer-session';

const UNREGISTERED_ID = 'AAAAAAAAAAAAAAAAAAAAAAAAAA';

afterAll(stopWebRtcThreads);

describe('an ID that is saved at home by an administrator', () => {
  async function saveAtHome(changes = {}) {
    const app = await launchAppWithGateway();
    app.server.state.users[0]!.user.role = 'admin';
    await app.saveAccount({ serverUrl: SERVER_URL, ...changes });
    await advanceTime();
    return app;
  }

  test('is reported when it is mistyped, without the signaling service', async () => {
    const app = await saveAtHome({ remoteId: UNREGISTERED_ID });

    expect(screen.getByText('That Remote ID isn’t this server’s')).toBeOnTheScreen();
    expect(app.getAccount().remoteId).toBe(UNREGISTERED_ID);
    expect(hasContactedSignaling(app)).toBe(false);
  });

  test('is corrected with one press', async () => {
    const app = await saveAtHome({ remoteId: UNREGISTERED_ID });

    await press('Fix it');

    expect(app.getAccount().remoteId).toBe(app.identity.remoteId);
  });

  test('is not called unknown when its server is offline at its first use', async () => {
    const app = await saveAtHome();
    app.gateway.stop();

    await app.setAtHome(false);
    await advanceTime(1500);

    expect(screen.getByText(/^Your server is offline/)).toBeOnTheScreen();
  });
});

describe('messages', () => {
  test.each([
    ['ABCD-EFGH', 'A Remote ID has 26 letters and digits. This one has 8.'],
    ['Z'.repeat(26), 'That isn’t a Remote ID. Check it for a typo, or paste it.'],
    [UNREGISTERED_ID, 'No server was found with this Remote ID.'],
  ])('the ID %s gives "%s"', async (remoteId, expectedMessage) => {
    await launchAppWithGateway();

    await submitRemoteId(remoteId);

    expect(screen.getByText(expectedMessage)).toBeOnTheScreen();
  });

  test('the message for an unknown ID disappears when the ID is corrected', async () => {
    const { identity } = await launchAppWithGateway();
    await submitRemoteId(UNREGISTERED_ID);

    await typeText('Remote ID', identity.remoteId);

    expect(screen.queryByText('No server was found with this Remote ID.')).toBeNull();
  });

  test('a server that the ID has reached before is reported as offline', async () => {
    const app = await launchRemoteApp();

    app.gateway.stop();
    await advanceTime(1500);

    expect(screen.getByText(/^Your server is offline/)).toBeOnTheScreen();
  });

  test('a network on which no candidate arrives is reported as blocking', async () => {
    const app = await launchAppWithGateway();
    app.signaling.transformMessage = (message) => {
      const sdp = message.data?.sdp?.replace(/^a=candidate.*\r\n/gm, '');
      return message.type === 'ice-candidate' ? null : { ...message, data: { sdp } };
    };
    await submitRemoteId(app.identity.remoteId);
    await waitUntil(() => app.signaling.receivedMessages.some(({ type }) => type === 'answer'));

    await advanceTime(SETUP_STEP_TIMEOUT_MS);

    expect(
      screen.getByText('This network blocks the connection to your server.'),
    ).toBeOnTheScreen();
  });

  test('an unreachable signaling service is named', async () => {
    const { platform, identity } = await launchAppWithGateway();
    platform.network.hosts.delete(platform.signalingUrl);

    await submitRemoteId(identity.remoteId);

    expect(screen.getByText(/remote access service didn’t answer/)).toBeOnTheScreen();
  });
});

describe('the account form', () => {
  async function openEditForm(role: string) {
    const app = await launchAppWithGateway();
    app.server.state.users[0]!.user.role = role;
    await app.saveAccount({ serverUrl: SERVER_URL, remoteId: undefined });
    await advanceTime();
    await press('Settings', 'tab');
    await press(/^Music Assistant/);
    await press('Away from home');
    return app;
  }

  test('an administrator fetches the ID, which is stored only with the form', async () => {
    const app = await openEditForm('admin');

    await press('Get ID from server');
    expect(app.getAccount().remoteId).toBeUndefined();
    await press('Test');

    expect(app.getAccount().remoteId).toBe(app.identity.remoteId);
    expect(hasContactedSignaling(app)).toBe(false);
  });

  test('an administrator learns that remote access is off', async () => {
    const app = await openEditForm('admin');
    app.gateway.stop();

    await press('Get ID from server');

    expect(screen.getByText(/^Remote access is off on this server/)).toBeOnTheScreen();
  });

  test('other users are not offered the fetch', async () => {
    await openEditForm('user');

    expect(screen.queryByRole('button', { name: 'Get ID from server' })).toBeNull();
  });

  test('a link to an ID that is pasted as the address is used as the ID', async () => {
    const app = await launchAppWithGateway();
    await press('Add server');
    await typeText('Address', `https://app.example.test/?remote_id=${app.identity.remoteId}`);
    await press('Token', 'radio');
    await typeText('Token', app.server.token);

    await press('Test');

    await app.waitForRoute(REMOTE_ROUTE);
    expect(app.getAccount().serverUrl).toBeUndefined();
  });

  test('leaving the form revokes the token that its Test has created', async () => {
    const app = await launchAppWithGateway();
    const initialTokens = [...app.server.state.tokens];
    const resumeCreation = app.server.suspendCommand('auth/token/create');
    await submitRemoteId(app.identity.remoteId);
    await waitUntil(() => app.server.getReceivedArguments('auth/token/create').length > 0);
    await press('Back');
    await press('Discard');

    resumeCreation();
    await waitUntil(() => app.server.getReceivedArguments('auth/logout').length === 2);

    expect(app.server.state.tokens).toEqual(initialTokens);
  });

  test('signing in again with the ID alone keeps the saved address', async () => {
    const app = await launchAppWithGateway();
    await app.saveAccount({ serverUrl: SERVER_URL, remoteId: undefined });

    await app.saveAccount();

    expect(app.getAccount()).toMatchObject({
      serverUrl: SERVER_URL,
      remoteId: app.identity.remoteId,
    });
  });
});
