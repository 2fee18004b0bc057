import type { AlarmDefinition } from '../../src/home-assistant/alarm';
import { encodeAutomation } from '../../src/home-assistant/alarm-automation';
import { createAlarmId } from '../../src/home-assistant/alarm-store';
import { reloadAutomations } from '../../src/simulated-server/hub/hub-state';

/** An alarm for the simulated server's first album. */
export function createAlarmDefinition({
  playerIds = ['kitchen'],
  ...fields
}: Partial<AlarmDefinition> & { playerIds?: string[] } = {}): AlarmDefinition {
  const rooms = playerIds.map((playerId) => ({
    playerId,
    entityId: `media_player.${playerId.replace('-', '_')}`,
    isGroup: false,
  }));
  return {
    serverId: 'test-server',
    time: '06:45',
    weekdays: [1, 2, 3, 4, 5],
    media: {
      uri: 'library://album/1',
      itemId: '1',
      provider: 'library',
      mediaType: 'album',
      name: 'Blue Hour',
      image: null,
    },
    roomSets: [rooms],
    volume: 30,
    fadeInSeconds: 0,
    ...fields,
  };
}

/** Stores an alarm on the test hub and loads it. */
export function addAlarm(hub, fields = {}) {
  const id = createAlarmId();
  hub.state.storedAutomations.set(id, { id, ...encodeAutomation(createAlarmDefinition(fields)) });
  reloadAutomations(hub.state);
}
