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
