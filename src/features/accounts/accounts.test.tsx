import { act, screen } from '@testing-library/react-native';
import {
  openAccountForm,
  openAccountsScreen,
  readAllValues,
  REMOTE_URL,
  signInWithRemoteAddress,
  submitPassword,
} from '../../../tests/support/account-steps';
import {
  addServer,
  advanceTime,
  launchApp,
  launchSignedInApp,
  press,
  quitApp,
  SERVER_URL,
  typeText,
} from '../../../tests/support/render-app';
import { createScene } from '../../../tests/support/scenes';
import { revokeToken } from '../../simulated-server/commands/authentication';
import { startDemoPlayback } from '../../simulated-server/demo/demo-server';
import { createChecksummedStore } from '../../storage/checksummed-store';
import { getSceneService } from '../scenes';

const CABIN_URL = 'http://192.168.2.30:8095';

const getState = (services) => services.accounts.store.getState();
const getActiveLabel = (services) =>
  getState(services).accounts.find(({ id }) => id === getState(services).session?.id)?.label;
const queryAlbum = (name = /Blue Hour/) => screen.queryAllByRole('button', { name })[0] ?? null;

/** Adds and activates an account on a second server, whose first album has another name. */
async function addCabinAccount(platform) {
  const server = addServer(platform, CABIN_URL, { serverId: 'cabin' });
  server.state.info.name = 'Cabin';
  server.state.mediaItems.get('library://album/1').name = 'Cabin Songs';
  await openAccountsScreen();
  await press('Add server');
  await submitPassword(undefined, CABIN_URL);
  return server;
}

async function deleteAccount(label) {
  await openAccountsScreen();
  await press(`Delete ${label}`);
  await press('Delete');
}

describe('deleting', () => {
  test('acceptance 11: deleting the active account activates the other one', async () => {
    const { platform, services } = await launchSignedInApp();
    await addCabinAccount(platform);
    await deleteAccount('Cabin');
    expect(getActiveLabel(services)).toBe('Music Assistant');
    expect(queryAlbum()).toBeOnTheScreen();
  });

  test('the last account leaves Welcome and empty storage', async () => {
    const { platform } = await launchSignedInApp();
    await advanceTime(3000);
    await deleteAccount('Music Assistant');
    await advanceTime(3000);
    expect(screen.getByRole('button', { name: 'Try demo' })).toBeOnTheScreen();
    expect([...platform.keyValueStore.getKeys(), ...platform.secrets.getKeys()]).toEqual([]);
  });

  test('a token that the app created is revoked', async () => {
    const { server } = await openAccountForm();
    await submitPassword();
    await deleteAccount('Music Assistant');
    expect(server.state.tokens).toMatchObject([{ token: server.token }]);
  });

  test('a pasted token stays valid', async () => {
    const { server } = await launchSignedInApp();
    await deleteAccount('Music Assistant');
    expect(server.state.tokens).toMatchObject([{ token: server.token }]);
  });
});

describe('switching', () => {
  test('the chosen account opens at the next launch', async () => {
    const { platform } = await launchSignedInApp();
    await addCabinAccount(platform);
    await openAccountsScreen();
    await press(/Music Assistant/, 'radio');
    expect(getActiveLabel((await launchApp(platform)).services)).toBe('Music Assistant');
  });

  test('a late reply from the first server does not appear in the second', async () => {
    let resumeAlbums;
    const { platform } = await launchSignedInApp({
      prepareServer: (server) =>
        (resumeAlbums = server.suspendCommand('music/albums/library_items')),
    });
    await addCabinAccount(platform);
    resumeAlbums();
    await advanceTime();
    expect(queryAlbum(/Cabin Songs/)).toBeOnTheScreen();
    expect(queryAlbum()).toBeNull();
  });
});

