export const volume = {
  volume: 'Volume',
  volumeOf: '{{name}} volume',
  mute: 'Mute',
  unmute: 'Unmute',
  muteSpeaker: 'Mute {{name}}',
  unmuteSpeaker: 'Unmute {{name}}',
  changeFailed: 'Couldn’t change the volume',
  muteFailed: 'Couldn’t mute',
  unmuteFailed: 'Couldn’t unmute',
} as const;
