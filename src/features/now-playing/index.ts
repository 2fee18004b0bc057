export { MiniPlayer } from './MiniPlayer';
export { OFFLINE_NOTICE_HEIGHT, OfflineNotice } from './OfflineNotice';
export { PlayerPanel } from './PlayerPanel';
export { PlayerSurface } from './PlayerSurface';
export { PlayPauseButton } from './PlayPauseButton';
export {
  MINI_PLAYER_HEIGHT,
  PLAYER_TIMING,
  useDockHeight,
  useExpansionDistance,
} from './use-expand-gesture';
export { useNowPlaying } from './use-now-playing';
export { usePlayMedia } from './use-play-media';
export { useProgress } from './use-progress';
export { useQueueSettings, type SettingControl } from './use-queue-settings';
