import { accounts } from './accounts';
import { common } from './common';
import { library } from './library';
import { nowPlaying } from './now-playing';
import { rooms } from './rooms';
import { settings } from './settings';

export const catalog = {
  accounts,
  common,
  library,
  nowPlaying,
  rooms,
  settings,
} as const;
