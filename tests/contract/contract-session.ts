import { formGroup, runGroupChange } from '../../src/connection/group-change';
import type { Session } from '../../src/connection/session';
import {
  getPlayers,
  sendPlayerVolume,
  sendTransportCommand,
} from '../../src/music-assistant/player-commands';
import { openSession } from '../support/open-session';
import { waitUntil, type setUpContractTarget } from './contract-target';

/** Gives each test a session, and afterwards stops and ungroups the players and restores their volumes. */
export function setUpContractSession(target: ReturnType<typeof setUpContractTarget>) {
  let initialVolumes: (number | null)[];

  const fixture = {
    session: undefined as unknown as Session,
    /** Reads the configured players from the server, not from the session. */
    async readPlayers() {
      const players = await getPlayers(target.client);
      return target.playerIds.map((id) => players.find((player) => player.id === id)!);
    },
    async restorePlayers() {
      for (const [index, id] of target.playerIds.entries()) {
        await sendTransportCommand(target.client, id, 'stop');
        await runGroupChange(fixture.session, (change) => formGroup(change, id, []));
        await sendPlayerVolume(target.client, id, initialVolumes[index] ?? 0);
      }
    },
  };

  beforeEach(async () => {
    fixture.session = openSession(target.client.endpoint, target.token);
    await waitUntil(() => fixture.session.playback.getState().isLive);
    initialVolumes = (await fixture.readPlayers()).map(({ volume }) => volume);
  });
  afterEach(fixture.restorePlayers);
  return fixture;
}
