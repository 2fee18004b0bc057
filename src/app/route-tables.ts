import type { ComponentType } from 'react';
import {
  AccountsScreen,
  AddAccountScreen,
  EditAccountScreen,
  LinkHubScreen,
} from '../features/accounts';
import { AlarmEditorScreen } from '../features/alarms';
import { AuthorizationScreen } from '../features/hub';
import {
  AlbumScreen,
  ArtistScreen,
  ArtistTracksScreen,
  AudiobookScreen,
  BrowseScreen,
  FolderScreen,
  LibraryFilterSheet,
  LibraryScreen,
  LibrarySortSheet,
  PodcastScreen,
} from '../features/library';
import { ItemMenuSheet } from '../features/media-items';
import { PhoneNameScreen } from '../features/phone-playback';
import {
  AddToPlaylistScreen,
  CreatePlaylistScreen,
  PlaylistScreen,
  RenamePlaylistScreen,
} from '../features/playlists';
import { LyricsPanel, PlayerMenuSheet, PlayerSheet, SleepTimerSheet } from '../features/player';
import { QueuePanel, SaveQueueScreen, TransferSheet } from '../features/queue';
import { RoomPickerSheet, RoomsScreen, SpeakerPickerSheet } from '../features/rooms';
import { SceneEditorScreen } from '../features/scenes';
import { MediaPickerScreen, SearchResultsScreen, SearchScreen } from '../features/search';
import { WidgetRoomSheet } from '../features/widget';
import { AboutScreen, DiagnosticsScreen, LicensesScreen } from '../features/settings';
import { ConfirmSheet } from '../navigation/ConfirmSheet';
import type { ModalParams, ScreenParams, SheetParams, Tab } from '../navigation/routes';
import type { RouteTable } from '../navigation/RouteView';
import { ScenesTab } from './ScenesTab';
import { SettingsTab } from './SettingsTab';

export const ROOT_SCREENS: Record<Tab, () => ComponentType> = {
  library: () => LibraryScreen,
  search: () => SearchScreen,
  rooms: () => RoomsScreen,
  scenes: () => ScenesTab,
  settings: () => SettingsTab,
};

export const SCREENS: RouteTable<ScreenParams> = {
  about: () => AboutScreen,
  accounts: () => AccountsScreen,
  diagnostics: () => DiagnosticsScreen,
  licenses: () => LicensesScreen,
  album: () => AlbumScreen,
  artist: () => ArtistScreen,
  artistTracks: () => ArtistTracksScreen,
  audiobook: () => AudiobookScreen,
  browse: () => BrowseScreen,
  folder: () => FolderScreen,
  playlist: () => PlaylistScreen,
  podcast: () => PodcastScreen,
  searchResults: () => SearchResultsScreen,
};

export const MODALS: RouteTable<ModalParams> = {
  sceneEditor: () => SceneEditorScreen,
  saveQueue: () => SaveQueueScreen,
  addAccount: () => AddAccountScreen,
  alarmEditor: () => AlarmEditorScreen,
  authorization: () => AuthorizationScreen,
  linkHub: () => LinkHubScreen,
  phoneName: () => PhoneNameScreen,
  addToPlaylist: () => AddToPlaylistScreen,
  createPlaylist: () => CreatePlaylistScreen,
  mediaPicker: () => MediaPickerScreen,
  renamePlaylist: () => RenamePlaylistScreen,
  editAccount: () => EditAccountScreen,
};

export const SHEETS: RouteTable<SheetParams> = {
  player: () => PlayerSheet,
  playerMenu: () => PlayerMenuSheet,
  lyrics: () => LyricsPanel,
  queue: () => QueuePanel,
  sleepTimer: () => SleepTimerSheet,
  transfer: () => TransferSheet,
  confirm: () => ConfirmSheet,
  itemMenu: () => ItemMenuSheet,
  libraryFilter: () => LibraryFilterSheet,
  librarySort: () => LibrarySortSheet,
  roomPicker: () => RoomPickerSheet,
  widgetRoom: () => WidgetRoomSheet,
  speakerPicker: () => SpeakerPickerSheet,
};
