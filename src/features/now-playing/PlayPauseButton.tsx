import Pause from 'lucide-react-native/icons/pause';
import Play from 'lucide-react-native/icons/play';
import { getNowPlaying } from '../../connection/now-playing';
import { usePlayback, useSession } from '../../connection/session-context';
import { setPlaying } from '../../connection/transport';
import { t } from '../../text/translate';
import { IconButton } from '../../ui/IconButton';

interface PlayPauseButtonProps {
  roomId: string;
  iconSize: number;
  /** Draws the icon in a filled circle. */
  diameter?: number;
}

export function PlayPauseButton({ roomId, iconSize, diameter }: PlayPauseButtonProps) {
  const session = useSession();
  const isPlaying = usePlayback((data) => getNowPlaying(data, roomId)?.playbackState === 'playing');
  const isEnabled = usePlayback((data) => data.isLive && getNowPlaying(data, roomId)?.canPlayPause);
  const hasCircle = diameter !== undefined;
  return (
    <IconButton
      icon={isPlaying ? Pause : Play}
      label={isPlaying ? t('nowPlaying.pause') : t('nowPlaying.play')}
      iconSize={iconSize}
      diameter={diameter}
      color={hasCircle ? 'background' : 'textPrimary'}
      background={hasCircle ? 'textPrimary' : undefined}
      isFilled
      disabled={!isEnabled}
      onPress={() => void setPlaying(session, roomId, !isPlaying)}
    />
  );
}
