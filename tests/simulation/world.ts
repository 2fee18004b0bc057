import { act } from '@testing-library/react-native';
import { createMemoryServices } from '../../dev/stand-ins/memory-services';
import { createSceneRepository } from '../../src/features/scenes/scene-repository';
import { startDemoPlayback } from '../../src/simulated-server/demo/demo-server';
import { getSocketUrl } from '../support/account-steps';
import { addServer, launchApp, SERVER_URL } from '../support/render-app';
import { createScene } from '../support/scenes';
import { findCommandViolations } from './command-invariants';
import { createRandom } from './random';
import { createUnreliableHost } from './unreliable-host';

const SITES = [
  { label: 'Home', serverId: 'home', url: SERVER_URL, version: '2.11' },
  { label: 'Cabin', serverId: 'cabin', url: 'http://192.168.1.30:8095', version: '2.7' },
] as const;

/** The app with two accounts, whose servers use the same player ids and media URIs. */
export async function createWorld(seed: number) {
  const random = createRandom(seed);
  const platform = createMemoryServices();
  const violations: string[] = [];
  const totals = { userCommandCount: 0 };
  platform.crashReporter.reportError = (error) => violations.push(`Rendering threw ${error}`);

  const sites = SITES.map(({ label, serverId, url, version }) => {
    const server = addServer(platform, url, { serverId, version });
    startDemoPlayback(server);
    const host = createUnreliableHost(server, random, (request) => {
      const commandViolations = findCommandViolations(serverId, request);
      if (commandViolations) totals.userCommandCount += 1;
      violations.push(...(commandViolations ?? []));
    });
    platform.network.hosts.set(getSocketUrl(url), host);

    const scenes = createSceneRepository(platform.keyValueStore, serverId);
    scenes.saveScene(`${serverId}-1`, createScene('Morning'), true);
    scenes.saveScene(`${serverId}-2`, createScene('Evening', { 'living-room': 20 }), false);
    return { label, serverId, url, server, host };
  });

  let { services } = await launchApp(platform);
  const getSession = () => services.accounts.store.getState().session;

  /** Signs in to each server that has no account, at the start and after the user deletes one. */
  async function addMissingAccounts() {
    for (const { label, serverId, url, server } of sites) {
      const { accounts } = services.accounts.store.getState();
      if (accounts.some((account) => account.serverId === serverId)) continue;
      await act(() =>
        services.accounts.addAccount({
          label,
          serverId,
          serverUrl: url,
          authMethod: 'token',
          username: 'listener',
          secrets: { token: server.token },
        }),
      );
    }
  }
  await addMissingAccounts();

  return {
    random,
    platform,
    sites,
    violations,
    totals,
    addMissingAccounts,
    getSession,
    getServices: () => services,
    getActiveSite: () => sites.find(({ serverId }) => serverId === getSession().serverId),
    async relaunchApp() {
      ({ services } = await launchApp(platform));
    },
  };
}

export type World = Awaited<ReturnType<typeof createWorld>>;
