export const settings = {
  demo: 'Demo',
  demoDetail: 'Invented music. Nothing is saved.',
  exitDemo: 'Exit demo',
  server: 'Server',
} as const;
