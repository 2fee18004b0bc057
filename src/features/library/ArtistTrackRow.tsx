import type { MediaItem } from '../../music-assistant/media-item';
import { MediaRow } from '../media-items';
import { usePlayMedia } from '../now-playing';

/** The server resolves each URI before it starts playback, so a long list would delay the start. */
const MAXIMUM_QUEUED_TRACK_COUNT = 50;

interface ArtistTrackRowProps {
  artistUri: string;
  track: MediaItem;
  /** The whole list. A press plays from `index` onward. */
  tracks: MediaItem[];
  index: number;
}

export function ArtistTrackRow({ artistUri, track, tracks, index }: ArtistTrackRowProps) {
  const playMedia = usePlayMedia();

  function playFromTrack() {
    const uris = tracks.slice(index, index + MAXIMUM_QUEUED_TRACK_COUNT).map(({ uri }) => uri);
    void playMedia({ uris, option: 'replace', isShuffled: false });
  }

  return (
    <MediaRow
      item={track}
      parentUri={artistUri}
      subtitle={track.album?.name}
      onPress={playFromTrack}
    />
  );
}
