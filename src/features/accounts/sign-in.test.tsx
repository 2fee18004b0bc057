import { act, screen } from '@testing-library/react-native';
import { TextInput } from 'react-native';
import { silentHost } from '../../../dev/server/network-faults';
import { createMemoryServices } from '../../../dev/stand-ins/memory-services';
import {
  getSocketUrl,
  openAccountForm,
  readAllValues,
  REMOTE_URL,
  submitPassword,
  submitToken,
} from '../../../tests/support/account-steps';
import {
  addServer,
  advanceTime,
  launchApp,
  press,
  SERVER_URL,
  typeText,
} from '../../../tests/support/render-app';

const getStoredKeys = (platform) => [
  ...platform.keyValueStore.getKeys(),
  ...platform.secrets.getKeys(),
];
const expectHome = () => expect(screen.getByRole('heading', { name: 'Library' })).toBeOnTheScreen();
const createResponse = (status, body = '') => ({ status, headers: {}, body });

test('acceptance 1: a valid address and token open Home with the albums', async () => {
  const { server } = await openAccountForm();
  await submitToken(SERVER_URL, server.token);
  expect(screen.getByRole('button', { name: /Blue Hour/ })).toBeOnTheScreen();
});

test('acceptance 2: an unreachable address shows "Server unreachable" and saves nothing', async () => {
  const { platform } = await openAccountForm();
  await submitToken('192.168.1.99', 'token');
  expect(screen.getByText('Server unreachable')).toBeOnTheScreen();
  expect(getStoredKeys(platform)).toEqual([]);
});

test('acceptance 12: exiting the demo returns to Welcome with nothing stored', async () => {
  const { platform, services } = await launchApp();
  await press('Try demo');
  expect(screen.getByRole('button', { name: /Blue Hour/ })).toBeOnTheScreen();
  await press('Settings', 'tab');
  await press('Exit demo');
  expect(screen.getByRole('button', { name: 'Add server' })).toBeOnTheScreen();
  expect(services.accounts.store.getState().accounts).toEqual([]);
  expect(getStoredKeys(platform)).toEqual([]);
});

describe('credentials', () => {
  test('a pasted token may have a scheme and line breaks', async () => {
    const { server } = await openAccountForm();
    const { token } = server;
    await submitToken(SERVER_URL, `Bearer ${token.slice(0, 5)}\n${token.slice(5)} `);
    expectHome();
  });

  test('a password is exchanged for a long-lived token', async () => {
    const { platform, server } = await openAccountForm();
    await submitPassword();
    const appTokens = server.state.tokens.filter(({ token }) => token !== server.token);
    expect(appTokens).toMatchObject([{ is_long_lived: true }]);
    expect(readAllValues(platform.secrets)).toContain(appTokens[0].token);
  });

  test('an empty form names each missing field', async () => {
    await openAccountForm();
    await press('Test');
    expect(screen.getAllByText(/^Enter your/)).toHaveLength(3);
  });

  test('an incorrect password is named beside its field', async () => {
    await openAccountForm();
    await submitPassword('incorrect');
    expect(screen.getByText('That username or password isn’t right.')).toBeOnTheScreen();
  });

  test('the field of a failed Test gets the focus, which scrolls it into view', async () => {
    await openAccountForm();
    const focus = jest.mocked(TextInput.prototype.focus).mockClear();
    await submitPassword('incorrect');
    expect(focus.mock.contexts.map(({ props }) => props['aria-label'])).toEqual(['Password']);
  });

  test('a rate limit is told apart from an incorrect password', async () => {
    const { server } = await openAccountForm();
    server.state.loginFailureCounts.set('listener', 3);
    await submitPassword();
    expect(screen.getByText(/^Too many attempts/)).toBeOnTheScreen();
  });
});

