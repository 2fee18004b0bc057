export const common = {
  back: 'Back',
  cancel: 'Cancel',
  close: 'Close',
  retry: 'Retry',
  loading: 'Loading',
  moreOptions: 'More options',
  minutes: '{{minutes}} min',
  hoursAndMinutes: '{{hours}} h {{minutes}} min',
  roomWithOthers: '{{name}} + {{otherCount}}',
  tabs: {
    library: 'Library',
    search: 'Search',
    rooms: 'Rooms',
    scenes: 'Scenes',
    settings: 'Settings',
  },
  discard: {
    title: 'Discard your changes?',
    message: 'What you entered hasn’t been saved.',
    action: 'Discard',
    cancel: 'Keep editing',
  },
  notSaved: {
    title: 'Not available offline',
    message: 'This will load as soon as your server is back.',
  },
  errors: {
    timeout: 'The server took too long to answer.',
    unreachable: 'Server unreachable',
    tooLarge: 'The server’s answer is too large to open on this phone.',
    unexpected: 'Something went wrong. Try again.',
  },
} as const;
