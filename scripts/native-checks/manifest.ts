import { XMLParser } from 'fast-xml-parser';
import { existsSync } from 'node:fs';
import { join } from 'node:path';
import { findCaptures, readSourceFile } from './source-files';
import { findXmlSyntaxProblems } from './xml';

const MANIFEST_PATH = 'android/app/src/main/AndroidManifest.xml';
const PACKAGE_DIRECTORY = 'android/app/src/main/java/app/musicserverremote';

/** Attributes without their `android:` prefix, and child elements by tag name. */
interface ManifestElement {
  [name: string]: string | ManifestElement[];
}

const requirePermission = (name: string): ManifestElement => ({
  'uses-permission': [{ name: `android.permission.${name}` }],
});
const requireInApplication = (element: ManifestElement): ManifestElement => ({
  application: [element],
});

/** The manifest must contain each of these fragments. */
const REQUIREMENTS: Record<string, ManifestElement> = {
  'the permission INTERNET': requirePermission('INTERNET'),
  'the permission ACCESS_LOCAL_NETWORK': requirePermission('ACCESS_LOCAL_NETWORK'),
  'the permission FOREGROUND_SERVICE': requirePermission('FOREGROUND_SERVICE'),
  'the permission FOREGROUND_SERVICE_MEDIA_PLAYBACK': requirePermission(
    'FOREGROUND_SERVICE_MEDIA_PLAYBACK',
  ),
  'allowBackup="false"': requireInApplication({ allowBackup: 'false' }),
  networkSecurityConfig: requireInApplication({
    networkSecurityConfig: '@xml/network_security_config',
  }),
  'the deep link filter': requireInApplication({
    activity: [
      {
        name: '.MainActivity',
        'intent-filter': [
          { action: [{ name: 'android.intent.action.VIEW' }], data: [{ scheme: 'musicremote' }] },
        ],
      },
    ],
  }),
  'the media session service of type mediaPlayback': requireInApplication({
    service: [
      {
        name: '.surfaces.RoomSessionService',
        foregroundServiceType: 'mediaPlayback',
        'intent-filter': [{ action: [{ name: 'androidx.media3.session.MediaSessionService' }] }],
      },
    ],
  }),
  'the widget receiver': requireInApplication({
    receiver: [
      {
        name: '.surfaces.RoomWidgetProvider',
        'intent-filter': [{ action: [{ name: 'android.appwidget.action.APPWIDGET_UPDATE' }] }],
        'meta-data': [{ name: 'android.appwidget.provider' }],
      },
    ],
  }),
};

const parser = new XMLParser({
  ignoreAttributes: false,
  attributeNamePrefix: '',
  removeNSPrefix: true,
  isArray: (_name, _path, _isLeaf, isAttribute) => !isAttribute,
});

function containsFragment(element: ManifestElement, fragment: ManifestElement): boolean {
  return Object.entries(fragment).every(([name, expected]) => {
    const actual = element[name];
    if (typeof expected === 'string' || !Array.isArray(actual)) return actual === expected;
    return expected.every((child) => actual.some((other) => containsFragment(other, child)));
  });
}

export function findManifestProblems(rootDirectory: string): string[] {
  const file = readSourceFile(rootDirectory, MANIFEST_PATH);
  const syntaxProblems = findXmlSyntaxProblems(file);
  if (syntaxProblems.length > 0) return syntaxProblems;

  const document = parser.parse(file.text) as ManifestElement;
  const hasSourceFile = (className: string) =>
    existsSync(join(rootDirectory, PACKAGE_DIRECTORY, `${className.replaceAll('.', '/')}.kt`));

  return [
    ...Object.entries(REQUIREMENTS)
      .filter(([, fragment]) => !containsFragment(document, { manifest: [fragment] }))
      .map(([description]) => `${MANIFEST_PATH}: missing ${description}`),
    ...findCaptures(file.text, /android:name="(\.[\w.]+)"/g)
      .filter((className) => !hasSourceFile(className))
      .map((className) => `${MANIFEST_PATH}: the class ${className} has no source file`),
  ];
}
