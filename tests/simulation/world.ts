import { act } from '@testing-library/react-native';
import { createMemoryServices } from '../../dev/stand-ins/memory-services';
import { launchApp } from '../support/render-app';
import { createCommandMonitor } from './command-monitor';
import { createHomeSite } from './home-site';
import { createHubSite } from './hub-site';
import { createRandom } from './random';
import { createDirectSite } from './site';

const CABIN = { serverId: 'cabin', version: '2.7', url: 'http://192.168.1.30:8095' } as const;

/** The app with one account for each of three sites. */
export async function createWorld(seed: number) {
  const random = createRandom(seed);
  const platform = createMemoryServices();
  const violations: string[] = [];
  const monitor = createCommandMonitor(violations);
  platform.crashReporter.reportError = (error) => violations.push(`Rendering threw ${error}`);

  const dependencies = { platform, random, monitor };
  const homeSite = createHomeSite(dependencies);
  const hubSite = createHubSite(dependencies);
  const sites = [hubSite, createDirectSite(dependencies, CABIN), homeSite];
  const serverIdsByAccountId = new Map<string, string>();

  let { services } = await launchApp(platform);
  const getSession = () => services.accounts.store.getState().session;
  const findAccount = (serverId: string) =>
    services.accounts.store.getState().accounts.find((account) => account.serverId === serverId);

  /** Signs in to each server that has no account, at the start and after the user deletes one. */
  async function addMissingAccounts() {
    for (const { serverId, createSignIn } of sites) {
      if (findAccount(serverId)) continue;
      const signIn = { label: serverId, serverId, username: 'listener', ...createSignIn() };
      await act(() => services.accounts.addAccount(signIn));
      serverIdsByAccountId.set(findAccount(serverId).id, serverId);
    }
  }
  await addMissingAccounts();

  return {
    random,
    platform,
    sites,
    homeSite,
    hubSite,
    hosts: [...sites.map(({ host }) => host), hubSite.hubHost],
    violations,
    monitor,
    /** The commands of the watch and the live activity that have no reply. */
    pendingSurfaceCommands: new Set<{ action: string }>(),
    /** Includes the deleted accounts. */
    serverIdsByAccountId,
    addMissingAccounts,
    findAccount,
    getSession,
    getServices: () => services,
    getActiveSite: () => sites.find(({ serverId }) => serverId === getSession().serverId),
    async relaunchApp() {
      ({ services } = await launchApp(platform));
    },
  };
}

export type World = Awaited<ReturnType<typeof createWorld>>;
