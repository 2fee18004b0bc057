import { pageEntries } from '../../src/simulated-server/catalog';
import type { SimulatedServer } from '../../src/simulated-server/create-server';
import { DEMO_PALETTES } from '../../src/simulated-server/demo/demo-library';
import { HOME_LIBRARY } from '../../src/simulated-server/demo/demo-providers';
import { defineCommand } from '../../src/simulated-server/server-context';
import {
  createMediaItem,
  toItemMapping,
  type WireMediaItem,
} from '../../src/simulated-server/wire-media';

const FIRST_WORDS = (
  'Amber Bright Copper Distant Early Faded Golden Hollow Inland Jade Kindred Lunar Marble ' +
  'Northern Open Pale Quiet Restless Silver Tidal Upper Velvet Winter Xenon Yellow Zinc'
).split(' ');
const SECOND_WORDS = 'Anthem Bridge Circuit Ember Garden Mirror Orchard River Tower'.split(' ');
const COVERS = Object.keys(DEMO_PALETTES);
const TRACKS_PER_ITEM = { track: 1, album: 10, artist: 100 };

type GeneratedType = keyof typeof TRACKS_PER_ITEM;

export interface LargeLibraryOptions {
  trackCount: number;
  seed?: number;
}

/**
 * Replaces the track, album and artist lists of `server` with generated ones, ordered by name.
 * Each item is computed from its index, so a library of any size takes no memory. The lists ignore
 * filters and other orders, and their items cannot be opened or played.
 */
export function serveLargeLibrary(server: SimulatedServer, options: LargeLibraryOptions) {
  const { trackCount, seed = 1 } = options;
  const getCount = (mediaType: GeneratedType) => Math.ceil(trackCount / TRACKS_PER_ITEM[mediaType]);
  const getHash = (index: number) => Math.imul(index + seed * 7919, 0x9e3779b1) >>> 8;

  function createItem(mediaType: GeneratedType, index: number): WireMediaItem {
    const hash = getHash(index);
    const firstWord = FIRST_WORDS[Math.floor((index * FIRST_WORDS.length) / getCount(mediaType))];
    const createParent = (type: GeneratedType) =>
      toItemMapping(createItem(type, hash % getCount(type)));
    return createMediaItem({
      item_id: `generated-${index}`,
      media_type: mediaType,
      name: [firstWord, SECOND_WORDS[hash % SECOND_WORDS.length], index + 1].join(' '),
      instanceIds: [HOME_LIBRARY],
      cover: mediaType === 'track' ? undefined : COVERS[hash % COVERS.length],
      ...(mediaType !== 'artist' && { artists: [createParent('artist')] }),
      ...(mediaType === 'track' && { album: createParent('album'), duration: 120 + (hash % 240) }),
    });
  }

  for (const mediaType of ['track', 'album', 'artist'] as const) {
    const count = getCount(mediaType);
    const prefix = `music/${mediaType}s`;
    server.commands[`${prefix}/count`] = () => count;
    server.commands[`${prefix}/library_items`] = defineCommand(pageEntries, (_server, page) =>
      Array.from({ length: Math.max(0, Math.min(page.limit, count - page.offset)) }, (_, offset) =>
        createItem(mediaType, page.offset + offset),
      ),
    );
    if (`${prefix}/letter_index` in server.commands) {
      server.commands[`${prefix}/letter_index`] = () =>
        FIRST_WORDS.map((word, index) => ({
          letter: word[0],
          offset: Math.ceil((index * count) / FIRST_WORDS.length),
        }));
    }
  }
}