describe('editing', () => {
  async function openEditScreen() {
    await openAccountsScreen();
    await press('Edit Music Assistant');
  }

  test('renaming needs no server', async () => {
    const { server, services } = await launchSignedInApp();
    server.setReachable(false);
    await openEditScreen();
    await typeText('Account name', 'Home');
    await press('Save');
    expect(getActiveLabel(services)).toBe('Home');
  });

  test('a new address needs no password', async () => {
    const { platform, server, services } = await signInWithRemoteAddress();
    platform.network.hosts.set('ws://192.168.1.21:8095/ws', server);
    await openEditScreen();
    await typeText('Address', '192.168.1.21');
    await press('Test');
    expect(getState(services).accounts).toMatchObject([
      { serverUrl: 'http://192.168.1.21:8095', remoteUrl: REMOTE_URL },
    ]);
  });

  test('another server at the new address receives no saved token', async () => {
    const { platform } = await launchSignedInApp();
    const otherServer = addServer(platform, CABIN_URL, { serverId: 'cabin' });
    await openEditScreen();
    await typeText('Address', CABIN_URL);
    await press('Test');
    expect(otherServer.receivedCommands).toEqual([]);
  });

  test('adding the same user again keeps the remote address', async () => {
    const { services } = await signInWithRemoteAddress();
    await openAccountsScreen();
    await press('Add server');
    await submitPassword();
    expect(getState(services).accounts).toMatchObject([{ remoteUrl: REMOTE_URL }]);
  });
});

describe('a rejected token', () => {
  async function revokeAppToken() {
    const app = await signInWithRemoteAddress();
    revokeToken(app.server, app.server.state.tokens.at(-1).token_id);
    await advanceTime(1200);
    return app;
  }

  test('it marks the account and opens its edit screen', async () => {
    const { services } = await revokeAppToken();
    expect(getState(services).accounts).toMatchObject([{ needsSignIn: true }]);
    expect(screen.getByLabelText('Address')).toHaveDisplayValue(SERVER_URL);
    expect(screen.getByLabelText('Username')).toHaveDisplayValue('listener');
  });

  test('it keeps the scenes and the cache for the next launch', async () => {
    const { platform, server, session } = await launchSignedInApp();
    const { repository } = getSceneService(session, platform);
    await act(() => repository.saveScene('sunday', createScene('Sunday'), true));
    revokeToken(server, server.state.tokens.at(-1)!.token_id);
    await advanceTime(1200);

    await quitApp();
    await launchApp(platform);
    await press('Back');

    expect(queryAlbum()).toBeOnTheScreen();
    await press('Scenes', 'tab');
    expect(screen.getByRole('button', { name: 'Apply Sunday' })).toBeOnTheScreen();
  });

  test('signing in again resumes the same session', async () => {
    const { services, session } = await revokeAppToken();
    await typeText('Password', 'listener-password');
    await press('Test');
    expect(getState(services).session).toBe(session);
    expect(session.playback.getState().isLive).toBe(true);
    expect(queryAlbum()).toBeOnTheScreen();
  });
});

describe('offline', () => {
  async function relaunchOffline() {
    const { platform, server } = await launchSignedInApp({ prepareServer: startDemoPlayback });
    await quitApp();
    server.dispose();
    server.setReachable(false);
    jest.setSystemTime(Date.now() + 400 * 24 * 3600 * 1000);
    return { server, ...(await launchApp(platform)) };
  }

  test('a launch a year later shows the saved library under the banner', async () => {
    await relaunchOffline();
    expect(queryAlbum()).toBeOnTheScreen();
    expect(screen.getByText('Server unreachable')).toBeOnTheScreen();
  });

  test('the saved mini player is disabled and does not claim to play', async () => {
    await relaunchOffline();
    expect(screen.getByRole('button', { name: 'Play' })).toBeDisabled();
  });

  test('the saved library is replaced once the server is back', async () => {
    const { platform } = await relaunchOffline();
    const server = addServer(platform);
    server.state.mediaItems.get('library://album/1').name = 'Blue Hours Later';
    await press('Retry');
    expect(queryAlbum(/Blue Hours Later/)).toBeOnTheScreen();
  });

  test('artwork that failed during an outage is requested again', async () => {
    const { server } = await launchSignedInApp();
    const getImages = () => screen.getAllByTestId('cached-image', { includeHiddenElements: true });
    const imageCount = getImages().length;
    server.closeConnections();
    await act(getImages()[0].props.onError);
    expect(getImages()).toHaveLength(imageCount - 1);
    await advanceTime(1200);
    expect(getImages()).toHaveLength(imageCount);
  });

  test('a denied local-network permission is named in the banner', async () => {
    const { platform, server } = await launchSignedInApp();
    platform.localNetwork.state.access = 'denied';
    server.setReachable(false);
    await advanceTime();
    expect(screen.getByRole('button', { name: 'Open Settings' })).toBeOnTheScreen();
  });
});

