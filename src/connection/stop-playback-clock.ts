import type { Player } from '../music-assistant/player';
import type { Queue } from '../music-assistant/queue';
import { getServerTime, type PlaybackData } from './playback-state';

function mapEntities<Entity>(
  entities: Readonly<Record<string, Entity>>,
  update: (entity: Entity) => Entity,
): Record<string, Entity> {
  return Object.fromEntries(Object.entries(entities).map(([id, entity]) => [id, update(entity)]));
}

/** Holds each playing queue at its current position, which is unknown from now on. */
export function stopPlaybackClock(data: PlaybackData): PlaybackData {
  const now = getServerTime(data);
  const stopQueue = (queue: Queue): Queue => {
    if (queue.playbackState !== 'playing') return queue;
    const playedSeconds = (Math.max(0, now - queue.elapsedMeasuredAt) / 1000) * queue.playbackSpeed;
    const elapsedSeconds = queue.elapsedSeconds + playedSeconds;
    return { ...queue, elapsedSeconds, elapsedMeasuredAt: now, playbackSpeed: 0 };
  };
  return { ...data, queues: mapEntities(data.queues, stopQueue) };
}

function pauseEntity<Entity extends Player | Queue>(entity: Entity): Entity {
  return entity.playbackState === 'playing' ? { ...entity, playbackState: 'paused' } : entity;
}

/** The data for a later launch, which must not claim that anything is still playing. */
export function createPausedSnapshot(data: PlaybackData): PlaybackData {
  const { players, queues } = stopPlaybackClock(data);
  return {
    ...data,
    players: mapEntities(players, pauseEntity),
    queues: mapEntities(queues, pauseEntity),
    isLive: false,
  };
}
