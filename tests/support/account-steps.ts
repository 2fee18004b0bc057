import type { KeyValueStore } from '../../src/platform/storage';
import {
  addServer,
  advanceTime,
  launchApp,
  press,
  SERVER_URL,
  typeText,
  type TestPlatform,
} from './render-app';

export const REMOTE_URL = 'https://music.example.test';

export const readAllValues = (store: KeyValueStore) => store.getKeys().map(store.get).join('\n');

export const getSocketUrl = (url: string) => `${url.replace(/^http/, 'ws')}/ws`;

/** Opens Add server on a fresh install that has a server at `url`. */
export async function openAccountForm(url = SERVER_URL, platform?: TestPlatform) {
  const app = await launchApp(platform);
  const server = addServer(app.platform, url);
  await press('Add server');
  return { ...app, server };
}

export async function submitToken(address: string, token: string) {
  await typeText('Address', address);
  await press('Token', 'radio');
  await typeText('Token', token);
  await press('Test');
}

export async function submitPassword(password = 'listener-password', address = SERVER_URL) {
  await typeText('Address', address);
  await typeText('Username', 'listener');
  await typeText('Password', password);
  await press('Test');
}

/** Signs in with a password to a server that has both a home and a remote address. */
export async function signInWithRemoteAddress() {
  const app = await openAccountForm();
  app.platform.network.hosts.set(getSocketUrl(REMOTE_URL), app.server);
  await press('Away from home');
  await typeText('Remote address', REMOTE_URL);
  await submitPassword();
  await advanceTime();
  return { ...app, session: app.services.accounts.store.getState().session! };
}

export async function openAccountsScreen() {
  await press('Settings', 'tab');
  await press('Accounts');
}
