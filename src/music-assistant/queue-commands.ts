import { SLOW_COMMAND_TIMEOUT_MS, type Client } from './client';
import { decodeList } from './decoding';
import { queueSchema, type Queue } from './queue';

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
