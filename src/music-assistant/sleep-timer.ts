import type { Client } from './client';

/** A duration in seconds, or the end of the current item. */
export type SleepTimer = number | 'endOfItem';

/** Null clears the timer. */
export async function sendSleepTimer(
  client: Client,
  playerId: string,
  timer: SleepTimer | null,
): Promise<void> {
  if (timer === null) {
    await client.sendCommand('players/sleep_timer/clear', { player_id: playerId });
    return;
  }
  const end = timer === 'endOfItem' ? { mode: 'end_of_item' } : { seconds: timer };
  await client.sendCommand('players/sleep_timer/set', { player_id: playerId, ...end });
}
