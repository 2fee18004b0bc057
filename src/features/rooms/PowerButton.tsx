import Power from 'lucide-react-native/icons/power';
import { setPowered } from '../../connection/power';
import { useCanSendCommands, usePlayback, useSession } from '../../connection/session-context';
import { t } from '../../text/translate';
import { IconButton } from '../../ui/IconButton';

/** Renders nothing for a player without a power control. */
export function PowerButton({ playerId }: { playerId: string }) {
  const session = useSession();
  const canSendCommands = useCanSendCommands();
  const player = usePlayback((data) =>
    data.players[playerId]?.canSetPower ? data.players[playerId] : undefined,
  );
  if (!player?.isAvailable) return null;

  return (
    <IconButton
      icon={Power}
      label={t(player.isPowered ? 'rooms.turnOff' : 'rooms.turnOn', { name: player.name })}
      color={player.isPowered ? 'accent' : 'textSecondary'}
      disabled={!canSendCommands}
      onPress={() => void setPowered(session, playerId, !player.isPowered)}
    />
  );
}
