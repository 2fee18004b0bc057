import { Platform } from 'react-native';
import { getConnectionLog } from '../../connection/connection-log';
import { getConnectionStatus } from '../../connection/connection-machine';
import type { Session } from '../../connection/session';
import { APP_VERSION } from '../../platform/app-version';
import type { PlatformServices } from '../../platform/platform-services';
import type { AccountManager } from '../accounts';

function formatAge(time: number | null): string {
  return time === null ? 'never' : `${Math.round((Date.now() - time) / 1000)} s ago`;
}

const getScheme = (url: string | undefined) => url?.split(':')[0] ?? 'none';

/**
 * Describes the app and its connection for a bug report, in English. It is built from versions,
 * counts and fixed words only, so that no secret, address or name can be in it.
 */
export function createDiagnosticsReport(
  session: Session,
  accountManager: AccountManager,
  platform: PlatformServices,
): string {
  const { accounts } = accountManager.store.getState();
  const account = accounts.find(({ id }) => id === session.id);
  const snapshot = session.connectionActor.getSnapshot();
  const serverInfo = snapshot.context.connection?.client.serverInfo;
  const { players, clockOffsetMs } = session.playback.getState();

  const fields = {
    App: APP_VERSION,
    System: `${Platform.OS} ${Platform.Version}`,
    Network: platform.networkMonitor.getConnectionType(),
    'Local network access': accountManager.localNetworkPermission.store.getState(),
    Accounts: accounts.length,
    'Sign-in method': account?.authMethod ?? 'demo',
    'Address scheme': getScheme(account?.serverUrl),
    'Remote address scheme': getScheme(account?.remoteUrl),
    Server: serverInfo?.version ?? account?.serverVersion ?? 'unknown',
    Schema: serverInfo?.schemaVersion ?? 'unknown',
    Connection: getConnectionStatus(snapshot),
    'Last contact': formatAge(session.lastContactAt.getState()),
    'Clock offset': `${Math.round(clockOffsetMs)} ms`,
    Players: Object.keys(players).length,
  };

  return [
    ...Object.entries(fields).map(([name, value]) => `${name}: ${value}`),
    '',
    ...getConnectionLog(session).map(({ time, text }) => `${formatAge(time)}: ${text}`),
  ].join('\n');
}
