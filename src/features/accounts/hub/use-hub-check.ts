import { useEffect, useState } from 'react';
import { getAlarmOverview } from '../../../home-assistant/alarm-overview';
import { runWithClient } from '../../../home-assistant/hub';
import type { Requirement } from '../../hub';
import type { AccountManager } from '../account-manager';
import { useAccounts } from '../accounts-context';

type HubCheck = { missingRequirements: Requirement[] } | { error: unknown };

async function findMissingRequirements(
  accounts: AccountManager,
  accountId: string,
  serverId: string,
): Promise<Requirement[]> {
  const { missingRequirements, playerEntityIds } = await runWithClient(
    accounts.hubLinks.getHub(accountId),
    (client) => getAlarmOverview(client, serverId),
  );
  // The hub may know the players of another server. Only the active account's players are known.
  const { session } = accounts.store.getState();
  const playback = session?.id === accountId ? session.playback.getState() : undefined;
  const hasExposedPlayer = Object.keys(playerEntityIds).some(
    (playerId) => !playback?.isLoaded || playerId in playback.players,
  );
  return hasExposedPlayer ? missingRequirements : [...missingRequirements, 'players'];
}

/** Asks the account's hub what alarms still need. `check` is null while it does. */
export function useHubCheck(accountId: string, serverId: string) {
  const accounts = useAccounts();
  const [check, setCheck] = useState<HubCheck | null>(null);
  const [attemptCount, setAttemptCount] = useState(0);

  useEffect(() => {
    findMissingRequirements(accounts, accountId, serverId).then(
      (missingRequirements) => setCheck({ missingRequirements }),
      (error: unknown) => setCheck({ error }),
    );
  }, [accounts, accountId, serverId, attemptCount]);

  function repeatCheck() {
    setCheck(null);
    setAttemptCount(attemptCount + 1);
  }

  return { check, repeatCheck };
}
