export { AlbumScreen } from './AlbumScreen';
export { ArtistScreen } from './ArtistScreen';
export { ArtistTracksScreen } from './ArtistTracksScreen';
export { AudiobookScreen } from './AudiobookScreen';
export { BrowseScreen } from './BrowseScreen';
export { FolderScreen } from './FolderScreen';
export { LibraryFilterSheet, LibrarySortSheet } from './LibraryOptionSheets';
export { LibraryScreen } from './LibraryScreen';
export { PodcastScreen } from './PodcastScreen';
