import { act } from '@testing-library/react-native';
import { getRoomSelection } from '../../src/connection/selected-room';
import { getQueue } from '../../src/simulated-server/server-state';
import { startAlbum } from '../../src/simulated-server/demo/demo-server';
import { addSendspinHost } from '../../src/simulated-server/sendspin/sendspin-host';
import { nodeCryptography } from './node-cryptography';
import { advanceTime, launchSignedInApp, SERVER_URL } from './render-app';

export const SENDSPIN_URL = `${SERVER_URL.replace('http', 'ws')}/sendspin`;

/** Starts the app on a server with Sendspin, before the phone's first attempt to connect. */
export async function launchAppWithSendspin() {
  const app = await launchSignedInApp();
  const { server, platform } = app;
  platform.loadCryptography = () => Promise.resolve(nodeCryptography);
  const host = addSendspinHost(server, platform.loadCryptography);
  platform.network.hosts.set(SENDSPIN_URL, host);

  const getAppPlayers = () => [...server.state.players.values()].filter((player) => player.private);
  return {
    ...app,
    host,
    audio: platform.audio,
    getAppPlayers,
    getPeer: () => [...host.peerConnections][0]!,
    getPhoneQueue: () => getQueue(server.state, getAppPlayers()[0]!.player_id),
  };
}

export async function launchAppWithPhone() {
  const app = await launchAppWithSendspin();
  await advanceTime(600);
  return { ...app, phone: app.getAppPlayers()[0]! };
}

/** Starts the app with "This phone" selected and audibly playing an album. */
export async function launchPlayingPhone() {
  const app = await launchAppWithPhone();
  await act(() => getRoomSelection(app.session).selectRoom(app.phone.player_id));
  startAlbum(app.server, app.phone.player_id, 'library://album/1');
  await advanceTime(600);
  return app;
}

/** Sends a command of the lock screen or the headset. */
export async function emitCommand({ audio }, command) {
  await act(() => audio.emitCommand(command));
  await advanceTime(600);
}
