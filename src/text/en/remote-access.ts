export const remoteAccess = {
  remoteId: 'Remote ID',
  route: 'Connected by Remote ID',
  hint: 'Reaches your server without an address, through Music Assistant’s public service. Find it on the server, under Settings › Remote access.',
  fetch: 'Get ID from server',
  oversizedCommand: 'That’s too much to send by Remote ID. Try fewer items at a time.',
  mismatch: {
    title: 'That Remote ID isn’t this server’s',
    detail: 'It won’t connect away from home.',
    fix: 'Fix it',
  },
  errors: {
    wrongLength: 'A Remote ID has {{expectedLength}} letters and digits. This one has {{length}}.',
    malformed: 'That isn’t a Remote ID. Check it for a typo, or paste it.',
    unsupportedMethod: 'A Remote ID needs you to sign in with Account or Token.',
    turnedOff:
      'Remote access is off on this server. Turn it on in Music Assistant, under Settings › Remote access.',
    unknownId: 'No server was found with this Remote ID.',
    serverOffline: 'Your server is offline, or its remote access is off.',
    serviceUnreachable: 'Music Assistant’s remote access service didn’t answer.',
    rateLimited: 'Too many attempts. Wait a few minutes, then try again.',
    networkBlocked: 'This network blocks the connection to your server.',
    certificateMismatch: 'The server’s certificate doesn’t match this Remote ID.',
  },
  hints: {
    unknownId: 'Check the ID, and that the server is running with remote access turned on.',
    serviceUnreachable: 'Check this phone’s internet connection.',
    networkBlocked:
      'Try another Wi-Fi network or mobile data. Home Assistant Cloud can relay the connection.',
    certificateMismatch: 'Something else answered in its place. Your sign-in wasn’t sent.',
  },
} as const;
