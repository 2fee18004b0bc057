export const library = {
  albumCount_one: '{{count, number}} album',
  albumCount_other: '{{count, number}} albums',
  trackCount_one: '{{count, number}} track',
  trackCount_other: '{{count, number}} tracks',
  albumsFailed: 'Couldn’t load your albums',
  tracksFailed: 'Couldn’t load the tracks',
  noAlbums: {
    title: 'No albums yet',
    message: 'Add a music service or a folder in Music Assistant, and its albums appear here.',
  },
  noTracks: { title: 'No tracks', message: 'The music service lists nothing for this album.' },
  refresh: 'Refresh',
  playInRoom: 'Play in {{room}}',
  chooseRoom: 'Choose a room',
  shuffle: 'Shuffle',
} as const;
