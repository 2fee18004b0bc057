export const surfaces = {
  section: 'Lock and home screen',
  liveActivity: {
    label: 'Live activity',
    description: 'Shows what’s playing. It can fall behind while the app is closed.',
  },
  mediaNotification: {
    label: 'Playback notification',
    description: 'Shows what’s playing, with controls.',
  },
  volumeKeys: {
    label: 'Volume buttons',
    description: 'Your phone’s buttons change the volume of the room in the notification.',
  },
  widget: {
    room: 'Widget room',
    sheetHint: 'A tap on the widget opens it.',
    followApp: 'Same as the app',
    followAppDetail: 'The room you last selected',
  },
  notices: {
    connecting: 'Connecting…',
    otherVersion: 'Update the app on your phone and your watch',
    noAccount: 'Open the app on your phone to add a server',
    needsSignIn: 'Open the app on your phone to sign in',
    noRooms: 'No players found',
  },
  commandErrors: {
    late: 'That took too long. Try again.',
    otherAccount: 'Your phone switched to another server.',
    roomUnavailable: 'That room isn’t available.',
    failed: 'That didn’t work. Try again.',
  },
  unknownRoom: {
    title: 'That room wasn’t found',
    detail: 'It may have been removed from your server. Choose another one.',
  },
} as const;
