import type { Client } from '../music-assistant/client';
import { acceptsMember, sendMemberChange, sendUngroup } from '../music-assistant/grouping';
import { transferQueue } from '../music-assistant/queue-commands';
import { t } from '../text/translate';
import { getFollowerIds } from './group-compatibility';
import type { PlaybackData } from './playback-state';
import type { PlaybackStore } from './playback-store';
import { getActiveQueue, getLeader } from './rooms';
import { runCommand } from './run-command';
import type { Session } from './session';
import { waitUntil } from './wait-until';

const GROUP_CHANGE_TIMEOUT_MS = 10_000;

/** One regrouping in progress. Its steps use one socket, so none of them runs after a reconnect. */
export interface GroupChange {
  client: Client;
  playback: PlaybackStore;
  /** Aborted when the change ends. A step that still waits then never continues. */
  signal: AbortSignal;
}

type Condition = (data: PlaybackData) => boolean;

/** Rejects when the change has ended before `condition` is met, so that no further step runs. */
async function waitForPlayers({ playback, signal }: GroupChange, condition: Condition) {
  const isMet = () => signal.aborted || condition(playback.getState());
  const wasMet = await waitUntil(playback.subscribe, isMet, GROUP_CHANGE_TIMEOUT_MS);
  if (!wasMet || signal.aborted) throw new Error('The group change ended before its next step.');
}

/** Resolves when the players show the effect of `result`'s command, and rejects on its refusal. */
function waitForEffect(change: GroupChange, result: Promise<void>, condition: Condition) {
  const effect = waitForPlayers(change, condition);
  return Promise.race([effect, result.then(() => effect)]);
}

async function leaveGroup(change: GroupChange, playerId: string) {
  const isUngrouped: Condition = (data) => !data.players[playerId]?.leaderId;
  if (isUngrouped(change.playback.getState())) return;
  await waitForEffect(change, sendUngroup(change.client, playerId), isUngrouped);
}

async function removeFollowers(change: GroupChange, leaderId: string, keptIds: string[] = []) {
  const findRemovedIds = (data: PlaybackData) =>
    getFollowerIds(data.players[leaderId]).filter((id) => !keptIds.includes(id));
  const removedIds = findRemovedIds(change.playback.getState());
  if (removedIds.length === 0) return;
  await waitForEffect(
    change,
    sendMemberChange(change.client, leaderId, { removedIds }),
    (data) => findRemovedIds(data).length === 0,
  );
}

/** The server moves the follower of an ad hoc group by itself, but not a leader. */
async function releasePlayer(change: GroupChange, playerId: string) {
  // One member of a group player leads the others, and removing those would empty the group player.
  if (getLeader(change.playback.getState(), playerId)?.isGroup) await leaveGroup(change, playerId);
  await removeFollowers(change, playerId);
}

async function addFollowers(change: GroupChange, leaderId: string, playerIds: string[]) {
  const findAddedIds = ({ players }: PlaybackData) =>
    playerIds.filter((id) => id !== leaderId && !players[leaderId]?.memberIds.includes(id));
  const addedIds = findAddedIds(change.playback.getState());
  if (addedIds.length === 0) return;

  for (const id of addedIds) await releasePlayer(change, id);
  // After a regrouping the server's compatibility lists lag by up to 2 s, and it skips unlisted players.
  await waitForPlayers(change, ({ players }) =>
    addedIds.every((id) => {
      const [leader, candidate] = [players[leaderId], players[id]];
      return leader && candidate && acceptsMember(leader, candidate);
    }),
  );
  await waitForEffect(
    change,
    sendMemberChange(change.client, leaderId, { addedIds }),
    (data) => findAddedIds(data).length === 0,
  );
}

/** Makes `leaderId` lead exactly `playerIds`, taking each of them out of any other group. */
export async function formGroup(change: GroupChange, leaderId: string, playerIds: string[]) {
  await leaveGroup(change, leaderId);
  await removeFollowers(change, leaderId, playerIds);
  await addFollowers(change, leaderId, playerIds);
}

/**
 * Moves the queue of `leaderId` to a group of `playerIds`, led by the first. Servers before 2.10
 * refuse to remove a leader or stop the music, so the same steps run on every version.
 */
export async function transferLeadership(
  change: GroupChange,
  leaderId: string,
  playerIds: string[],
) {
  const [successorId] = playerIds;
  await removeFollowers(change, leaderId);
  if (successorId === undefined) return;
  await formGroup(change, successorId, []);
  const queue = getActiveQueue(change.playback.getState(), leaderId);
  if (queue && queue.itemCount > 0) await transferQueue(change.client, queue.id, successorId);
  if (!change.signal.aborted) await addFollowers(change, successorId, playerIds);
}

/**
 * Runs `steps` and resolves to true when the server has confirmed them all. After a refusal or 10 s
 * it shows a toast and resolves to false. It never rejects.
 */
export async function runGroupChange(
  session: Session,
  steps: (change: GroupChange) => Promise<void>,
): Promise<boolean> {
  const controller = new AbortController();
  const timeout = new Promise<'timeout'>((resolve) => {
    const timer = setTimeout(() => resolve('timeout'), GROUP_CHANGE_TIMEOUT_MS);
    controller.signal.addEventListener('abort', () => clearTimeout(timer));
  });
  let outcome: unknown;
  const isAccepted = await runCommand(session, {
    failureTitle: t('rooms.groupFailed'),
    async send(client) {
      const change = { client, playback: session.playback, signal: controller.signal };
      const disconnection = client.closed.then((cause) => Promise.reject(cause));
      outcome = await Promise.race([steps(change), timeout, disconnection]);
    },
  });
  controller.abort();
  if (outcome === 'timeout') session.toasts.showToast({ title: t('rooms.groupTimeout') });
  return isAccepted && outcome !== 'timeout';
}
