import type { Alarm } from '../home-assistant/alarm';
import type { LibraryType } from '../music-assistant/library';
import type { SharedValue } from 'react-native-reanimated';
import type { MediaItem, MediaReference } from '../music-assistant/media-item';
import type { SearchableType } from '../music-assistant/search';
import type { IconShape } from '../ui/Icon';

export const TABS = ['library', 'search', 'rooms', 'scenes', 'settings'] as const;

export type Tab = (typeof TABS)[number];

/** Screens pushed on a tab's stack, under the mini player, with their props. */
export interface ScreenParams {
  about: object;
  accounts: object;
  diagnostics: object;
  licenses: object;
  album: { album: MediaItem };
  artist: { artist: MediaItem };
  artistTracks: { artist: MediaItem };
  audiobook: { audiobook: MediaItem };
  browse: object;
  folder: { folder: MediaItem };
  playlist: { playlist: MediaItem };
  podcast: { podcast: MediaItem };
  searchResults: {
    query: string;
    filter: SearchableType | 'all';
    sourceId: string;
    sourceName: string;
  };
}

/** Screens that cover the tabs or Welcome, such as forms. There may be no session. */
export interface ModalParams {
  saveQueue: { queueId: string };
  addAccount: object;
  /** Creates an alarm when `alarm` is absent. */
  alarmEditor: { alarm?: Alarm };
  /** `onClose` follows `onRedirect`, or comes alone when the user leaves the page. */
  authorization: {
    url: string;
    redirectUrl: string;
    onRedirect: (url: string) => void;
    onClose: () => void;
  };
  linkHub: { accountId: string; address: string };
  phoneName: object;
  /** `item` is a track, or an album or playlist whose tracks are added. */
  addToPlaylist: { item: MediaReference };
  /** Opens the new playlist, unless `onCreate` takes it. */
  createPlaylist: { onCreate?: (playlist: MediaItem) => void };
  mediaPicker: { onSelect: (item: MediaItem) => void };
  renamePlaylist: { playlist: MediaItem };
  /** Edits `sceneId`, or creates a scene, from what `playingRoomId` plays when that is given. */
  sceneEditor: { sceneId?: string; playingRoomId?: string };
  editAccount: { accountId: string };
}

/** A command that a screen adds to the item menu. The menu disables it while offline. */
export interface MenuAction {
  label: string;
  icon: IconShape;
  isDestructive?: boolean;
  onPress: () => void;
}

/** Bottom sheets, above every screen. */
export interface SheetParams {
  /** The selected room's player. `dragExpansion`, from 0 to 1, follows the drag that opens it. */
  player: { dragExpansion?: SharedValue<number> };
  playerMenu: object;
  lyrics: object;
  queue: object;
  sleepTimer: { roomId: string };
  transfer: { roomId: string };
  confirm: {
    title: string;
    message: string;
    actionLabel: string;
    cancelLabel?: string;
    isDestructive?: boolean;
    onConfirm: () => void;
  };
  /** Edits the group of `roomId`, or of the selected room. */
  speakerPicker: { roomId?: string };
  itemMenu: {
    item: MediaItem;
    /** The album, artist or podcast on screen, which the menu does not link to. */
    parentUri?: string;
    extraActions?: MenuAction[];
  };
  libraryFilter: object;
  librarySort: { mediaType: LibraryType };
  widgetRoom: object;
  roomPicker: { onSelect?: (roomId: string) => void };
}

export type Route<Params> = {
  [Name in keyof Params]: { name: Name; params: Params[Name] };
}[keyof Params];

export type Entry<Params> = Route<Params> & { key: number };
