import { sendPowered } from '../music-assistant/player-commands';
import { t } from '../text/translate';
import { updatePlayer } from './playback-state';
import { runCommand } from './run-command';
import type { Session } from './session';

export function setPowered(session: Session, playerId: string, isPowered: boolean) {
  return runCommand(session, {
    failureTitle: isPowered ? t('rooms.turnOnFailed') : t('rooms.turnOffFailed'),
    optimisticChange: {
      key: `powered:${playerId}`,
      apply: (data) => updatePlayer(data, playerId, { isPowered }),
      isConfirmed: (data) => data.players[playerId]?.isPowered === isPowered,
    },
    send: (client) => sendPowered(client, playerId, isPowered),
  });
}
