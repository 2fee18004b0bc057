import * as v from 'valibot';
import { getNowPlaying } from '../../connection/now-playing';
import { resolvePlayerId } from '../../connection/rooms';
import { getRoomSelection } from '../../connection/selected-room';
import type { Session } from '../../connection/session';
import { setPlaying, skipToNext, skipToPrevious } from '../../connection/transport';
import { getGroupVolume, setGroupVolume } from '../../connection/volume';
import { waitUntil } from '../../connection/wait-until';
import {
  COMMAND_SOURCES,
  REMOTE_ACTIONS,
  SURFACE_MESSAGE_VERSION,
  type RemoteCommand,
} from '../../platform/surface-messages';
import { t } from '../../text/translate';
import { ensureConnection } from './ensure-connection';

/** Shorter than the native reply timeout of 8 s, so no command runs after that timeout. */
const COMMAND_TIMEOUT_MS = 7000;
/** The server announces the new track after its reply to a skip. */
const TRACK_CHANGE_TIMEOUT_MS = 1500;
const REMOTE_VOLUME_STEP = 2;

const commandSchema = v.pipe(
  v.string(),
  v.parseJson(),
  v.object({
    version: v.literal(SURFACE_MESSAGE_VERSION),
    source: v.picklist(COMMAND_SOURCES),
    action: v.picklist(REMOTE_ACTIONS),
    sentAt: v.number(),
    accountId: v.optional(v.string()),
    roomId: v.optional(v.string()),
    volume: v.optional(v.number()),
  }),
);

/** Returns null when `commandJson` is malformed or has another version. */
export function parseRemoteCommand(commandJson: string): RemoteCommand | null {
  const result = v.safeParse(commandSchema, commandJson);
  return result.success ? result.output : null;
}

async function skipTrack(session: Session, roomId: string, skip: typeof skipToNext) {
  const getTitle = () => getNowPlaying(session.playback.getState(), roomId)?.title;
  const previousTitle = getTitle();
  if (!(await skip(session, roomId))) return false;
  const hasChanged = () => getTitle() !== previousTitle;
  await waitUntil(session.playback.subscribe, hasChanged, TRACK_CHANGE_TIMEOUT_MS);
  return true;
}

async function performAction(session: Session, roomId: string, command: RemoteCommand) {
  const volume = getGroupVolume(session.playback.getState(), roomId);
  switch (command.action) {
    case 'refresh':
      return true;
    case 'selectRoom':
      getRoomSelection(session).selectRoom(roomId);
      return true;
    case 'play':
    case 'pause':
      return setPlaying(session, roomId, command.action === 'play');
    case 'next':
      return skipTrack(session, roomId, skipToNext);
    case 'previous':
      return skipTrack(session, roomId, skipToPrevious);
    case 'setVolume':
      return command.volume !== undefined && setGroupVolume(session, roomId, command.volume);
    case 'increaseVolume':
      return volume !== null && setGroupVolume(session, roomId, volume + REMOTE_VOLUME_STEP);
    case 'decreaseVolume':
      return volume !== null && setGroupVolume(session, roomId, volume - REMOTE_VOLUME_STEP);
  }
}

/** Resolves to null when `deadline` passes before `promise` settles. */
function applyDeadline<Value>(promise: Promise<Value>, deadline: number): Promise<Value | null> {
  return new Promise((resolve, reject) => {
    const timer = setTimeout(() => resolve(null), deadline - Date.now());
    promise.then(resolve, reject).finally(() => clearTimeout(timer));
  });
}

/** Runs `command` at most once. Resolves to the message for the user when it did not succeed. */
export async function runRemoteCommand(
  session: Session,
  command: RemoteCommand,
  isAppActive: boolean,
): Promise<string | null> {
  const deadline = Math.min(command.sentAt, Date.now()) + COMMAND_TIMEOUT_MS;
  const isReachable = await ensureConnection(session, { deadline, isAppActive });
  if (command.action === 'refresh') return null;
  if (command.accountId !== session.id) return t('surfaces.commandErrors.otherAccount');
  if (!isReachable) return t('common.errors.unreachable');
  if (Date.now() >= deadline) return t('surfaces.commandErrors.late');

  const data = session.playback.getState();
  const room = data.players[resolvePlayerId(data, command.roomId ?? '')];
  if (!room?.isAvailable) return t('surfaces.commandErrors.roomUnavailable');

  const hasSucceeded = await applyDeadline(performAction(session, room.id, command), deadline);
  if (hasSucceeded === null) return t('common.errors.timeout');
  return hasSucceeded ? null : t('surfaces.commandErrors.failed');
}
