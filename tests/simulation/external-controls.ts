import { act } from '@testing-library/react-native';
import {
  getVisibleActivity,
  type CommandFields,
  type SurfaceState,
} from '../../dev/stand-ins/memory-surfaces';
import { getPhoneStatusStore } from '../../src/features/phone-playback';
import { createRoomLink } from '../../src/navigation/deep-links';
import type { PlaybackSnapshot } from '../../src/platform/surface-messages';
import { actionContext, type UserAction } from './action-context';
import { createRemoteRoomFilter } from './intended-rooms';
import type { World } from './world';

/** A control outside the app's screens. */
export interface ExternalControl extends Pick<UserAction, 'serverId' | 'isIntendedRoom'> {
  name: string;
  operate: () => Promise<unknown>;
}

const BACKGROUND_PROBABILITY = 0.5;
const LINKED_ROOM_IDS = ['kitchen', 'dining-room', 'study', 'garden', 'tv', 'unknown room'];

const AUDIO_SESSION_EVENTS = [
  { type: 'interruptionBegan' },
  { type: 'interruptionEnded', shouldResume: true },
  { type: 'interruptionEnded', shouldResume: false },
  { type: 'outputDisconnected' },
] as const;

const MEDIA_COMMANDS = [
  { type: 'play' },
  { type: 'pause' },
  { type: 'next' },
  { type: 'previous' },
  { type: 'seek', positionSeconds: 30 },
] as const;

/** A link only navigates. */
function createLinkControl({ platform }: World, name: string, url: string): ExternalControl {
  return {
    name,
    serverId: null,
    isIntendedRoom: () => false,
    operate: () =>
      act(() => {
        platform.appLifecycle.setActive(true);
        platform.deepLinks.openLink(url);
      }),
  };
}

function createCommandControl(world: World, fields: CommandFields): ExternalControl {
  const { platform, random, pendingSurfaceCommands } = world;
  const isReadOnly = ['refresh', 'selectRoom'].includes(fields.action);
  return {
    name: fields.action,
    serverId: isReadOnly ? null : world.serverIdsByAccountId.get(fields.accountId),
    isIntendedRoom: createRemoteRoomFilter(world, fields.roomId),
    operate: () =>
      act(() => {
        if (random.drawBoolean(BACKGROUND_PROBABILITY)) platform.appLifecycle.setActive(false);
        pendingSurfaceCommands.add(fields);
        void platform.surfaces
          .sendCommand(fields)
          .then(() => pendingSurfaceCommands.delete(fields));
      }),
  };
}

function getTransportActions({ track }: PlaybackSnapshot) {
  return [
    track?.canPlayPause && (track.isPlaying ? 'pause' : 'play'),
    track?.canSkipToNext && 'next',
    track?.canSkipToPrevious && 'previous',
  ].filter(Boolean);
}

function findWatchControls(world: World, { watchState }: SurfaceState) {
  const { accountId, snapshot, rooms = [] } = watchState ?? {};
  const commands = [{ action: 'refresh' }];
  if (rooms.length > 0) {
    commands.push({ action: 'selectRoom', accountId, roomId: world.random.drawElement(rooms).id });
  }
  if (snapshot) {
    const target = { accountId, roomId: snapshot.roomId };
    commands.push(...getTransportActions(snapshot).map((action) => ({ action, ...target })));
    commands.push({ action: 'setVolume', volume: world.random.drawInteger(101), ...target });
  }
  return commands.map((fields) => createCommandControl(world, { source: 'watch', ...fields }));
}

function findActivityControls(world: World, surfaces: SurfaceState) {
  const snapshot = getVisibleActivity(surfaces);
  if (!snapshot) return [];
  const { accountId, roomId, volume, link } = snapshot;
  const volumeActions = volume === null ? [] : ['increaseVolume', 'decreaseVolume'];
  const buttons = [...getTransportActions(snapshot), ...volumeActions].map((action) =>
    createCommandControl(world, { source: 'liveActivity', action, accountId, roomId }),
  );
  return [...buttons, createLinkControl(world, 'open', link)];
}

/** The lock screen's controls while the phone plays, and a call or lost earbuds. */
function findAudioControls(world: World): ExternalControl[] {
  const { audio } = world.platform;
  const session = world.getSession();
  const { playerId } = getPhoneStatusStore(session).getState();
  if (!audio.state.controls || playerId === null) return [];

  const createControl = (name: string, emit: () => void) => ({
    name,
    serverId: session.serverId,
    isIntendedRoom: createRemoteRoomFilter(world, playerId),
    operate() {
      world.monitor.addDeferral('phoneAudio', actionContext.getStore());
      return act(emit);
    },
  });
  return [
    ...MEDIA_COMMANDS.map((command) =>
      createControl(command.type, () => audio.emitCommand(command)),
    ),
    ...AUDIO_SESSION_EVENTS.map((event) =>
      createControl(event.type, () => audio.emitSessionEvent(event)),
    ),
  ];
}

/** The controls of each source, for a user who sees `surfaces`. A widget has no buttons. */
export function findExternalControls(world: World, surfaces: SurfaceState) {
  const { widgetSnapshot } = surfaces;
  const url = `${createRoomLink(world.random.drawElement(LINKED_ROOM_IDS))}?action=play`;
  return {
    watch: findWatchControls(world, surfaces),
    liveActivity: findActivityControls(world, surfaces),
    widget: widgetSnapshot ? [createLinkControl(world, 'open', widgetSnapshot.link)] : [],
    deepLink: [createLinkControl(world, url, url)],
    phoneAudio: findAudioControls(world),
  };
}
