import plist from '@expo/plist';
import { existsSync } from 'node:fs';
import { join } from 'node:path';
import { readSourceFile } from './source-files';
import { findXmlSyntaxProblems } from './xml';

const ANY_VALUE = Symbol('any value');
const APP_GROUP = 'group.$(APP_BUNDLE_IDENTIFIER)';

/** By key path, with `/` between keys. An array must contain the expected value. */
type Requirements = Record<string, string | boolean | typeof ANY_VALUE>;

const BUNDLE_KEYS: Requirements = {
  CFBundleExecutable: '$(EXECUTABLE_NAME)',
  CFBundleIdentifier: '$(PRODUCT_BUNDLE_IDENTIFIER)',
  CFBundleShortVersionString: '$(MARKETING_VERSION)',
  CFBundleVersion: '$(CURRENT_PROJECT_VERSION)',
};
const APP_GROUP_ENTITLEMENT: Requirements = { 'com.apple.security.application-groups': APP_GROUP };
const PRIVACY_KEYS: Requirements = {
  NSPrivacyAccessedAPITypes: ANY_VALUE,
  NSPrivacyCollectedDataTypes: ANY_VALUE,
  NSPrivacyTracking: false,
};

const REQUIREMENTS_BY_PATH: Record<string, Requirements> = {
  'ios/MusicServerRemote/Info.plist': {
    ...BUNDLE_KEYS,
    AppGroupIdentifier: APP_GROUP,
    'CFBundleURLTypes/CFBundleURLSchemes': 'musicremote',
    'NSAppTransportSecurity/NSAllowsArbitraryLoads': true,
    NSBonjourServices: '_mass._tcp',
    NSLocalNetworkUsageDescription: ANY_VALUE,
    NSMicrophoneUsageDescription: ANY_VALUE,
    NSSupportsLiveActivities: true,
    UIApplicationSceneManifest: ANY_VALUE,
    UIBackgroundModes: 'audio',
    UILaunchScreen: ANY_VALUE,
  },
  'ios/MusicServerRemote/MusicServerRemote.entitlements': {
    ...APP_GROUP_ENTITLEMENT,
    'com.apple.developer.ubiquity-kvstore-identifier': ANY_VALUE,
  },
  'ios/MusicServerRemote/PrivacyInfo.xcprivacy': PRIVACY_KEYS,
  'ios/Widgets/Info.plist': {
    ...BUNDLE_KEYS,
    AppGroupIdentifier: APP_GROUP,
    'NSExtension/NSExtensionPointIdentifier': 'com.apple.widgetkit-extension',
  },
  'ios/Widgets/Widgets.entitlements': APP_GROUP_ENTITLEMENT,
  'ios/Widgets/PrivacyInfo.xcprivacy': PRIVACY_KEYS,
  'ios/Watch/Info.plist': {
    ...BUNDLE_KEYS,
    WKApplication: true,
    WKCompanionAppBundleIdentifier: '$(APP_BUNDLE_IDENTIFIER)',
  },
  'ios/Watch/PrivacyInfo.xcprivacy': PRIVACY_KEYS,
};

/** Follows `keys` into `value`, and into every element of an array on the way. */
function findValues(value: unknown, keys: string[]): unknown[] {
  const [key, ...remainingKeys] = keys;
  if (key === undefined) return value === undefined ? [] : [value];
  if (Array.isArray(value)) return value.flatMap((element) => findValues(element, keys));
  if (typeof value !== 'object' || value === null) return [];
  return findValues((value as Record<string, unknown>)[key], remainingKeys);
}

function findProblemsOfFile(rootDirectory: string, path: string, requirements: Requirements) {
  if (!existsSync(join(rootDirectory, path))) return [`${path}: the file does not exist`];
  const file = readSourceFile(rootDirectory, path);
  const syntaxProblems = findXmlSyntaxProblems(file);
  if (syntaxProblems.length > 0) return syntaxProblems;

  const root: unknown = plist.parse(file.text);
  return Object.entries(requirements).flatMap(([keyPath, expectedValue]) => {
    const values = findValues(root, keyPath.split('/'));
    if (values.length === 0) return [`${path}: missing ${keyPath}`];
    if (expectedValue === ANY_VALUE || values.flat().includes(expectedValue)) return [];
    return [`${path}: ${keyPath} must have the value ${String(expectedValue)}`];
  });
}

/** Checks the Info.plist, the entitlements and the privacy manifest of each target. */
export function findPropertyListProblems(rootDirectory: string): string[] {
  return Object.entries(REQUIREMENTS_BY_PATH).flatMap(([path, requirements]) =>
    findProblemsOfFile(rootDirectory, path, requirements),
  );
}
