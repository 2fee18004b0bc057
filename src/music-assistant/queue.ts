import * as v from 'valibot';
import { allowMissing, optionalBoolean, optionalNumber } from './decoding';
import { imageSchema } from './images';
import { mediaItemSchema } from './media-item';
import { playbackStateSchema } from './player';

const queueItemSchema = v.pipe(
  v.object({
    queue_item_id: v.string(),
    name: v.string(),
    duration: optionalNumber,
    media_item: allowMissing(mediaItemSchema),
    image: allowMissing(imageSchema),
  }),
  v.transform((wire) => ({
    id: wire.queue_item_id,
    // The queue item's own name is "Artist - Title".
    name: wire.media_item?.name ?? wire.name,
    durationSeconds: wire.duration,
    mediaItem: wire.media_item,
    image: wire.image?.reference ?? wire.media_item?.image ?? null,
  })),
);

export const queueSchema = v.pipe(
  v.object({
    queue_id: v.string(),
    state: playbackStateSchema,
    items: optionalNumber,
    current_index: optionalNumber,
    current_item: allowMissing(queueItemSchema),
    next_item: allowMissing(queueItemSchema),
    shuffle_enabled: optionalBoolean,
    repeat_mode: v.fallback(v.picklist(['off', 'all', 'one']), 'off'),
    elapsed_time: optionalNumber,
    elapsed_time_last_updated: optionalNumber,
    playback_speed: optionalNumber,
  }),
  v.transform((wire) => ({
    id: wire.queue_id,
    playbackState: wire.state,
    itemCount: wire.items ?? 0,
    currentIndex: wire.current_index,
    currentItem: wire.current_item,
    nextItem: wire.next_item,
    isShuffled: wire.shuffle_enabled ?? false,
    repeatMode: wire.repeat_mode,
    elapsedSeconds: wire.elapsed_time ?? 0,
    /** When `elapsedSeconds` was measured, in milliseconds on the server's clock. */
    elapsedMeasuredAt: (wire.elapsed_time_last_updated ?? 0) * 1000,
    playbackSpeed: wire.playback_speed ?? 1,
  })),
);

export type Queue = v.InferOutput<typeof queueSchema>;
