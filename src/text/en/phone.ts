export const phone = {
  thisPhone: 'This phone',
  isEnabled: 'Use as a player',
  unavailable: 'Not available',
  availability: {
    off: 'Turn on to listen here, at home or away.',
    connecting: 'Connecting…',
    offline: 'Available when the server is back.',
    ready: 'Lossless on Wi-Fi, compact on mobile data.',
    failed: 'Couldn’t connect to the server’s player service. Still trying.',
    unsupported: 'This server can’t play on phones. It needs version 2.8 or newer, with Sendspin.',
    incompatible: 'This server is newer than the app. Update the app to play here.',
  },
  name: {
    label: 'Name',
    title: 'Phone name',
    help: 'Other people and devices see this name when the phone plays.',
    required: 'Enter a name.',
    tooLong: 'This name is too long. Use up to 64 letters, or fewer with accents and emoji.',
    save: 'Save',
  },
  syncDelay: {
    label: 'Sync delay',
    value: '{{delayMs}} ms',
    help: 'Raise it if the phone lags behind the speakers in its group.',
    decrease: 'Decrease sync delay',
    increase: 'Increase sync delay',
  },
  output: {
    label: 'Output',
    moveTitle: 'Listen on this phone?',
    moveMessage:
      'The music is in {{room}}. Move it to this phone to use earbuds or a wireless speaker.',
    moveAction: 'Move to this phone',
  },
  outputRefused: 'Couldn’t play on this phone',
  outputRefusedDetail: 'A call or another app is using the audio. Try again when it’s done.',
} as const;
