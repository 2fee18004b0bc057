import js from '@eslint/js';
import { createTypeScriptImportResolver } from 'eslint-import-resolver-typescript';
import importPlugin from 'eslint-plugin-import-x';
import reactHooks from 'eslint-plugin-react-hooks';
import { defineConfig } from 'eslint/config';
import globals from 'globals';
import { readdirSync } from 'node:fs';
import typescript from 'typescript-eslint';

const TEST_FILES = ['**/*.test.{ts,tsx}', 'tests/**', 'benchmarks/**'];
const PROTOCOL_DIRECTORIES = [
  'music-assistant',
  'home-assistant',
  'remote-access',
  'sendspin',
  'simulated-server',
];

/** Directories of `src`, highest layer first. A directory never imports from a higher layer. */
const LAYERS = [
  ['app'],
  ['features'],
  ['connection', 'navigation'],
  ['ui', 'text', 'storage'],
  PROTOCOL_DIRECTORIES,
  ['platform'],
];

/** Libraries with native services. Only `src/platform/native` imports them. */
const NATIVE_SERVICE_LIBRARIES = [
  '@react-native-community/datetimepicker',
  '@react-native-community/netinfo',
  '@sentry/react-native',
  'react-native-config',
  'react-native-audio-api',
  'react-native-cloud-storage',
  'react-native-get-random-values',
  'react-native-haptic-feedback',
  'react-native-keychain',
  'react-native-mmkv',
  'react-native-quick-crypto',
  'react-native-turbo-image',
  'react-native-zeroconf',
  'react-native-webrtc',
  'react-native-webview',
];

const toSourcePath = (directory) => `./src/${directory}`;
const features = readdirSync('src/features');

const importZones = [
  ...LAYERS.slice(1).map((layer, index) => ({
    target: layer.map(toSourcePath),
    from: LAYERS.slice(0, index + 1)
      .flat()
      .map(toSourcePath),
    message: 'Imports point from higher layers to lower layers.',
  })),
  ...['app', ...features.map((feature) => `features/${feature}`)].map((directory) => ({
    target: toSourcePath(directory),
    from: './src/features',
    except: [
      `./${directory.replace('features/', '')}`,
      ...features.map((name) => `./${name}/index.ts`),
    ],
    message: 'Import a feature through its index.ts.',
  })),
  {
    target: LAYERS.slice(0, -1).flat().map(toSourcePath),
    from: './src/platform/native',
    message: 'Use PlatformServices. Only index.js imports the native adapters.',
  },
  { target: './src', from: ['./dev', './tests', './e2e', './scripts'] },
];

export default defineConfig(
  { ignores: ['android', 'ios', 'build', 'coverage', 'vendor'] },
  js.configs.recommended,
  {
    files: ['**/*.{js,mjs}'],
    languageOptions: { globals: { ...globals.node, ...globals.jest } },
  },
  {
    files: ['**/*.{ts,tsx,mts}'],
    extends: [typescript.configs.strictTypeChecked, reactHooks.configs.flat.recommended],
    languageOptions: { parserOptions: { project: './tsconfig.eslint.json' } },
    rules: {
      eqeqeq: 'error',
      '@typescript-eslint/consistent-type-imports': ['error', { fixStyle: 'inline-type-imports' }],
      '@typescript-eslint/no-confusing-void-expression': ['error', { ignoreArrowShorthand: true }],
      '@typescript-eslint/no-floating-promises': [
        'error',
        { allowForKnownSafeCalls: [{ from: 'package', package: 'node:test', name: 'test' }] },
      ],
      '@typescript-eslint/no-unused-vars': ['error', { ignoreRestSiblings: true }],
      '@typescript-eslint/restrict-template-expressions': ['error', { allowNumber: true }],
    },
  },
  {
    files: ['src/**/*.{ts,tsx}'],
    ignores: TEST_FILES,
    plugins: { import: importPlugin },
    settings: {
      'import-x/extensions': ['.ts', '.tsx'],
      'import-x/resolver-next': [createTypeScriptImportResolver()],
    },
    rules: {
      'no-console': 'error',
      'import/no-cycle': ['error', { ignoreExternal: true }],
      'import/no-restricted-paths': ['error', { zones: importZones }],
    },
  },
  {
    files: ['src/**/*.{ts,tsx}'],
    ignores: [...TEST_FILES, 'src/platform/native/**'],
    rules: { 'no-restricted-imports': ['error', ...NATIVE_SERVICE_LIBRARIES] },
  },
  {
    files: PROTOCOL_DIRECTORIES.map((directory) => `src/${directory}/**`),
    ignores: TEST_FILES,
    rules: {
      'no-restricted-imports': ['error', 'react', 'react-native', ...NATIVE_SERVICE_LIBRARIES],
    },
  },
  {
    // Tests have no type annotations, so their values are often implicitly `any`.
    files: ['**/*.test.{ts,tsx}', '{tests,benchmarks}/**/*.{ts,tsx}'],
    rules: Object.fromEntries(
      [
        'no-unsafe-argument',
        'no-unsafe-assignment',
        'no-unsafe-call',
        'no-unsafe-in',
        'no-unsafe-member-access',
        'no-unsafe-return',
        'no-non-null-assertion',
        'restrict-plus-operands',
        'restrict-template-expressions',
        'unbound-method',
      ].map((rule) => [`@typescript-eslint/${rule}`, 'off']),
    ),
  },
);
