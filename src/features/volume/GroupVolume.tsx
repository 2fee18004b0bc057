import type { StyleProp, ViewStyle } from 'react-native';
import { usePlayback, useSession } from '../../connection/session-context';
import {
  getGroupMuted,
  getGroupVolume,
  setGroupMuted,
  setGroupVolume,
} from '../../connection/volume';
import { VolumeControl } from './VolumeControl';

interface GroupVolumeProps {
  roomId: string;
  /** For the accessible names, which are "Volume" and "Mute" without it. */
  name?: string;
  style?: StyleProp<ViewStyle>;
}

/** The volume and mute of a room together with its group. Renders nothing without a volume control. */
export function GroupVolume({ roomId, ...props }: GroupVolumeProps) {
  const session = useSession();
  const volume = usePlayback((data) => getGroupVolume(data, roomId));
  const isMuted = usePlayback((data) => getGroupMuted(data, roomId));
  const isEnabled = usePlayback((data) => data.isLive && data.players[roomId]?.isAvailable);
  if (volume === null) return null;

  return (
    <VolumeControl
      {...props}
      volume={volume}
      isMuted={isMuted}
      disabled={!isEnabled}
      onChangeVolume={(newVolume) => void setGroupVolume(session, roomId, newVolume)}
      onChangeMuted={(newIsMuted) => void setGroupMuted(session, roomId, newIsMuted)}
    />
  );
}
