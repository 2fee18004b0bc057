import { readFileSync } from 'node:fs';
import { join } from 'node:path';

/** Text that each configuration file must contain. */
const REQUIRED_ENTRIES: Record<string, string[]> = {
  'ios/MusicServerRemote/Info.plist': [
    '<key>NSAllowsArbitraryLoads</key>',
    '<key>NSLocalNetworkUsageDescription</key>',
    '<key>UIApplicationSceneManifest</key>',
    '<key>UILaunchScreen</key>',
  ],
  'android/app/src/main/AndroidManifest.xml': [
    'android.permission.INTERNET',
    'android:allowBackup="false"',
    'android:networkSecurityConfig',
  ],
};

export function findConfigurationProblems(rootDirectory: string): string[] {
  return Object.entries(REQUIRED_ENTRIES).flatMap(([path, entries]) => {
    const text = readFileSync(join(rootDirectory, path), 'utf8');
    return entries
      .filter((entry) => !text.includes(entry))
      .map((entry) => `${path}: missing ${entry}`);
  });
}
