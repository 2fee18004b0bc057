import { toMediaItem, type MediaItem, type MediaReference } from '../../music-assistant/media-item';
import { useNavigator } from '../../navigation/navigator';
import type { Route, ScreenParams } from '../../navigation/routes';
import { usePlayMedia } from '../now-playing';

function getItemRoute(item: MediaItem): Route<ScreenParams> | null {
  switch (item.mediaType) {
    case 'album':
      return { name: 'album', params: { album: item } };
    case 'artist':
      return { name: 'artist', params: { artist: item } };
    case 'playlist':
      return { name: 'playlist', params: { playlist: item } };
    case 'podcast':
      return { name: 'podcast', params: { podcast: item } };
    case 'audiobook':
      return { name: 'audiobook', params: { audiobook: item } };
    case 'folder':
      return { name: 'folder', params: { folder: item } };
    default:
      return null;
  }
}

/** Returns a function that opens an item's screen, or plays an item that has none and keeps the queue. */
export function useOpenItem(): (item: MediaReference) => void {
  const navigator = useNavigator();
  const playMedia = usePlayMedia();
  return (item) => {
    const route = getItemRoute(toMediaItem(item));
    if (route) navigator.pushScreen(route);
    else void playMedia({ uris: [item.uri], option: 'play' });
  };
}
