import { spawnSync } from 'node:child_process';
import * as fs from 'node:fs';
import { tmpdir } from 'node:os';
import { join, resolve } from 'node:path';
import { findAutolinkingProblems } from './autolinking';
import { findCodegenProblems, runCodegen } from './codegen';
import { findManifestProblems } from './manifest';
import { findMessageKeyProblems } from './message-keys';
import { findModuleProblems } from './modules';
import { findPropertyListProblems } from './property-lists';
import { findRedirectHookProblems } from './redirect-hooks';
import { findResourceProblems } from './resources';
import { findSyntaxProblems } from './syntax';
import { findTargetProblems } from './targets';

const COPIED_PATHS = ['ios', 'android', 'src/platform'];
const KOTLIN_DIRECTORY = 'android/app/src/main/java/app/musicserverremote';
const KOTLIN_MESSAGES = `${KOTLIN_DIRECTORY}/surfaces/SurfaceMessages.kt`;
const KOTLIN_MODULE = `${KOTLIN_DIRECTORY}/surfaces/SurfacesModule.kt`;
const SWIFT_MESSAGES = 'ios/Shared/SurfaceMessages.swift';
const IOS_MODULE = 'ios/MusicServerRemote/Surfaces/SurfacesModule.mm';
const INFO_PLIST = 'ios/MusicServerRemote/Info.plist';
const MANIFEST = 'android/app/src/main/AndroidManifest.xml';
const XCODE_PROJECT = 'ios/MusicServerRemote.xcodeproj/project.pbxproj';

let root: string;

/** Each test changes its own copy, which has one native library so that codegen is quick. */
beforeEach(() => {
  root = fs.realpathSync(fs.mkdtempSync(join(tmpdir(), 'native-checks-')));
  for (const path of COPIED_PATHS) {
    fs.cpSync(path, join(root, path), {
      recursive: true,
      filter: (source) => !/\/(Pods|build|\.gradle|\.cxx)$/.test(source),
    });
  }
  const { name, codegenConfig } = JSON.parse(fs.readFileSync('package.json', 'utf8'));
  const dependencies = { 'react-native': '*', 'react-native-keychain': '*' };
  writeFile('package.json', JSON.stringify({ name, dependencies, codegenConfig }));
  fs.symlinkSync(resolve('node_modules'), join(root, 'node_modules'));
});

afterEach(() => fs.rmSync(root, { recursive: true }));

function writeFile(path: string, text: string) {
  fs.writeFileSync(join(root, path), text);
}

function editFile(path: string, search: string | RegExp, replacement: string) {
  const text = fs.readFileSync(join(root, path), 'utf8');
  expect(text).toMatch(search);
  writeFile(path, text.replace(search, replacement));
}

test('the command prints a problem and exits with status 1', () => {
  writeFile('ios/Watch/Extra.swift', 'struct Extra {}');
  const result = spawnSync('node_modules/.bin/tsx', ['scripts/check-native.ts', root], {
    encoding: 'utf8',
  });
  expect(result).toMatchObject({
    status: 1,
    stdout: 'ios/Watch/Extra.swift: not in any Xcode target\n',
  });
});

describe('syntax', () => {
  test.each([
    ['a missing brace in Swift', 'ios/Watch/WatchApp.swift', /\}\n$/, ''],
    ['an invalid token in Swift', SWIFT_MESSAGES, 'let title: String', 'let title String ='],
    ['a missing brace in Kotlin', KOTLIN_MODULE, /\}\n$/, ''],
    ['a missing parenthesis in Kotlin', KOTLIN_MESSAGES, '("title")', '("title"'],
  ])('%s fails', (_title, path, search, replacement) => {
    editFile(path, search, replacement);
    expect(findSyntaxProblems(root)[0]).toMatch(new RegExp(`^${path}:\\d+: syntax error$`));
  });
});

