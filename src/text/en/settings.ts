export const settings = {
  demo: 'Demo',
  demoDetail: 'Invented music. Nothing is saved.',
  exitDemo: 'Exit demo',
  server: 'Server',
  status: {
    connected: 'Connected',
    connecting: 'Connecting…',
    reconnecting: 'Not connected',
    disconnected: 'Not connected',
    needsSignIn: 'Needs sign-in',
  },
  theme: 'Theme',
  themes: { system: 'System', light: 'Light', dark: 'Dark' },
  support: 'Help and privacy',
  crashReports: 'Send crash reports',
  crashReportsDetail: 'Only where the app failed. No names, titles or addresses.',
  licenses: 'Licenses',
  about: {
    title: 'About',
    appName: 'Music Remote',
    serverName: 'Music Assistant server',
    privacy: 'Privacy',
    legal: 'Open source',
    independence: 'Music Remote is an independent app and isn’t part of Music Assistant.',
  },
  privacy: {
    connections: {
      title: 'No data is collected',
      detail:
        'The app talks to your own server and loads artwork from where your server says. It has no analytics and no ads.',
    },
    secrets: {
      title: 'Your password isn’t stored',
      detail: 'The app keeps only a token, in this phone’s secure storage.',
    },
    crashReports: {
      title: 'Crash reports are up to you',
      detail:
        'They’re off until you turn them on. A report goes to Sentry with the app version, the phone’s model and system, and the place in the code that failed.',
    },
  },
  diagnostics: {
    title: 'Diagnostics',
    message: 'Add this when you report a problem. It has no passwords, addresses or names.',
    share: 'Share report',
    shareFailed: 'Couldn’t share the report',
  },
  recovery: {
    title: 'Something went wrong',
    message:
      'Your accounts and scenes are safe. If trying again doesn’t help, reload your library from the server.',
    retry: 'Try again',
    reload: 'Reload library',
  },
  saveFailed: 'Couldn’t save this setting',
  saveFailedDetail: 'It applies until you close the app. Free some space and try again.',
} as const;
