import { actionContext } from './action-context';
import type { Request } from './unreliable-host';

/** The commands that change a server. Scene synchronization, which needs no user action, is not one. */
const USER_COMMAND_PATTERNS = [
  /^players\/(cmd|sleep_timer)\//,
  /^player_queues\/(?!all$|get|items$)/,
  /^music\/playlists\/(create|add|remove|move|update)/,
  /^music\/(favorites|library)\//,
];

const ROOM_ARGUMENT_NAMES = [
  'player_id',
  'queue_id',
  'source_queue_id',
  'target_queue_id',
  'target_player',
  'player_ids_to_add',
  'player_ids_to_remove',
];

/** Checks a request as the app sends it. Returns null for a request that only reads. */
export function findCommandViolations(serverId: string, { command, args = {} }: Request) {
  if (!USER_COMMAND_PATTERNS.some((pattern) => pattern.test(command))) return null;
  const text = `${command} ${JSON.stringify(args)}`;
  const action = actionContext.getStore();
  if (!action) return [`No user action caused ${text}`];

  const violations: string[] = [];
  const cause = `Action ${action.index} (${action.name})`;
  if (action.sentCommands.has(text)) violations.push(`${cause} sent twice: ${text}`);
  action.sentCommands.add(text);
  if (action.serverId !== serverId) violations.push(`${cause} sent to another server: ${text}`);

  const roomIds = ROOM_ARGUMENT_NAMES.flatMap((name) => args[name] ?? []) as string[];
  if (!roomIds.every(action.isIntendedRoom)) {
    violations.push(`${cause} sent to another room: ${text}`);
  }
  return violations;
}