describe('target membership', () => {
  test('a file with the name of a member in another directory fails', () => {
    writeFile('ios/Widgets/RootView.swift', 'struct RootView {}');
    expect(findTargetProblems(root)).toEqual([
      'ios/Widgets/RootView.swift: not in any Xcode target',
    ]);
  });

  test('a member that does not exist fails', () => {
    fs.rmSync(join(root, 'ios/Watch/RootView.swift'));
    expect(findTargetProblems(root)).toEqual([
      'ios/Watch/RootView.swift: in an Xcode target, but the file does not exist',
    ]);
  });

  test('a watch app that is not embedded fails', () => {
    editFile(XCODE_PROJECT, /^.*Watch\.app in Embed Watch Content \*\/,$/m, '');
    expect(findTargetProblems(root)).toEqual([
      `${XCODE_PROJECT}: the app does not embed the target Watch`,
    ]);
  });

  test('a Kotlin file outside the source directory fails', () => {
    writeFile('android/app/Extra.kt', 'class Extra');
    expect(findTargetProblems(root)).toEqual([
      expect.stringContaining('android/app/Extra.kt: not in the Gradle source directory'),
    ]);
  });
});

describe('spec methods', () => {
  const outputDirectory = fs.mkdtempSync(join(tmpdir(), 'native-checks-codegen-'));

  beforeEach(() => {
    if (fs.readdirSync(outputDirectory).length === 0) runCodegen(root, outputDirectory);
  });

  afterAll(() => fs.rmSync(outputDirectory, { recursive: true }));

  test.each([
    ['a missing iOS method', IOS_MODULE, '(void)clearArtwork', '(void)clear', 'clearArtwork'],
    ['a wrong iOS label', IOS_MODULE, ' stateJson:(', ' state:(', 'replyToCommand:stateJson:'],
    ['a missing Kotlin method', KOTLIN_MODULE, 'fun clearArtwork', 'fun clear', 'clearArtwork/0'],
    ['a missing Kotlin parameter', KOTLIN_MODULE, 'dismissAt: Double', '', 'endLiveActivity/1'],
    ['a method in a comment', KOTLIN_MODULE, /^(?=.*fun clearArtwork)/m, '//', 'clearArtwork/0'],
  ])('%s fails', (_title, path, search, replacement, method) => {
    editFile(path, search, replacement);
    expect(findModuleProblems(root, outputDirectory)).toEqual([
      `${path}: lacks the spec method ${method}`,
    ]);
  });

  test('an iOS module without a provider fails', () => {
    editFile('package.json', '"SurfacesModule"', '"OtherModule"');
    expect(findModuleProblems(root, outputDirectory)).toEqual([
      expect.stringContaining('modulesProvider names no existing class for Surfaces'),
    ]);
  });

  test('an Android module that is not registered fails', () => {
    editFile(`${KOTLIN_DIRECTORY}/AppPackage.kt`, '::SurfacesModule', '::OtherModule');
    expect(findModuleProblems(root, outputDirectory)).toEqual([
      expect.stringContaining('does not register SurfacesModule'),
    ]);
  });

  test('a component without a provider fails', () => {
    writeFile('src/platform/specs/DialNativeComponent.ts', "codegenNativeComponent<Props>('Dial')");
    expect(findModuleProblems(root, outputDirectory)).toEqual([
      expect.stringContaining('componentProvider names no existing class for Dial'),
    ]);
  });
});

test('a spec with a type that codegen does not support fails', () => {
  editFile('src/platform/specs/NativeSurfaces.ts', 'dismissAt: number', 'dismissAt: Date');
  expect(findCodegenProblems(root)).toEqual([expect.stringMatching(/codegen failed: .*Date/)]);
});

test('a library that is not linked on a platform fails', () => {
  const dependencies = { 'react-native-keychain': { platforms: { android: null } } };
  writeFile('react-native.config.js', `module.exports = ${JSON.stringify({ dependencies })};`);
  expect(findAutolinkingProblems(root)).toEqual(['react-native-keychain: not linked on android']);
});

