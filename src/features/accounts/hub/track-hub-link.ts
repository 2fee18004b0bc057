import type { Session } from '../../../connection/session';
import { discoverExactInstanceId } from '../../../home-assistant/discovery';
import { runWithClient } from '../../../home-assistant/hub';
import type { HubLink } from '../../../home-assistant/hub-link';
import { getRemoteUrl } from '../../../home-assistant/remote-access';
import type { HubDependencies } from './hub-connection';

/**
 * Once a session, stores what can have changed since the sign-in: the hub's cloud address, and the
 * id of a hub that was not advertised then.
 */
export function trackHubLink(
  session: Session,
  { platform, repository, updateAccount }: HubDependencies,
) {
  const readLink = () => repository.readAccount(session.id)?.hub;
  let isUpToDate = false;

  function saveCloudUrl(cloudUrl: string | undefined) {
    const link = readLink();
    if (link && link.cloudUrl !== cloudUrl)
      updateAccount(session.id, { hub: { ...link, cloudUrl } });
  }

  /** The hub has accepted the credential at `authenticatedUrl`, so the id advertised there is its own. */
  async function saveObservedId(authenticatedUrl: string) {
    const lacksId = (link: HubLink | undefined): link is HubLink =>
      link?.url === authenticatedUrl && !link.instanceId && !link.observedInstanceId;
    if (!lacksId(readLink())) return;
    const observedInstanceId = await discoverExactInstanceId(
      platform.localNetwork,
      authenticatedUrl,
    );
    const link = readLink();
    if (observedInstanceId !== undefined && lacksId(link))
      updateAccount(session.id, { hub: { ...link, observedInstanceId } });
  }

  async function updateLink() {
    await runWithClient(session.hub, async (client) => {
      saveCloudUrl((await getRemoteUrl(client)) ?? undefined);
      await saveObservedId(client.baseUrl);
    });
    isUpToDate = true;
  }

  session.onConnection(() => {
    // After a failure the stored link stays, and the next connection asks again.
    if (!isUpToDate && readLink()) updateLink().catch(() => undefined);
  });
}
