import { createRange } from '../../connection/page-window';
import type { MediaItem } from '../../music-assistant/media-item';
import { t } from '../../text/translate';

const TOP_TRACK_COUNT = 5;

export type ArtistRow =
  | { type: 'heading'; title: string; hasMoreTracks?: boolean }
  | { type: 'track'; track: MediaItem; index: number }
  | { type: 'albums'; albums: MediaItem[] }
  /** Stands in for a section that is loading or has failed. */
  | { type: 'pendingTracks' | 'pendingAlbums' };

interface ArtistContents {
  /** Undefined until loaded. */
  tracks: MediaItem[] | undefined;
  albums: MediaItem[] | undefined;
  serviceAlbums: MediaItem[];
}

/** The albums of `candidates` whose names are new. A service and the library use different URIs. */
function selectNewAlbums(knownAlbums: MediaItem[], candidates: MediaItem[]): MediaItem[] {
  const names = new Set(knownAlbums.map((album) => album.name.toLowerCase()));
  return candidates.filter((album) => {
    const name = album.name.toLowerCase();
    const isNew = !names.has(name);
    names.add(name);
    return isNew;
  });
}

function createTrackRows(tracks: MediaItem[] | undefined): ArtistRow[] {
  const title = t('library.topTracks');
  if (!tracks) return [{ type: 'heading', title }, { type: 'pendingTracks' }];
  if (tracks.length === 0) return [];
  return [
    { type: 'heading', title, hasMoreTracks: tracks.length > TOP_TRACK_COUNT },
    ...tracks
      .slice(0, TOP_TRACK_COUNT)
      .map((track, index): ArtistRow => ({ type: 'track', track, index })),
  ];
}

function createAlbumRows(title: string, albums: MediaItem[], columnCount: number): ArtistRow[] {
  if (albums.length === 0) return [];
  const newestFirst = [...albums].sort((first, second) => (second.year ?? 0) - (first.year ?? 0));
  return [
    { type: 'heading', title },
    ...createRange(0, Math.ceil(albums.length / columnCount)).map((rowIndex): ArtistRow => ({
      type: 'albums',
      albums: newestFirst.slice(rowIndex * columnCount, (rowIndex + 1) * columnCount),
    })),
  ];
}

export function createArtistRows(contents: ArtistContents, columnCount: number): ArtistRow[] {
  const { tracks, albums, serviceAlbums } = contents;
  const title = t('library.segments.album');
  if (!tracks && !albums) return [];
  if (!albums) {
    return [...createTrackRows(tracks), { type: 'heading', title }, { type: 'pendingAlbums' }];
  }
  const newAlbums = selectNewAlbums(albums, serviceAlbums);
  return [
    ...createTrackRows(tracks),
    ...createAlbumRows(title, albums, columnCount),
    ...createAlbumRows(t('library.moreOnServices'), newAlbums, columnCount),
  ];
}