describe('message keys', () => {
  test('a key that only TypeScript has fails for Swift and Kotlin', () => {
    editFile('src/platform/surface-messages.ts', 'roomName: string;', '$& floor: number;');
    expect(findMessageKeyProblems(root)).toEqual([
      `${SWIFT_MESSAGES}: PlaybackSnapshot lacks the key floor`,
      `${KOTLIN_MESSAGES}: PlaybackSnapshot lacks the key floor`,
    ]);
  });

  test('a key that only Swift has fails', () => {
    editFile(SWIFT_MESSAGES, 'let artist: String', '$&\n  let album: String');
    expect(findMessageKeyProblems(root)).toEqual([
      `${SWIFT_MESSAGES}: SnapshotTrack has the extra key album`,
    ]);
  });

  test('a misspelled JSON key in Kotlin fails', () => {
    editFile(KOTLIN_MESSAGES, '"roomName"', '"roomname"');
    expect(findMessageKeyProblems(root)).toContain(
      `${KOTLIN_MESSAGES}: PlaybackSnapshot lacks the key roomName`,
    );
  });

  test('a missing action fails', () => {
    editFile(SWIFT_MESSAGES, '  case previous\n', '');
    expect(findMessageKeyProblems(root)).toEqual([
      `${SWIFT_MESSAGES}: RemoteAction lacks the key previous`,
    ]);
  });

  test('another message version fails', () => {
    editFile(KOTLIN_MESSAGES, /VERSION = \d+/, 'VERSION = 99');
    expect(findMessageKeyProblems(root)).toEqual([expect.stringContaining('version differs')]);
  });
});

describe('property lists', () => {
  test.each([
    [INFO_PLIST, 'NSSupportsLiveActivities'],
    [INFO_PLIST, 'NSMicrophoneUsageDescription'],
    ['ios/Watch/Info.plist', 'WKCompanionAppBundleIdentifier'],
    ['ios/Widgets/Widgets.entitlements', 'com.apple.security.application-groups'],
    ['ios/MusicServerRemote/PrivacyInfo.xcprivacy', 'NSPrivacyTracking'],
  ])('%s fails without %s', (path, key) => {
    editFile(path, `<key>${key}</key>`, '<key>Other</key>');
    expect(findPropertyListProblems(root)).toEqual([`${path}: missing ${key}`]);
  });

  test('a key in a comment fails', () => {
    editFile(INFO_PLIST, /<key>NSSupportsLiveActivities<\/key>\s*<true\/>/, '<!-- $& -->');
    expect(findPropertyListProblems(root)).toEqual([
      `${INFO_PLIST}: missing NSSupportsLiveActivities`,
    ]);
  });

  test('another App Group in the extension fails', () => {
    editFile('ios/Widgets/Widgets.entitlements', '<string>group.', '<string>group.other.');
    expect(findPropertyListProblems(root)).toEqual([
      expect.stringContaining('must have the value'),
    ]);
  });

  test('malformed XML fails', () => {
    editFile(INFO_PLIST, '</dict>', '');
    expect(findPropertyListProblems(root)).toEqual([expect.stringMatching(/Info\.plist:\d+: /)]);
  });
});

describe('the Android manifest and resources', () => {
  test.each([
    ['the permission FOREGROUND_SERVICE', /<uses-permission [^>]*FOREGROUND_SERVICE" \/>/],
    ['the media session service of type mediaPlayback', /android:foregroundServiceType="\w+"/g],
    ['the deep link filter', 'android:scheme="musicremote"'],
    ['the widget receiver', /<meta-data\s+android:name="android.appwidget.provider"[^>]*>/],
  ])('a manifest without %s fails', (description, search) => {
    editFile(MANIFEST, search, '');
    expect(findManifestProblems(root)).toEqual([`${MANIFEST}: missing ${description}`]);
  });

  test('a component without a source file fails', () => {
    fs.rmSync(join(root, KOTLIN_DIRECTORY, 'surfaces/RoomWidgetProvider.kt'));
    expect(findManifestProblems(root)).toEqual([
      `${MANIFEST}: the class .surfaces.RoomWidgetProvider has no source file`,
    ]);
  });

  test('a reference to a missing resource fails', () => {
    editFile('android/app/src/main/res/layout/room_widget.xml', '@+id/title', '@+id/name');
    expect(findResourceProblems(root)).toEqual([
      expect.stringContaining('RoomWidgetProvider.kt: the resource id/title does not exist'),
    ]);
  });
});

describe('redirect hooks', () => {
  test('the project installs all of them', () => {
    expect(findRedirectHookProblems(root)).toEqual([]);
  });

  test('one that is commented out is reported', () => {
    const path = `${KOTLIN_DIRECTORY}/MainApplication.kt`;
    editFile(path, 'NetworkingModule.set', '// NetworkingModule.set');
    expect(findRedirectHookProblems(root)).toEqual([
      `${path}: does not install the redirect policy for fetch on Android`,
    ]);
  });
});
