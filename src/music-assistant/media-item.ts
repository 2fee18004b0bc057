import * as v from 'valibot';
import { allowMissing, createListSchema, optionalBoolean, optionalNumber } from './decoding';
import { imageSchema, type ImageReference } from './images';
import { mediaDetailsSchema, type MediaDetails } from './media-details';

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

export type ItemKey = Pick<MediaReference, 'itemId' | 'provider'>;

/** The arguments that name an item in a command. */
export function encodeItemKey({ itemId, provider }: ItemKey) {
  return { item_id: itemId, provider_instance_id_or_domain: provider };
}

/** The identity of an item on one account of a music service. */
interface ProviderMapping {
  instanceId: string;
  itemId: string;
}

export interface MediaItem extends MediaReference, MediaDetails {
  artists: MediaReference[];
  /** A track's album, or an episode's podcast. */
  album: MediaReference | null;
  year: number | null;
  durationSeconds: number | null;
  discNumber: number | null;
  trackNumber: number | null;
  /** The 1-based position in a playlist. Positions can have gaps. */
  position: number | null;
  isFavorite: boolean;
  isPlayable: boolean;
  /** Empty when the server sent only a reference to the item. */
  providerMappings: ProviderMapping[];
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

type WireReference = v.InferOutput<typeof wireReferenceSchema>;

function selectImage(wire: WireReference): ImageReference | null {
  const images = wire.metadata?.images;
  const image = wire.image ?? images?.find(({ isThumbnail }) => isThumbnail) ?? images?.[0];
  return image?.reference ?? null;
}

function toMediaReference(wire: WireReference): MediaReference {
  return {
    uri: wire.uri,
    itemId: wire.item_id,
    provider: wire.provider,
    mediaType: wire.media_type,
    name: wire.name,
    image: selectImage(wire),
  };
}

const mediaReferenceSchema = v.pipe(wireReferenceSchema, v.transform(toMediaReference));

const commonFieldsSchema = v.pipe(
  v.object({
    ...referenceEntries,
    artists: createListSchema(mediaReferenceSchema),
    album: allowMissing(mediaReferenceSchema),
    year: optionalNumber,
    duration: optionalNumber,
    disc_number: optionalNumber,
    track_number: optionalNumber,
    position: optionalNumber,
    favorite: optionalBoolean,
    is_playable: optionalBoolean,
    provider_mappings: createListSchema(
      v.object({ provider_instance: v.string(), item_id: v.string() }),
    ),
  }),
  v.transform((wire): MediaItem => ({
    uri: wire.uri,
    itemId: wire.item_id,
    provider: wire.provider,
    mediaType: wire.media_type,
    name: wire.name,
    image: selectImage(wire) ?? wire.album?.image ?? null,
    artists: wire.artists,
    album: wire.album,
    year: wire.year,
    durationSeconds: wire.duration,
    discNumber: wire.disc_number,
    trackNumber: wire.track_number,
    position: wire.position,
    isFavorite: wire.favorite ?? false,
    isPlayable: wire.is_playable ?? true,
    providerMappings: wire.provider_mappings.map((mapping) => ({
      instanceId: mapping.provider_instance,
      itemId: mapping.item_id,
    })),
    providerInstanceIds: wire.provider_mappings.map((mapping) => mapping.provider_instance),
  })),
);

const podcastFieldSchema = v.object({ podcast: allowMissing(mediaReferenceSchema) });

/** Decodes the common fields of `input`, and adds its details. */
function createDetailedItemSchema(input: unknown) {
  return v.pipe(
    commonFieldsSchema,
    v.transform((item): MediaItem => {
      const album = item.album ?? v.parse(podcastFieldSchema, input).podcast;
      const image = item.image ?? album?.image ?? null;
      return { ...item, ...v.parse(mediaDetailsSchema, input), album, image };
    }),
  );
}

/** The types that fill long lists. They have no `MediaDetails`, and skip the cost of decoding them. */
const TYPES_WITHOUT_DETAILS: unknown[] = ['track', 'album', 'artist'];

export const mediaItemSchema: v.GenericSchema<unknown, MediaItem> = v.lazy((input) =>
  TYPES_WITHOUT_DETAILS.includes((input as { media_type?: unknown } | null)?.media_type)
    ? commonFieldsSchema
    : createDetailedItemSchema(input),
);

/** An item with only the fields of `reference`, to draw until the whole item has loaded. */
export function toMediaItem(reference: MediaReference): MediaItem {
  return {
    artists: [],
    album: null,
    year: null,
    durationSeconds: null,
    discNumber: null,
    trackNumber: null,
    position: null,
    isFavorite: false,
    isPlayable: true,
    providerMappings: [],
    providerInstanceIds: [],
    ...reference,
  };
}

/** The artists, or else the authors, on one line. */
export function joinArtistNames(item: Pick<MediaItem, 'artists' | 'authorNames'>): string {
  const artistNames = item.artists.map((artist) => artist.name);
  return (artistNames.length > 0 ? artistNames : (item.authorNames ?? [])).join(', ');
}
