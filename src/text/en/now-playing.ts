export const nowPlaying = {
  play: 'Play',
  pause: 'Pause',
  next: 'Next',
  nothingPlaying: 'Nothing playing',
  chooseRoom: 'Choose a room',
  playFailed: 'Couldn’t play',
  pauseFailed: 'Couldn’t pause',
  seekFailed: 'Couldn’t jump to that point',
  skipFailed: 'Couldn’t skip',
} as const;
