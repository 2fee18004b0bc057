import * as v from 'valibot';
import {
  allowMissing,
  createListSchema,
  optionalBoolean,
  optionalNumber,
  optionalString,
} from './decoding';
import { imageSchema } from './images';
import { mediaItemSchema } from './media-item';
import { playbackStateSchema } from './player';

const audioFormatSchema = v.pipe(
  v.object({
    content_type: optionalString,
    codec_type: optionalString,
    sample_rate: optionalNumber,
    bit_depth: optionalNumber,
    bit_rate: optionalNumber,
  }),
  v.transform((wire) => ({
    // The server sends "?" for an unknown type.
    codec: [wire.codec_type, wire.content_type].find((type) => type && type !== '?') ?? null,
    sampleRateHz: wire.sample_rate,
    bitDepth: wire.bit_depth,
    bitRateKbps: wire.bit_rate,
  })),
);

export type AudioFormat = v.InferOutput<typeof audioFormatSchema>;

const streamDetailsSchema = v.object({
  audio_format: allowMissing(audioFormatSchema),
  stream_metadata: allowMissing(v.object({ title: optionalString, artist: optionalString })),
});

export const queueItemSchema = v.pipe(
  v.object({
    queue_item_id: v.string(),
    name: v.string(),
    duration: optionalNumber,
    media_item: allowMissing(mediaItemSchema),
    image: allowMissing(imageSchema),
    streamdetails: allowMissing(streamDetailsSchema),
    added_by_autoplay: optionalBoolean,
  }),
  v.transform((wire) => ({
    id: wire.queue_item_id,
    // The queue item's own name is "Artist - Title".
    name: wire.media_item?.name ?? wire.name,
    durationSeconds: wire.duration,
    mediaItem: wire.media_item,
    image: wire.image?.reference ?? wire.media_item?.image ?? null,
    audioFormat: wire.streamdetails?.audio_format ?? null,
    /** What a radio station says that it is playing. */
    streamTitle: wire.streamdetails?.stream_metadata?.title ?? null,
    streamArtist: wire.streamdetails?.stream_metadata?.artist ?? null,
    isAddedByAutoplay: wire.added_by_autoplay ?? false,
  })),
);

export type QueueItem = v.InferOutput<typeof queueItemSchema>;

export const queueSchema = v.pipe(
  v.object({
    queue_id: v.string(),
    state: playbackStateSchema,
    items: optionalNumber,
    current_index: optionalNumber,
    index_in_buffer: optionalNumber,
    last_locked_index: optionalNumber,
    current_item: allowMissing(queueItemSchema),
    next_item: allowMissing(queueItemSchema),
    shuffle_enabled: optionalBoolean,
    repeat_mode: v.fallback(v.picklist(['off', 'all', 'one']), 'off'),
    autoplay_enabled: optionalBoolean,
    dont_stop_the_music_enabled: optionalBoolean,
    is_dynamic: optionalBoolean,
    sources: createListSchema(mediaItemSchema),
    elapsed_time: optionalNumber,
    elapsed_time_last_updated: optionalNumber,
    playback_speed: optionalNumber,
  }),
  v.transform((wire) => ({
    id: wire.queue_id,
    playbackState: wire.state,
    itemCount: wire.items ?? 0,
    /** The albums, playlists and the like that the items came from. Empty before schema 63. */
    sources: wire.sources,
    currentIndex: wire.current_index,
    /** Items up to this index have played or are buffered, and cannot be moved or removed. */
    lastLockedIndex:
      wire.last_locked_index ?? Math.max(wire.current_index ?? -1, wire.index_in_buffer ?? -1),
    currentItem: wire.current_item,
    nextItem: wire.next_item,
    isShuffled: wire.shuffle_enabled ?? false,
    repeatMode: wire.repeat_mode,
    isAutoplayEnabled: wire.autoplay_enabled ?? wire.dont_stop_the_music_enabled ?? false,
    /** True for an endless mix, whose order the server decides. */
    isDynamic: wire.is_dynamic ?? false,
    elapsedSeconds: wire.elapsed_time ?? 0,
    /** When `elapsedSeconds` was measured, in milliseconds on the server's clock. */
    elapsedMeasuredAt: (wire.elapsed_time_last_updated ?? 0) * 1000,
    playbackSpeed: wire.playback_speed ?? 1,
  })),
);

export type Queue = v.InferOutput<typeof queueSchema>;
export type RepeatMode = Queue['repeatMode'];
