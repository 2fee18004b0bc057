const shared = {
  transform: {
    '^.+\\.(js|mjs|ts|tsx)$': 'babel-jest',
  },
  transformIgnorePatterns: [
    'node_modules/(?!(react-native|@react-native|@gorhom|lucide-react-native|@noble|@scure|fast-check|pure-rand))',
  ],
  roots: ['<rootDir>/src', '<rootDir>/tests', '<rootDir>/dev', '<rootDir>/scripts'],
};

module.exports = {
  // The first test of a file also pays for Babel when the transform cache is empty.
  testTimeout: 120_000,
  projects: [
    {
      ...shared,
      displayName: 'node',
      testMatch: ['**/*.test.ts'],
      setupFilesAfterEnv: ['<rootDir>/tests/setup/node.js'],
    },
    {
      ...shared,
      displayName: 'react-native',
      testMatch: ['**/*.test.tsx'],
      preset: '@react-native/jest-preset',
      resolver: 'react-native-reanimated/jest/resolver',
      // The sheet's CommonJS build loads React Native's development menu; its source does not.
      moduleNameMapper: { '^@gorhom/bottom-sheet$': '@gorhom/bottom-sheet/src' },
      setupFiles: ['react-native-gesture-handler/jestSetup'],
      setupFilesAfterEnv: [
        '<rootDir>/tests/setup/node.js',
        '<rootDir>/tests/setup/react-native.js',
      ],
    },
  ],
};
