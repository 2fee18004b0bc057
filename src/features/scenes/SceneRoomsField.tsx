import { StyleSheet, View } from 'react-native';
import { usePlayback, useSession } from '../../connection/session-context';
import { FieldError } from '../../ui/FieldError';
import { spacing } from '../../ui/tokens';
import { RoomChecklist } from '../rooms';
import { VolumeControl } from '../volume';
import type { SceneRoom } from './scene';
import { createSceneRoom } from './scene-form';

interface SceneRoomsFieldProps {
  rooms: SceneRoom[];
  onChange: (rooms: SceneRoom[]) => void;
  error?: string;
}

function RoomVolume({ room, onChange }: { room: SceneRoom; onChange: (volume: number) => void }) {
  const hasFixedVolume = usePlayback(({ players }) => {
    const player = players[room.playerId];
    return player?.isAvailable && !player.isGroup && !player.canSetVolume;
  });
  if (hasFixedVolume) return null;
  return (
    <VolumeControl
      name={room.name}
      volume={room.volume}
      onChangeVolume={onChange}
      style={styles.volume}
    />
  );
}

/** The rooms of a scene with a volume for each. The sliders change no speaker. */
export function SceneRoomsField({ rooms, onChange, error }: SceneRoomsFieldProps) {
  const { playback } = useSession();
  const findRoom = (playerId: string) => rooms.find((room) => room.playerId === playerId);

  function renderVolume(playerId: string) {
    const room = findRoom(playerId);
    const changeVolume = (volume: number) =>
      onChange(rooms.map((other) => (other === room ? { ...other, volume } : other)));
    return room && <RoomVolume room={room} onChange={changeVolume} />;
  }

  return (
    <View style={styles.field}>
      {error !== undefined && <FieldError message={error} />}
      <RoomChecklist
        selectedIds={rooms.map(({ playerId }) => playerId)}
        onChange={(ids) =>
          onChange(ids.map((id) => findRoom(id) ?? createSceneRoom(playback.getState(), id)))
        }
        getMissingName={(playerId) => findRoom(playerId)?.name}
        renderDetail={renderVolume}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: spacing.sm },
  volume: { marginBottom: spacing.xs },
});
