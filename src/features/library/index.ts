export { AlbumScreen } from './AlbumScreen';
export { LibraryScreen } from './LibraryScreen';
