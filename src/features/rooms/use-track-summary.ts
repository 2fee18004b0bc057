import { useShallow } from 'zustand/shallow';
import { getNowPlaying } from '../../connection/now-playing';
import { usePlayback } from '../../connection/session-context';
import { joinDetails } from '../../text/join-details';

/** What a room plays, without the position, so that a seek renders nothing. */
export function useTrackSummary(roomId: string) {
  return usePlayback(
    useShallow((data) => {
      const nowPlaying = getNowPlaying(data, roomId);
      if (!nowPlaying) return null;
      const { title, artist, image, palette, canPlayPause, playbackState } = nowPlaying;
      const description = joinDetails([title, artist]);
      const isPlaying = playbackState === 'playing';
      return { title, description, image, palette, canPlayPause, isPlaying };
    }),
  );
}
