import { act, screen } from '@testing-library/react-native';
import { setTimeout as sleep } from 'node:timers/promises';
import { startGateway } from '../../dev/remote-access/gateway';
import {
  createLoopbackPeerConnection,
  createWebRtcIdentity,
} from '../../dev/remote-access/loopback-webrtc';
import { createSignalingService } from '../../dev/remote-access/signaling-service';
import type { TestServerOptions } from '../../dev/server/test-server';
import { addSendspinHost } from '../../src/simulated-server/sendspin/sendspin-host';
import { getSocketUrl } from './account-steps';
import { nodeCryptography } from './node-cryptography';
import { addServer, launchApp, press, SERVER_URL, typeText } from './render-app';

export const REMOTE_ROUTE = 'Connected by Remote ID';

const POLL_INTERVAL_MS = 10;
const MAXIMUM_POLL_COUNT = 1400;

// Data channels deliver events at any moment, also between two `act` calls.
beforeEach(() => void Object.assign(globalThis, { IS_REACT_ACT_ENVIRONMENT: false }));

/** Data channels run in real time, so this advances the real and the fake clock together. */
export async function waitUntil(isSatisfied: () => unknown, fakeStepMs = POLL_INTERVAL_MS) {
  for (let pollCount = 0; !isSatisfied(); pollCount += 1) {
    if (pollCount === MAXIMUM_POLL_COUNT) throw new Error(`Timed out: ${String(isSatisfied)}`);
    await act(async () => {
      await sleep(POLL_INTERVAL_MS);
      await jest.advanceTimersByTimeAsync(fakeStepMs);
    });
  }
}

export const waitForText = (text: string | RegExp) =>
  waitUntil(() => screen.queryAllByText(text).length > 0);

interface RemoteAppOptions extends TestServerOptions {
  hasSendspin?: boolean;
}

/** A fresh install, and a server at `SERVER_URL` whose gateway is a real WebRTC peer. */
export async function launchAppWithGateway({ hasSendspin, ...options }: RemoteAppOptions = {}) {
  const { platform, services } = await launchApp();
  const server = addServer(platform, SERVER_URL, options);
  const signaling = createSignalingService();
  const identity = await createWebRtcIdentity();
  platform.network.hosts.set(platform.signalingUrl, signaling);
  platform.loadWebRtc = jest.fn(() => Promise.resolve(createLoopbackPeerConnection));
  platform.loadCryptography = () => Promise.resolve(nodeCryptography);
  const sendspinHost = hasSendspin ? addSendspinHost(server, platform.loadCryptography) : undefined;
  const gateway = startGateway({ server, sendspinHost, signaling, ...identity });

  const getSession = () => services.accounts.store.getState().session!;
  const getRoute = () =>
    services.accounts.store.getState().session?.connectionActor.getSnapshot().context.connection
      ?.route;
  const waitForRoute = (title: string) =>
    waitUntil(() => getRoute()?.title === title && getSession().playback.getState().isLive);

  return {
    platform,
    services,
    server,
    signaling,
    identity,
    gateway,
    getSession,
    waitForRoute,
    getAccount: () => services.accounts.store.getState().accounts[0]!,

    /** Saves an account that has the Remote ID, with `changes` applied. */
    saveAccount: (changes = {}) =>
      act(() =>
        services.accounts.addAccount({
          label: 'Music Assistant',
          serverId: server.state.info.server_id,
          remoteId: identity.remoteId,
          authMethod: 'token',
          username: 'listener',
          secrets: { token: server.token },
          ...changes,
        }),
      ),

    async setAtHome(isAtHome: boolean) {
      if (isAtHome) platform.network.hosts.set(getSocketUrl(SERVER_URL), server);
      else platform.network.hosts.delete(getSocketUrl(SERVER_URL));
      await act(() => platform.networkMonitor.changeNetwork(isAtHome ? 'wifi' : 'cellular'));
    },
  };
}

/** Starts the app, connected by an account that has only a Remote ID. */
export async function launchRemoteApp(options?: RemoteAppOptions) {
  const app = await launchAppWithGateway(options);
  await app.saveAccount();
  await app.waitForRoute('Connected by Remote ID');
  return app;
}

export async function submitRemoteId(remoteId: string) {
  await press('Add server');
  await press('Away from home');
  await typeText('Remote ID', remoteId);
  await typeText('Username', 'listener');
  await typeText('Password', 'listener-password');
  await press('Test');
}

export const hasContactedSignaling = ({ platform }) =>
  platform.network.attempts.some(({ url }) => url === platform.signalingUrl);
