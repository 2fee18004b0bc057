import type { UserAction } from './action-context';
import { findCommandViolations, isUserCommand } from './command-invariants';
import { findDifference } from './find-difference';
import { findLostRecords } from './stored-data';

const PAUSE_KITCHEN = { command: 'players/cmd/pause', args: { player_id: 'kitchen' } };

const createAction = (): UserAction => ({
  index: 1,
  name: 'rooms: Pause Kitchen',
  serverId: 'home',
  isIntendedRoom: (roomId) => roomId === 'kitchen',
  sentCommands: new Set(),
});

describe('findCommandViolations', () => {
  test("accepts a command to the action's server and room", () => {
    expect(findCommandViolations('home', PAUSE_KITCHEN, createAction())).toEqual([]);
  });

  test('reports a command without an action', () => {
    expect(findCommandViolations('home', PAUSE_KITCHEN, undefined)).toEqual([
      expect.stringContaining('No user action'),
    ]);
  });

  test('reports a repeated command', () => {
    const action = createAction();
    findCommandViolations('home', PAUSE_KITCHEN, action);
    expect(findCommandViolations('home', PAUSE_KITCHEN, action)).toEqual([
      expect.stringContaining('sent twice'),
    ]);
  });

  test('reports a command to another server', () => {
    expect(findCommandViolations('cabin', PAUSE_KITCHEN, createAction())).toEqual([
      expect.stringContaining('another server'),
    ]);
  });

  test.each([
    { player_id: 'study' },
    { queue_id: 'study' },
    { source_queue_id: 'kitchen', target_queue_id: 'study' },
    { target_player: 'kitchen', player_ids_to_add: ['kitchen', 'study'] },
  ])('reports another room in %j', (args) => {
    expect(findCommandViolations('home', { ...PAUSE_KITCHEN, args }, createAction())).toEqual([
      expect.stringContaining('another room'),
    ]);
  });

  test('reports an alarm that another action deletes', () => {
    const request = { command: 'DELETE /api/config/automation/config/alarm' };
    expect(findCommandViolations('home', request, createAction())).toEqual([
      expect.stringContaining('deleted an alarm'),
    ]);
  });
});

test.each([
  ['player_queues/play_media', true],
  ['call_service', true],
  ['POST /api/config/automation/config/alarm', true],
  ['player_queues/items', false],
  ['POST /auth/token', false],
])('isUserCommand of %s is %s', (command, expected) => {
  expect(isUserCommand({ command })).toBe(expected);
});

describe('findLostRecords', () => {
  const records = ['account 1', 'scene 1', 'scene 2'];

  test('accepts the deletion of one scene by its action', () => {
    expect(findLostRecords(records, records.slice(0, 2), 'sceneEditor: Delete scene')).toEqual([]);
  });

  test('reports a scene that another action removes', () => {
    expect(findLostRecords(records, records.slice(0, 2), 'scenes: Play')).toEqual(['Lost scene 2']);
  });

  test('reports an account that the deletion of a scene removes', () => {
    expect(findLostRecords(records, records.slice(1), 'sceneEditor: Delete scene')).toEqual([
      'Lost account 1',
    ]);
  });

  test('reports a deletion that removes two scenes', () => {
    expect(findLostRecords(records, ['account 1'], 'sceneEditor: Delete scene')).toHaveLength(2);
  });
});

describe('findDifference', () => {
  test('names the path and both values', () => {
    expect(findDifference({ study: { volume: 5 } }, { study: { volume: 6 } }, 'players')).toEqual([
      'players.study.volume is 5 in the app and 6 on the server',
    ]);
  });

  test('reports an element that only the server has', () => {
    expect(findDifference([1], [1, 2], 'items')).toEqual([
      'items.1 is null in the app and 2 on the server',
    ]);
  });
});
