import { screen } from '@testing-library/react-native';
import {
  addServer,
  advanceTime,
  launchApp,
  launchSignedInApp,
  press,
  SERVER_URL,
  typeText,
} from '../../../tests/support/render-app';

async function openForm() {
  const { platform, services } = await launchApp();
  const server = addServer(platform);
  await press('Add server');
  return { platform, services, server };
}

async function submitToken(address, token) {
  await typeText('Address', address);
  await press('Token', 'radio');
  await typeText('Token', token);
  await press('Test');
}

async function submitPassword(password) {
  await typeText('Address', SERVER_URL);
  await typeText('Username', 'listener');
  await typeText('Password', password);
  await press('Test');
}

const readAllValues = (store) => store.getKeys().map(store.get).join('\n');

test('acceptance 1: a valid address and token open Home with the albums', async () => {
  const { server } = await openForm();
  await submitToken(SERVER_URL, server.token);
  expect(screen.getByRole('button', { name: /Blue Hour/ })).toBeOnTheScreen();
});

test('acceptance 2: an unreachable address shows "Server unreachable" and saves nothing', async () => {
  const { platform } = await openForm();
  await submitToken('192.168.1.99', 'token');
  expect(screen.getByText('Server unreachable')).toBeOnTheScreen();
  expect([...platform.keyValueStore.getKeys(), ...platform.secrets.getKeys()]).toEqual([]);
});

test('acceptance 12: exiting the demo returns to Welcome with nothing stored', async () => {
  const { platform, services } = await launchApp();
  await press('Try demo');
  expect(screen.getByRole('button', { name: /Blue Hour/ })).toBeOnTheScreen();
  await press('Settings', 'tab');
  await press('Exit demo');
  expect(screen.getByRole('button', { name: 'Add server' })).toBeOnTheScreen();
  expect(services.accounts.store.getState().accounts).toEqual([]);
  expect([...platform.keyValueStore.getKeys(), ...platform.secrets.getKeys()]).toEqual([]);
});

test('a pasted token may have a scheme and line breaks', async () => {
  const { server } = await openForm();
  await submitToken(SERVER_URL, `Bearer ${server.token.slice(0, 5)}\n${server.token.slice(5)} `);
  expect(screen.getByRole('heading', { name: 'Library' })).toBeOnTheScreen();
});

test('a password is exchanged for a long-lived token', async () => {
  const { platform, server } = await openForm();
  await submitPassword('listener-password');
  const appTokens = server.state.tokens.filter(({ token }) => token !== server.token);
  expect(appTokens).toMatchObject([{ is_long_lived: true }]);
  expect(readAllValues(platform.secrets)).toContain(appTokens[0].token);
});

test('ordinary storage holds no secret', async () => {
  const { platform } = await openForm();
  await submitPassword('listener-password');
  expect(readAllValues(platform.keyValueStore)).not.toMatch(/listener-password|secret/);
});

test('an incorrect password is named beside its field', async () => {
  await openForm();
  await submitPassword('incorrect');
  expect(screen.getByText('That username or password isn’t right.')).toBeOnTheScreen();
});

test('an old server is refused before any credential is sent', async () => {
  const { server } = await openForm();
  server.state.info.schema_version = 27;
  await submitPassword('listener-password');
  expect(screen.getByText(/version isn’t supported/)).toBeOnTheScreen();
  expect(server.receivedCommands).toEqual([]);
});

test('a relaunch opens the saved account', async () => {
  const { platform } = await launchSignedInApp();
  await launchApp(platform);
  expect(screen.getByRole('button', { name: /Blue Hour/ })).toBeOnTheScreen();
});

test('another server at the saved address receives no token', async () => {
  const { platform } = await launchSignedInApp();
  const otherServer = addServer(platform, SERVER_URL, { serverId: 'other' });
  await launchApp(platform);
  await advanceTime(2000);
  expect(otherServer.receivedCommands).toEqual([]);
});
