import { useShallow } from 'zustand/shallow';
import { getNowPlaying, type NowPlaying } from '../../connection/now-playing';
import { usePlayback } from '../../connection/session-context';

export function useNowPlaying(roomId: string | null): NowPlaying | null {
  return usePlayback(useShallow((data) => getNowPlaying(data, roomId)));
}
