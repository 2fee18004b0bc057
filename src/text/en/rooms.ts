export const rooms = {
  chooseRoom: 'Choose a room',
  ready: 'Ready',
  unavailable: 'Unavailable',
  playing: 'Playing {{title}}',
  paused: 'Paused · {{title}}',
  noPlayers: {
    title: 'No players found',
    message: 'Turn on a speaker, or add a player provider in Music Assistant’s settings.',
  },
} as const;
