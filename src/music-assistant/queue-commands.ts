import { SLOW_COMMAND_TIMEOUT_MS, type Client } from './client';
import { decodeList } from './decoding';
import { queueSchema, type Queue, type RepeatMode } from './queue';
import { decodeTask, type ServerTask } from './tasks';

export interface PlayRequest {
  uris: string[];
  /** `replace` and `play` start playback. `next` and `add` only insert. */
  option: 'replace' | 'play' | 'next' | 'add';
  /** The item of an album or playlist to start at. */
  startUri?: string;
  /** Omit to leave the queue's shuffle setting to the server. */
  isShuffled?: boolean;
}

export async function getQueues(client: Client): Promise<Queue[]> {
  return decodeList(queueSchema, await client.sendCommand('player_queues/all'));
}

export async function setShuffle(
  client: Client,
  queueId: string,
  isShuffled: boolean,
): Promise<void> {
  await client.sendCommand('player_queues/shuffle', {
    queue_id: queueId,
    shuffle_enabled: isShuffled,
  });
}

/** `queueId` must be the leader's: playing on a member's own queue removes it from its group. */
export async function playMedia(
  client: Client,
  queueId: string,
  request: PlayRequest,
): Promise<void> {
  if (request.isShuffled !== undefined && !client.capabilities.canShuffleOnPlay) {
    await setShuffle(client, queueId, request.isShuffled);
  }
  await client.sendCommand(
    'player_queues/play_media',
    {
      queue_id: queueId,
      media: request.uris,
      option: request.option,
      start_item: request.startUri,
      shuffle: request.isShuffled,
    },
    SLOW_COMMAND_TIMEOUT_MS,
  );
}

export async function setRepeatMode(
  client: Client,
  queueId: string,
  repeatMode: RepeatMode,
): Promise<void> {
  await client.sendCommand('player_queues/repeat', { queue_id: queueId, repeat_mode: repeatMode });
}

/** Uses the setting's former name, which every version accepts. */
export async function setAutoplay(
  client: Client,
  queueId: string,
  isEnabled: boolean,
): Promise<void> {
  await client.sendCommand('player_queues/dont_stop_the_music', {
    queue_id: queueId,
    dont_stop_the_music_enabled: isEnabled,
  });
}

/** Also stops playback. */
export async function clearQueue(client: Client, queueId: string): Promise<void> {
  await client.sendCommand('player_queues/clear', { queue_id: queueId });
}

/** Replaces the target's queue and clears the source. The target plays if the source was playing. */
export async function transferQueue(
  client: Client,
  sourceQueueId: string,
  targetQueueId: string,
): Promise<void> {
  await client.sendCommand(
    'player_queues/transfer',
    { source_queue_id: sourceQueueId, target_queue_id: targetQueueId },
    SLOW_COMMAND_TIMEOUT_MS,
  );
}

/** Creates the playlist and returns the task that adds the items to it. */
export async function saveQueueAsPlaylist(
  client: Client,
  queueId: string,
  name: string,
): Promise<ServerTask | null> {
  const args = { queue_id: queueId, name };
  return decodeTask(await client.sendCommand('player_queues/save_as_playlist', args));
}

/** Seeks in the player's queue or external source. A paused queue resumes. */
export async function sendSeek(
  client: Client,
  playerId: string,
  positionSeconds: number,
): Promise<void> {
  await client.sendCommand(
    'players/cmd/seek',
    { player_id: playerId, position: positionSeconds },
    SLOW_COMMAND_TIMEOUT_MS,
  );
}
