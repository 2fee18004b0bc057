import { accounts } from './accounts';
import { alarms } from './alarms';
import { common } from './common';
import { hub } from './hub';
import { library } from './library';
import { mediaItems } from './media-items';
import { nowPlaying } from './now-playing';
import { phone } from './phone';
import { playlists } from './playlists';
import { player } from './player';
import { queue } from './queue';
import { remoteAccess } from './remote-access';
import { reorder } from './reorder';
import { rooms } from './rooms';
import { scenes } from './scenes';
import { search } from './search';
import { settings } from './settings';
import { surfaces } from './surfaces';
import { volume } from './volume';

export const catalog = {
  accounts,
  alarms,
  common,
  hub,
  library,
  mediaItems,
  nowPlaying,
  playlists,
  phone,
  player,
  queue,
  remoteAccess,
  reorder,
  rooms,
  scenes,
  search,
  settings,
  surfaces,
  volume,
} as const;
