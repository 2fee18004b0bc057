import type { Client } from './client';
import { decodeList } from './decoding';
import { playerSchema, type Player } from './player';

export type TransportCommand = 'play' | 'pause' | 'next' | 'previous' | 'stop';

export async function getPlayers(client: Client): Promise<Player[]> {
  return decodeList(playerSchema, await client.sendCommand('players/all'));
}

/** The server redirects the command to the player's leader, then to its queue or external source. */
export async function sendTransportCommand(
  client: Client,
  playerId: string,
  command: TransportCommand,
): Promise<void> {
  await client.sendCommand(`players/cmd/${command}`, { player_id: playerId });
}

/** Sets one speaker's volume, also on the leader of an ad hoc group. */
export async function sendPlayerVolume(client: Client, playerId: string, volume: number) {
  await client.sendCommand('players/cmd/volume_set', { player_id: playerId, volume_level: volume });
}

/** How the server distributes `volume` over the members depends on its version. */
export async function sendGroupVolume(client: Client, playerId: string, volume: number) {
  await client.sendCommand('players/cmd/group_volume', {
    player_id: playerId,
    volume_level: volume,
  });
}

export async function sendMuted(client: Client, playerId: string, isMuted: boolean) {
  await client.sendCommand('players/cmd/volume_mute', { player_id: playerId, muted: isMuted });
}

export async function sendPowered(client: Client, playerId: string, isPowered: boolean) {
  await client.sendCommand('players/cmd/power', { player_id: playerId, powered: isPowered });
}