describe('addresses', () => {
  test('a path prefix is kept for the socket and the artwork', async () => {
    await openAccountForm('https://music.example.test:8443/ma');
    await submitPassword(undefined, ' https://music.example.test:8443/ma/#/home ');
    const [image] = screen.getAllByTestId('cached-image', { includeHiddenElements: true });
    expect(image.props.source.uri).toMatch('https://music.example.test:8443/ma/imageproxy/');
  });

  test('a mesh VPN name connects over plain HTTP without a question', async () => {
    await openAccountForm('http://music.example-net.ts.net:8095');
    await submitPassword(undefined, 'music.example-net.ts.net');
    expectHome();
  });

  test('a discovered server fills the address', async () => {
    const { platform } = await openAccountForm();
    const attributes = { server_version: '2.11.3' };
    const service = { name: 'id', addresses: ['192.168.1.20'], port: 8095, attributes };
    await act(() => platform.localNetwork.advertiseServices('mass', [service]));
    await press(/192.168.1.20 · version 2.11.3/, 'radio');
    expect(screen.getByLabelText('Address')).toHaveDisplayValue('192.168.1.20:8095');
  });

  test('plain HTTP to a public host waits for confirmation', async () => {
    const { platform } = await openAccountForm('http://music.example.test');
    await submitPassword(undefined, 'http://music.example.test');
    expect(platform.network.attempts).toEqual([]);
    await press('Connect anyway');
    expectHome();
  });

  test('a public host without a scheme gets a hint about http://', async () => {
    await openAccountForm('http://music.example.test:8095');
    await submitPassword(undefined, 'music.example.test:8095');
    expect(screen.getByText(/start the address with http:\/\//)).toBeOnTheScreen();
  });

  test('an old server is refused before any credential is sent', async () => {
    const { server } = await openAccountForm();
    server.state.info.schema_version = 27;
    await submitPassword();
    expect(screen.getByText(/version isn’t supported/)).toBeOnTheScreen();
    expect(server.receivedCommands).toEqual([]);
  });

  test('a server with no users is reported as not set up', async () => {
    const { server } = await openAccountForm();
    server.state.users = [];
    await submitPassword();
    expect(screen.getByText(/isn’t set up yet/)).toBeOnTheScreen();
  });

  async function submitHubAddress() {
    const { platform } = await openAccountForm();
    platform.network.httpHosts.set('http://192.168.1.20:8123', ({ url }) =>
      url.endsWith(':8123/manifest.json')
        ? createResponse(200, '{"name":"Home Assistant"}')
        : createResponse(404),
    );
    await submitPassword(undefined, 'http://192.168.1.20:8123/lovelace/0');
    return platform;
  }

  test('the address of Home Assistant is named and nothing is saved', async () => {
    const platform = await submitHubAddress();
    expect(screen.getByText('That’s the address of Home Assistant.')).toBeOnTheScreen();
    expect(getStoredKeys(platform)).toEqual([]);
  });

  test('the address of Home Assistant offers its sign-in', async () => {
    await submitHubAddress();
    await press('Sign in with Home Assistant');
    expect(screen.getByRole('radio', { name: 'Home Assistant' })).toBeChecked();
  });
});

describe('the local-network permission', () => {
  test('an attempt that failed during the prompt is repeated after the grant', async () => {
    const platform = createMemoryServices();
    const prompt = Promise.withResolvers();
    platform.localNetwork.state.access = prompt.promise;
    const { server } = await openAccountForm(SERVER_URL, platform);
    server.setReachable(false);
    await submitPassword();
    expect(screen.queryByRole('alert')).toBeNull();

    server.setReachable(true);
    prompt.resolve('granted');
    await advanceTime();
    expectHome();
  });

  test('a denial is explained, with a link to Settings', async () => {
    const { platform } = await openAccountForm();
    platform.localNetwork.state.access = 'denied';
    await submitPassword(undefined, '192.168.1.99');
    await press('Open Settings');
    expect(platform.localNetwork.state.openSettingsCount).toBe(1);
  });
});

describe('the remote address', () => {
  async function enterRemoteAddress() {
    await press('Away from home');
    await typeText('Remote address', REMOTE_URL);
  }

  test('it must lead to the same server', async () => {
    const { platform } = await openAccountForm();
    addServer(platform, REMOTE_URL, { serverId: 'other' });
    await enterRemoteAddress();
    await submitPassword();
    expect(screen.getByText('A different server answers at this address.')).toBeOnTheScreen();
  });

  test('it is saved with a warning when it does not answer at home', async () => {
    await openAccountForm();
    await enterRemoteAddress();
    await submitPassword();
    expect(screen.getByText('Saved, but the remote address didn’t answer')).toBeOnTheScreen();
  });

  test('it alone receives the headers of an access proxy', async () => {
    const { platform, server } = await openAccountForm();
    platform.network.hosts.set(getSocketUrl(REMOTE_URL), server);
    await enterRemoteAddress();
    await press('More options');
    await press('Add header');
    await typeText('Header 1 name', 'X-Access-Key: ');
    await typeText('Header 1 value', ' proxy-key\n');
    await submitPassword();

    const attemptsWithHeaders = platform.network.attempts.filter(({ headers }) => headers);
    expect(attemptsWithHeaders).toEqual([
      { url: getSocketUrl(REMOTE_URL), headers: { 'X-Access-Key': 'proxy-key' } },
    ]);
    expect(readAllValues(platform.keyValueStore)).not.toContain('proxy-key');
  });
});

describe('leaving the form', () => {
  test('typed text is kept until the user discards it', async () => {
    await openAccountForm();
    await typeText('Address', '192.168');
    await press('Back');
    await press('Keep editing');
    expect(screen.getByLabelText('Address')).toHaveDisplayValue('192.168');
  });

  test('Android’s back button asks too', async () => {
    const { services } = await openAccountForm();
    await typeText('Address', '192.168');
    await act(services.navigator.goBack);
    expect(screen.getByText('Discard your changes?')).toBeOnTheScreen();
  });

  test('it cancels a running Test', async () => {
    const { platform, server } = await openAccountForm();
    const resumeLogin = server.suspendCommand('auth/login');
    await submitPassword();
    await press('Back');
    await press('Discard');
    resumeLogin();
    await advanceTime(1000);
    expect(server.connections.size).toBe(0);
    expect(getStoredKeys(platform)).toEqual([]);
  });

  test.each(['auth/token/create', 'auth/logout'])(
    'a Test canceled during %s leaves no token on the server',
    async (command) => {
      const { server } = await openAccountForm();
      const resumeCommand = server.suspendCommand(command);
      await submitPassword();
      await press('Back');
      await press('Discard');
      resumeCommand();
      await advanceTime(1000);
      expect(server.state.tokens).toMatchObject([{ token: server.token }]);
    },
  );
});

test('user:password@ in the address signs in to a proxy, and is stored only as a secret', async () => {
  const { platform } = await openAccountForm(REMOTE_URL);

  await submitPassword(undefined, 'https://robin:proxy-password@music.example.test');

  const encodedCredentials = btoa('robin:proxy-password');
  expectHome();
  expect(platform.network.attempts.at(-1)?.headers).toEqual({
    Authorization: `Basic ${encodedCredentials}`,
  });
  expect(readAllValues(platform.keyValueStore)).not.toMatch(
    new RegExp(`proxy-password|${encodedCredentials}`),
  );
});

test('a repeated header is named beside its field', async () => {
  await openAccountForm();
  await press('More options');
  await press('Add header');
  await press('Add header');
  await typeText('Header 1 name', 'X-Access-Key: first');
  await typeText('Header 2 name', 'x-access-key: second');
  await submitPassword();
  expect(screen.getByText('You’ve already added this header.')).toBeOnTheScreen();
});

test('a silent address times out as unreachable', async () => {
  const { platform } = await openAccountForm();
  platform.network.hosts.set(getSocketUrl(SERVER_URL), silentHost);
  await submitPassword();
  await advanceTime(10_000);
  expect(screen.getByText('Server unreachable')).toBeOnTheScreen();
});

test('a token that could not be saved is revoked', async () => {
  const { platform, server } = await openAccountForm();
  platform.secureStore.set = () => Promise.reject(new Error('The disk is full.'));
  await submitPassword();
  expect(server.state.tokens).toMatchObject([{ token: server.token }]);
});

test('a failed save keeps the form and says so', async () => {
  const { platform } = await openAccountForm();
  platform.secureStore.set = () => Promise.reject(new Error('The disk is full.'));
  await submitPassword();
  expect(screen.getByText(/couldn’t be saved/)).toBeOnTheScreen();
});
