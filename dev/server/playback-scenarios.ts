import { findMediaItems } from '../../src/simulated-server/catalog';
import type { SimulatedServer } from '../../src/simulated-server/create-server';
import { playIndex } from '../../src/simulated-server/playback';
import { createQueueItem } from '../../src/simulated-server/queue-state';
import { getPlayer, getQueue } from '../../src/simulated-server/server-state';

interface QueueOptions {
  mediaType?: string;
  itemCount?: number;
  currentIndex?: number;
  elapsedSeconds?: number;
  /** Returns the name of the item at `index`. By default an item keeps the library's name. */
  getName?: (index: number) => string;
}

/** Consecutive items are this far apart in the library, so they come from different albums. */
const LIBRARY_STRIDE = 13;

/** Plays a queue of any length in the kitchen, made by repeating the library's items. */
export function startQueue(server: SimulatedServer, options: QueueOptions = {}) {
  const { mediaType = 'track', itemCount = 1, currentIndex = 0, elapsedSeconds, getName } = options;
  const libraryItems = findMediaItems(server.state, (item) => item.media_type === mediaType);
  const queue = getQueue(server.state, 'kitchen');
  queue.items = Array.from({ length: itemCount }, (_, index) => {
    const item = libraryItems[(index * LIBRARY_STRIDE) % libraryItems.length];
    if (!item) throw new Error(`The library has no item of type "${mediaType}".`);
    const name = getName?.(index) ?? item.name;
    return createQueueItem(queue.id, server.createId('item'), { ...item, name });
  });
  playIndex(server, queue, currentIndex, elapsedSeconds);
  return queue;
}

/** Gives the kitchen to Spotify Connect, which cannot seek. The kitchen's queue stays as it is. */
export function startExternalSource(server: SimulatedServer, { canSkip = true } = {}) {
  const player = getPlayer(server.state, 'kitchen');
  player.playback_state = 'playing';
  player.active_source = 'spotify-connect';
  player.source_list = [
    {
      id: 'spotify-connect',
      name: 'Spotify Connect',
      passive: true,
      can_play_pause: true,
      can_seek: false,
      can_next_previous: canSkip,
    },
  ];
  player.current_media = {
    uri: 'spotify-connect',
    media_type: 'audio_source',
    title: 'Paper Kites Over Leith',
    artist: 'Juniper Ash',
    album: null,
    image_url: null,
    palette: null,
    duration: 214,
    queue_item_id: null,
    elapsed_time: 61,
    elapsed_time_last_updated: Date.now() / 1000,
  };
  server.emitEvent('player_updated', player.player_id, player);
}
