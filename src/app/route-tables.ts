import type { ComponentType } from 'react';
import { AccountsScreen, AddAccountScreen, EditAccountScreen } from '../features/accounts';
import { AlbumScreen, LibraryScreen } from '../features/library';
import { RoomPickerSheet, RoomsScreen, SpeakerPickerSheet } from '../features/rooms';
import { ScenesScreen } from '../features/scenes';
import { SearchScreen } from '../features/search';
import { ConfirmSheet } from '../navigation/ConfirmSheet';
import type { ModalParams, ScreenParams, SheetParams, Tab } from '../navigation/routes';
import type { RouteTable } from '../navigation/RouteView';
import { SettingsTab } from './SettingsTab';

export const ROOT_SCREENS: Record<Tab, ComponentType> = {
  library: LibraryScreen,
  search: SearchScreen,
  rooms: RoomsScreen,
  scenes: ScenesScreen,
  settings: SettingsTab,
};

export const SCREENS: RouteTable<ScreenParams> = {
  accounts: AccountsScreen,
  album: AlbumScreen,
};

export const MODALS: RouteTable<ModalParams> = {
  addAccount: AddAccountScreen,
  editAccount: EditAccountScreen,
};

export const SHEETS: RouteTable<SheetParams> = {
  confirm: ConfirmSheet,
  roomPicker: RoomPickerSheet,
  speakerPicker: SpeakerPickerSheet,
};
