import type { UserAction } from './action-context';

export interface Request {
  command: string;
  args?: Record<string, unknown>;
}

export const HUB_COMMAND_PATTERN = /^(call_service$|(POST|DELETE) \/api\/config\/)/;

/** The commands that change a server or a hub. Scene synchronization needs no user action. */
const USER_COMMAND_PATTERNS = [
  /^players\/(cmd|sleep_timer)\//,
  /^player_queues\/(?!all$|get|items$)/,
  /^music\/playlists\/(create|add|remove|move|update)/,
  /^music\/(favorites|library)\//,
  HUB_COMMAND_PATTERN,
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

export const formatRequest = ({ command, args = {} }: Request) =>
  `${command} ${JSON.stringify(args)}`;

export const isUserCommand = ({ command }: Request) =>
  USER_COMMAND_PATTERNS.some((pattern) => pattern.test(command));

/** Checks a user command as the app sends it to `serverId`, and records it in `action`. */
export function findCommandViolations(
  serverId: string,
  request: Request,
  action: UserAction | undefined,
): string[] {
  const { command, args = {} } = request;
  const text = formatRequest(request);
  if (!action) return [`No user action caused ${text}`];

  const violations: string[] = [];
  const cause = `Action ${action.index} (${action.name})`;
  if (action.sentCommands.has(text)) violations.push(`${cause} sent twice: ${text}`);
  action.sentCommands.add(text);
  if (action.serverId !== serverId) violations.push(`${cause} sent to another server: ${text}`);

  const roomIds = ROOM_ARGUMENT_NAMES.flatMap((name) => args[name] ?? []) as string[];
  if (!roomIds.every((roomId) => action.isIntendedRoom(roomId, command))) {
    violations.push(`${cause} sent to another room: ${text}`);
  }
  if (command.startsWith('DELETE ') && action.name !== 'alarmEditor: Delete alarm') {
    violations.push(`${cause} deleted an alarm: ${text}`);
  }
  return violations;
}
