export { MINI_PLAYER_HEIGHT, MiniPlayer } from './MiniPlayer';
export { usePlayMedia } from './use-play-media';
