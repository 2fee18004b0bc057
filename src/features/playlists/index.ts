export { AddToPlaylistScreen } from './AddToPlaylistScreen';
export { CreatePlaylistScreen } from './CreatePlaylistScreen';
export { usePlaylistServices } from './playlist-permissions';
export { PlaylistScreen } from './PlaylistScreen';
export { RenamePlaylistScreen } from './RenamePlaylistScreen';
