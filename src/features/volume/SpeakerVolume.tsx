import type { StyleProp, ViewStyle } from 'react-native';
import { useShallow } from 'zustand/shallow';
import { usePlayback, useSession } from '../../connection/session-context';
import { getPlayerVolume, setPlayerMuted, setPlayerVolume } from '../../connection/volume';
import { VolumeControl } from './VolumeControl';

interface SpeakerVolumeProps {
  playerId: string;
  /** When true, the mute button appears only while the speaker is muted. */
  isCompact?: boolean;
  style?: StyleProp<ViewStyle>;
}

/** The volume and mute of one speaker. Renders nothing without a volume control. */
export function SpeakerVolume({ playerId, isCompact = false, style }: SpeakerVolumeProps) {
  const session = useSession();
  const { name, volume, isMuted, isEnabled } = usePlayback(
    useShallow((data) => {
      const player = data.players[playerId];
      return {
        name: player?.name,
        volume: getPlayerVolume(player),
        isMuted: player?.canMute ? player.isMuted : null,
        isEnabled: data.isLive && player?.isAvailable,
      };
    }),
  );
  if (volume === null) return null;

  return (
    <VolumeControl
      name={name}
      volume={volume}
      isMuted={isCompact && !isMuted ? null : isMuted}
      disabled={!isEnabled}
      onChangeVolume={(newVolume) => void setPlayerVolume(session, playerId, newVolume)}
      onChangeMuted={(newIsMuted) => void setPlayerMuted(session, playerId, newIsMuted)}
      style={style}
    />
  );
}
