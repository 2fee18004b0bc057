module.exports = {
  presets: ['module:@react-native/babel-preset'],
  plugins: [
    ['babel-plugin-react-compiler', { sources: (filename) => !filename.includes('node_modules') }],
    // The worklets plugin must be last.
    'react-native-worklets/plugin',
  ],
  // Metro implements `import()` itself. Jest needs it as `require`.
  env: { test: { plugins: ['@babel/plugin-transform-dynamic-import'] } },
};
