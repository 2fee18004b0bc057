import * as v from 'valibot';
import {
  allowMissing,
  createListSchema,
  optionalBoolean,
  optionalNumber,
  optionalString,
} from './decoding';
import { imageSchema, type ImageReference } from './images';

const MEDIA_TYPES = [
  'album',
  'artist',
  'playlist',
  'track',
  'radio',
  'podcast',
  'podcast_episode',
  'audiobook',
  'folder',
  'unknown',
] as const;

export type MediaType = (typeof MEDIA_TYPES)[number];

export const mediaTypeSchema = v.fallback(v.picklist(MEDIA_TYPES), 'unknown');

/** Enough of an item to name it, draw it, play it and load its details. */
export interface MediaReference {
  uri: string;
  itemId: string;
  /** `library`, a provider instance id or a provider domain. */
  provider: string;
  mediaType: MediaType;
  name: string;
  image: ImageReference | null;
}

export interface MediaItem extends MediaReference {
  artists: MediaReference[];
  album: MediaReference | null;
  year: number | null;
  durationSeconds: number | null;
  discNumber: number | null;
  trackNumber: number | null;
  isFavorite: boolean;
  /** The accounts of music services that hold this item. */
  providerInstanceIds: string[];
}

const referenceEntries = {
  uri: v.string(),
  item_id: v.string(),
  provider: v.string(),
  media_type: mediaTypeSchema,
  name: v.string(),
  image: allowMissing(imageSchema),
  metadata: allowMissing(v.object({ images: createListSchema(imageSchema) })),
};
const wireReferenceSchema = v.object(referenceEntries);

function toMediaReference(wire: v.InferOutput<typeof wireReferenceSchema>): MediaReference {
  const images = wire.metadata?.images;
  const image = wire.image ?? images?.find(({ isThumbnail }) => isThumbnail) ?? images?.[0];
  return {
    uri: wire.uri,
    itemId: wire.item_id,
    provider: wire.provider,
    mediaType: wire.media_type,
    name: wire.name,
    image: image?.reference ?? null,
  };
}

const mediaReferenceSchema = v.pipe(wireReferenceSchema, v.transform(toMediaReference));

export const mediaItemSchema = v.pipe(
  v.object({
    ...referenceEntries,
    artists: createListSchema(mediaReferenceSchema),
    album: allowMissing(mediaReferenceSchema),
    year: optionalNumber,
    duration: optionalNumber,
    disc_number: optionalNumber,
    track_number: optionalNumber,
    favorite: optionalBoolean,
    provider_mappings: createListSchema(v.object({ provider_instance: optionalString })),
  }),
  v.transform((wire): MediaItem => {
    const reference = toMediaReference(wire);
    return {
      ...reference,
      image: reference.image ?? wire.album?.image ?? null,
      artists: wire.artists,
      album: wire.album,
      year: wire.year,
      durationSeconds: wire.duration,
      discNumber: wire.disc_number,
      trackNumber: wire.track_number,
      isFavorite: wire.favorite ?? false,
      providerInstanceIds: wire.provider_mappings.flatMap(
        (mapping) => mapping.provider_instance ?? [],
      ),
    };
  }),
);

export function joinArtistNames(item: Pick<MediaItem, 'artists'>): string {
  return item.artists.map((artist) => artist.name).join(', ');
}
