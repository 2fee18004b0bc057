import { readSourceFile, removeComments } from './source-files';

const KOTLIN_DIRECTORY = 'android/app/src/main/java/app/musicserverremote';
const MAIN_APPLICATION_PATH = `${KOTLIN_DIRECTORY}/MainApplication.kt`;

/** Each pattern matches the code that installs the redirect policy of one HTTP client. */
const REDIRECT_HOOKS = [
  {
    client: 'fetch on iOS',
    path: 'package.json',
    pattern: /"NonRedirectingRequestHandler":\s*\{[^}]*"RCTURLRequestHandler"/,
  },
  {
    client: 'Nuke',
    path: 'ios/MusicServerRemote/AppDelegate.swift',
    pattern: /ImageLoading\.configureSharedPipeline\(\)/,
  },
  {
    client: 'the image view on iOS',
    path: 'src/platform/native/NativeCachedImage.tsx',
    pattern: /'ios' \? 'urlCache'/,
  },
  {
    client: 'artwork files on iOS',
    path: 'ios/MusicServerRemote/Surfaces/ArtworkStore.swift',
    pattern: /delegate: ImageLoading\.redirectDelegate/,
  },
  {
    client: 'fetch on Android',
    path: MAIN_APPLICATION_PATH,
    pattern: /NetworkingModule\.setCustomClientBuilder.*followRedirects\(false\)/,
  },
  {
    client: 'WebSocket on Android',
    path: MAIN_APPLICATION_PATH,
    pattern: /WebSocketModule\.setCustomClientBuilder.*followRedirects\(false\)/,
  },
  { client: 'Coil', path: MAIN_APPLICATION_PATH, pattern: /ImageFetcherFactory\(this\)/ },
  {
    client: 'artwork files on Android',
    path: `${KOTLIN_DIRECTORY}/surfaces/ArtworkStore.kt`,
    pattern: /imageHttpClient\.newCall/,
  },
];

/** Without its hook, a client still works but forwards credentials to the target of a redirect. */
export function findRedirectHookProblems(rootDirectory: string): string[] {
  return REDIRECT_HOOKS.filter(
    ({ path, pattern }) => !pattern.test(removeComments(readSourceFile(rootDirectory, path).text)),
  ).map(({ client, path }) => `${path}: does not install the redirect policy for ${client}`);
}
