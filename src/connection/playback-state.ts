import { replaceEqualDeep } from '@tanstack/react-query';
import type { PlaybackEvent } from '../music-assistant/playback-events';
import type { Player } from '../music-assistant/player';
import type { Queue } from '../music-assistant/queue';

export interface PlaybackData {
  players: Readonly<Record<string, Player>>;
  queues: Readonly<Record<string, Queue>>;
  /** The server's clock minus this device's. */
  clockOffsetMs: number;
  /** False until the players are known, which tells "loading" from "no players". */
  isLoaded: boolean;
  /** True while the data follows a connected server. Controls are enabled only then. */
  isLive: boolean;
}

export const EMPTY_PLAYBACK_DATA: PlaybackData = {
  players: {},
  queues: {},
  clockOffsetMs: 0,
  isLoaded: false,
  isLive: false,
};

/** Keeps the identity of every unchanged object, so that duplicate events render nothing. */
function upsertEntity<Entity extends { id: string }>(
  entities: Readonly<Record<string, Entity>>,
  entity: Entity,
) {
  const merged = replaceEqualDeep(entities[entity.id], entity);
  return merged === entities[entity.id] ? entities : { ...entities, [entity.id]: merged };
}

function omitEntity<Entity>(entities: Readonly<Record<string, Entity>>, id: string) {
  const { [id]: omitted, ...remaining } = entities;
  return remaining;
}

export function updateQueue(
  data: PlaybackData,
  queueId: string,
  changes: Partial<Queue>,
): PlaybackData {
  const queue = data.queues[queueId];
  return queue ? { ...data, queues: upsertEntity(data.queues, { ...queue, ...changes }) } : data;
}

export function updatePlayer(
  data: PlaybackData,
  playerId: string,
  changes: Partial<Player>,
): PlaybackData {
  const player = data.players[playerId];
  return player
    ? { ...data, players: upsertEntity(data.players, { ...player, ...changes }) }
    : data;
}

export function applyPlaybackEvent(data: PlaybackData, event: PlaybackEvent): PlaybackData {
  switch (event.type) {
    case 'playerUpdated':
      return { ...data, players: upsertEntity(data.players, event.player) };
    case 'playerRemoved':
      return {
        ...data,
        players: omitEntity(data.players, event.playerId),
        queues: omitEntity(data.queues, event.playerId),
      };
    case 'queueUpdated':
      return { ...data, queues: upsertEntity(data.queues, event.queue) };
    case 'queueTimeUpdated':
      return updateQueue(data, event.queueId, {
        elapsedSeconds: event.elapsedSeconds,
        elapsedMeasuredAt: event.receivedAt + data.clockOffsetMs,
      });
  }
}

export function getServerTime(data: PlaybackData): number {
  return Date.now() + data.clockOffsetMs;
}
