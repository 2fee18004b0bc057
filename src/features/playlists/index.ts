export { AddToPlaylistScreen } from './AddToPlaylistScreen';
export { CreatePlaylistScreen } from './CreatePlaylistScreen';
export { NewPlaylistRow } from './NewPlaylistRow';
export { invalidatePlaylistLists } from './playlist-queries';
export { PlaylistNameForm } from './PlaylistNameForm';
export { PlaylistScreen } from './PlaylistScreen';
export { RenamePlaylistScreen } from './RenamePlaylistScreen';
