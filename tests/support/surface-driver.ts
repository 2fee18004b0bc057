import type { TestServer } from '../../dev/server/test-server';
import { createMemoryServices } from '../../dev/stand-ins/memory-services';
import { getVisibleActivity, type CommandFields } from '../../dev/stand-ins/memory-surfaces';
import { createApp } from '../../src/app/create-app';
import { startDemoPlayback } from '../../src/simulated-server/demo/demo-server';
import { addServer, advanceTime, SERVER_URL, type TestPlatform } from './render-app';

export const MINUTE_MS = 60_000;

let headlessApp: ReturnType<typeof createApp> | undefined;

export function quitHeadlessApp() {
  headlessApp?.dispose();
  headlessApp = undefined;
}

afterEach(quitHeadlessApp);

/** Starts the services with no screen, as iOS does for a command. */
export async function launchHeadlessApp(platform: TestPlatform) {
  quitHeadlessApp();
  headlessApp = createApp(platform);
  await advanceTime();
  return headlessApp.services;
}

export async function addAccount(server: TestServer, serverUrl: string) {
  await headlessApp!.services.accounts.addAccount({
    label: 'Music Assistant',
    serverId: server.state.info.server_id,
    serverUrl,
    authMethod: 'token',
    username: 'listener',
    secrets: { token: server.token },
  });
  await advanceTime();
  return headlessApp!.services.accounts.store.getState().session!;
}

/** The kitchen's group, which is selected, and the study are playing. */
export async function launchPlayingApp(platform = createMemoryServices()) {
  const server = addServer(platform);
  startDemoPlayback(server);
  const services = await launchHeadlessApp(platform);
  const session = await addAccount(server, SERVER_URL);

  /** Sends a command for the kitchen without advancing the clock. */
  function submitCommand(fields: Partial<CommandFields>) {
    const defaults = { source: 'watch', action: 'refresh', roomId: 'kitchen' } as const;
    return platform.surfaces.sendCommand({ ...defaults, accountId: session.id, ...fields });
  }

  async function sendCommand(fields: Partial<CommandFields>, durationMs = 100) {
    const reply = submitCommand(fields);
    await advanceTime(durationMs);
    return reply;
  }

  return { platform, server, services, session, submitCommand, sendCommand };
}

export const getSurfaces = (platform: TestPlatform) => platform.surfaces.store.getState();
export const getActivity = (platform: TestPlatform) => getVisibleActivity(getSurfaces(platform));
export const getWidget = (platform: TestPlatform) => getSurfaces(platform).widgetSnapshot;
export const getKitchenState = (server: TestServer) =>
  server.state.queues.get('kitchen')!.playbackState;

/** Keeps the open sockets open, and delivers nothing more on them. */
export function silenceConnections(server: TestServer) {
  for (const connection of server.connections) connection.send = () => undefined;
}
