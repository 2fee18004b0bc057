import {
  authenticate,
  createLongLivedToken,
  logIn,
  logOut,
} from '../../src/music-assistant/authentication';
import { ErrorCode } from '../../src/music-assistant/errors';
import { measureClockOffsetMs } from '../../src/music-assistant/server-clock';
import { sendFetchRequest } from '../../src/platform/send-fetch-request';
import { credentials, describeWithPassword, setUpContractTarget } from './contract-target';

const target = setUpContractTarget();

test('the first frame is the object that /info returns', async () => {
  const info = await (await fetch(`${target.url}/info`)).json();
  expect(target.client.serverInfo).toMatchObject({
    serverId: info.server_id,
    version: info.server_version,
  });
});

test('a command before auth is refused', async () => {
  const client = await target.openClient();
  await expect(client.sendCommand('players/all')).rejects.toMatchObject({
    code: ErrorCode.authenticationRequired,
  });
});

test('the socket accepts a valid token after an invalid one', async () => {
  const client = await target.openClient();
  await expect(authenticate(client, 'not-a-token')).rejects.toMatchObject({
    failure: 'invalidToken',
  });
  await expect(authenticate(client, target.token)).resolves.toHaveProperty('username');
});

test('an unknown command is refused', async () => {
  await expect(target.client.sendCommand('no/such/command')).rejects.toMatchObject({
    code: ErrorCode.invalidCommand,
  });
});

test('a missing argument is an unexpected exception', async () => {
  await expect(target.client.sendCommand('music/albums/album_tracks', {})).rejects.toMatchObject({
    code: ErrorCode.unexpectedException,
  });
});

test('the server clock is in epoch seconds', async () => {
  expect(Math.abs(await measureClockOffsetMs(target.client))).toBeLessThan(3_600_000);
});

test('/info carries the server’s time in its Date header', async () => {
  const { headers } = await sendFetchRequest({ url: `${target.url}/info` });
  expect(Math.abs(Date.parse(headers.date!) - Date.now())).toBeLessThan(3_600_000);
});

test('the HTTP API of a server that is set up asks for a token', async () => {
  const body = JSON.stringify({ message_id: '1', command: 'info' });
  const response = await sendFetchRequest({ url: `${target.url}/api`, method: 'POST', body });
  expect(response.status).toBe(401);
});

test('an unknown user is refused as invalid credentials', async () => {
  const unknownUser = { username: `unknown-${Date.now()}`, password: 'incorrect' };
  await expect(
    logIn(await target.openClient(), unknownUser, 'Contract test'),
  ).rejects.toMatchObject({
    failure: 'invalidCredentials',
  });
});

describeWithPassword('with a password', () => {
  async function openLoggedInClient() {
    const client = await target.openClient();
    const token = await logIn(client, credentials, 'Contract test');
    await authenticate(client, token);
    return { client, token };
  }

  test('logging out revokes the login token', async () => {
    const { client, token } = await openLoggedInClient();
    await logOut(client);
    await expect(authenticate(await target.openClient(), token)).rejects.toMatchObject({
      failure: 'invalidToken',
    });
  });

  test('revoking a token closes the other sockets that use it', async () => {
    const { client, token } = await openLoggedInClient();
    const secondClient = await target.openClient();
    await authenticate(secondClient, token);
    await logOut(secondClient);
    await expect(client.closed).resolves.toHaveProperty('name', 'ConnectionClosedError');
  });

  test('a long-lived token outlives the login that created it', async () => {
    const { client } = await openLoggedInClient();
    const token = await createLongLivedToken(client, 'Contract test');
    await logOut(client);

    const secondClient = await target.openClient();
    await expect(authenticate(secondClient, token)).resolves.toMatchObject({
      username: credentials.username,
    });
    await logOut(secondClient);
  });
});
