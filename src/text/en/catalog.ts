import { accounts } from './accounts';
import { common } from './common';
import { library } from './library';
import { nowPlaying } from './now-playing';
import { reorder } from './reorder';
import { rooms } from './rooms';
import { settings } from './settings';

export const catalog = {
  accounts,
  common,
  library,
  nowPlaying,
  reorder,
  rooms,
  settings,
} as const;
