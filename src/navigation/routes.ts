import type { MediaItem } from '../music-assistant/media-item';

export const TABS = ['library', 'search', 'rooms', 'scenes', 'settings'] as const;

export type Tab = (typeof TABS)[number];

/** Screens pushed on a tab's stack, under the mini player, with their props. */
export interface ScreenParams {
  accounts: object;
  album: { album: MediaItem };
}

/** Screens that cover the tabs or Welcome, such as forms. There may be no session. */
export interface ModalParams {
  addAccount: object;
  editAccount: { accountId: string };
}

/** Bottom sheets, above every screen. */
export interface SheetParams {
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
  roomPicker: { onSelect?: (roomId: string) => void };
}

export type Route<Params> = {
  [Name in keyof Params]: { name: Name; params: Params[Name] };
}[keyof Params];

export type Entry<Params> = Route<Params> & { key: number };
