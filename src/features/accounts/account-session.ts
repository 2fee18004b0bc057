import { getConnectionLog } from '../../connection/connection-log';
import { getConnectionStatus } from '../../connection/connection-machine';
import { createSession, type Session } from '../../connection/session';
import { attachSessionCache } from '../../connection/session-cache';
import { superviseConnection } from '../../connection/supervise-connection';
import { revertTemporaryMutes } from '../../connection/temporary-mute';
import { CLOSED_ENDPOINT, type Endpoint } from '../../music-assistant/endpoint';
import { APP_VERSION } from '../../platform/app-version';
import type { PlatformServices } from '../../platform/platform-services';
import type { ToastStore } from '../../ui/toast-store';
import { createOfflineEndpoint, verifyRemoteId } from '../remote-access';
import type { Account } from './account';
import { connectAccount } from './account-connector';
import type { AccountRepository } from './account-repository';
import { createUrlEndpoint } from './account-routes';
import { renewTokenIfDue } from './account-tokens';
import { createAccountHub } from './hub/hub-connection';
import { trackHubLink } from './hub/track-hub-link';
import type { LocalNetworkPermission } from './local-network-permission';

interface SessionDependencies {
  platform: PlatformServices;
  repository: AccountRepository;
  toasts: ToastStore;
  localNetworkPermission: LocalNetworkPermission;
  updateAccount: (id: string, changes: Partial<Account>) => boolean;
}

/** Looks for a denied permission once in each outage, and after each return to the foreground. */
function checkPermissionOnFailure(
  session: Session,
  { platform, localNetworkPermission }: SessionDependencies,
) {
  const checkAccess = () => {
    const isOnLocalNetwork = ['wifi', 'ethernet'].includes(
      platform.networkMonitor.getConnectionType(),
    );
    const isOffline = getConnectionStatus(session.connectionActor.getSnapshot()) === 'reconnecting';
    if (isOnLocalNetwork && isOffline) void localNetworkPermission.checkAccess();
  };
  session.connectionActor.subscribe((snapshot) => {
    // A return to the foreground restarts the count.
    if (snapshot.matches('waitingToRetry') && snapshot.context.failureCount <= 2) checkAccess();
  });
}

function createInitialEndpoint(platform: PlatformServices, account: Account): Endpoint {
  const { serverUrl, remoteId } = account;
  if (serverUrl !== undefined) return createUrlEndpoint(platform, serverUrl);
  return remoteId === undefined ? CLOSED_ENDPOINT : createOfflineEndpoint(platform, remoteId);
}

export function openAccountSession(account: Account, dependencies: SessionDependencies): Session {
  const { platform, repository, toasts, updateAccount } = dependencies;
  const { id } = account;

  const session = createSession({
    id,
    isDemo: false,
    serverId: account.serverId,
    // Each attempt reads the stored account, so that an edit or a renewal needs no new session.
    async connect(signal) {
      const secrets = await repository.readSecrets(id);
      const currentAccount = repository.readAccount(id) ?? account;
      return connectAccount({ platform, account: currentAccount, secrets }, signal);
    },
    hub: createAccountHub(id, dependencies),
    initialEndpoint: createInitialEndpoint(platform, account),
    storage: repository.openAccountStorage(id),
    toasts,
  });

  // The cache holds decoded objects, whose shape belongs to one version of the app.
  const cacheStamp = [APP_VERSION, account.serverId, account.username];
  attachSessionCache(session, platform.appLifecycle, cacheStamp);
  getConnectionLog(session);
  superviseConnection(session, platform);
  revertTemporaryMutes(session);
  checkPermissionOnFailure(session, dependencies);
  trackHubLink(session, dependencies);
  verifyRemoteId(session, {
    readRemoteId: () => repository.readAccount(id)?.remoteId,
    saveConfirmedId: (remoteId) => updateAccount(id, { remoteId, confirmedRemoteId: remoteId }),
  });

  session.onConnection(({ client }) => {
    const { remoteId } = client.endpoint;
    updateAccount(id, {
      needsSignIn: false,
      lastConnectedAt: Date.now(),
      serverVersion: client.serverInfo.version,
      ...(remoteId !== undefined && { confirmedRemoteId: remoteId }),
    });
    // After a failure the old token still works, and the next connection tries again.
    renewTokenIfDue(session, dependencies).catch(() => undefined);
  });
  session.connectionActor.subscribe((snapshot) => {
    if (snapshot.matches('needsSignIn')) updateAccount(id, { needsSignIn: true });
  });

  return session;
}