describe('settings', () => {
  test('the theme is kept for the next launch', async () => {
    const { platform } = await launchSignedInApp();
    await press('Settings', 'tab');
    await press('Light', 'radio');
    expect((await launchApp(platform)).services.settings.theme.getState()).toBe('light');
  });

  test('About shows the server’s version', async () => {
    const { server } = await launchSignedInApp();
    await press('Settings', 'tab');
    await press('About');
    expect(screen.getByText(server.state.info.server_version)).toBeOnTheScreen();
  });

  test('crash reporting starts only with its switch', async () => {
    const { platform } = await launchSignedInApp();
    await press('Settings', 'tab');
    expect(platform.crashReporter.state.isEnabled).toBe(false);
    await press('Send crash reports', 'switch');
    expect(platform.crashReporter.state.isEnabled).toBe(true);
  });

  test('the app recovers from saved data that a screen cannot draw', async () => {
    const { platform, server } = await launchSignedInApp();
    await quitApp();
    const { getKeys, get, set } = createChecksummedStore(platform.keyValueStore);
    for (const key of getKeys().filter((candidate) => candidate.includes('.cache.'))) {
      set(key, get(key).replace('"name":"Blue Hour"', '"name":{}'));
    }
    const resumeAlbums = server.suspendCommand('music/albums/library_items');
    const logError = jest.spyOn(console, 'error').mockImplementation();
    await launchApp(platform);
    await press('Reload library');
    logError.mockRestore();
    resumeAlbums();
    await advanceTime();
    expect(queryAlbum()).toBeOnTheScreen();
  });
});

describe('after a tour of the app', () => {
  async function visitEveryTab() {
    const app = await signInWithRemoteAddress();
    await press(/Blue Hour/);
    await press(/^Play in/);
    for (const tab of ['Search', 'Rooms', 'Scenes', 'Settings']) await press(tab, 'tab');
    app.server.closeConnections();
    await advanceTime(25_000);
    await press('Diagnostics');
    await press('Share report');
    return { ...app, token: app.server.state.tokens.at(-1).token };
  }

  test('only the account’s addresses were contacted', async () => {
    const { network } = (await visitEveryTab()).platform;
    const images = screen.getAllByTestId('cached-image', { includeHiddenElements: true });
    const urls = [
      ...[...network.attempts, ...network.httpRequests].map(({ url }) => url),
      ...images.map((image) => image.props.source.uri),
    ];
    expect(new Set(urls.map((url) => new URL(url).hostname))).toEqual(
      new Set(['192.168.1.20', 'music.example.test']),
    );
  });

  test('no secret is outside the secure store, and the report names nothing', async () => {
    const { platform, token } = await visitEveryTab();
    expect(readAllValues(platform.keyValueStore)).not.toMatch(
      new RegExp(`${token}|listener-password`),
    );
    expect(readAllValues(platform.secrets)).not.toContain('listener-password');
    expect(platform.sharedTexts).toEqual([expect.stringContaining('Connection: connected')]);
    expect(platform.sharedTexts[0]).not.toMatch(/secret|listener|192\.168|example|Blue|Kitchen/);
  });
});
