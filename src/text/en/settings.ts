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
  saveFailed: 'Couldn’t save this setting',
  saveFailedDetail: 'It applies until you close the app. Free some space and try again.',
} as const;
