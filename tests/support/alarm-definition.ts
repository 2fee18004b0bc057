import type { AlarmDefinition } from '../../src/home-assistant/alarm';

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
