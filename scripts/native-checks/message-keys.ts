import type { SgNode } from '@ast-grep/napi';
import { readSourceFile, type SourceFile } from './source-files';
import { parseSourceFile } from './syntax';

const TYPESCRIPT_PATH = 'src/platform/surface-messages.ts';
const SNAPSHOT_TYPES = ['PlaybackSnapshot', 'SnapshotTrack', 'SnapshotColors'];
const COMMAND_TYPES = ['RemoteCommand', 'RemoteAction'];
/** The TypeScript constant that lists the values of each native enum. */
const ENUM_CONSTANTS: Record<string, string> = {
  RemoteAction: 'REMOTE_ACTIONS',
  CommandSource: 'COMMAND_SOURCES',
};

const MIRRORS = [
  {
    path: 'ios/Shared/SurfaceMessages.swift',
    typeNames: [...SNAPSHOT_TYPES, ...COMMAND_TYPES, 'CommandSource', 'WatchState', 'WatchRoom'],
    getKeys: getSwiftKeys,
  },
  {
    path: 'android/app/src/main/java/app/musicserverremote/surfaces/SurfaceMessages.kt',
    typeNames: [...SNAPSHOT_TYPES, ...COMMAND_TYPES],
    getKeys: getKotlinKeys,
  },
];

function findNodes(node: SgNode | undefined, kind: string): SgNode[] {
  return node?.findAll({ rule: { kind } }) ?? [];
}

function findDeclaration(root: SgNode, kind: string, name: string): SgNode | undefined {
  return findNodes(root, kind).find((node) =>
    node.children().some((child) => child.text() === name),
  );
}

/** The text of the first descendant of `kind` in each of `nodes`. */
function getFirstTexts(nodes: SgNode[], kind: string): string[] {
  return nodes.flatMap((node) => findNodes(node, kind)[0]?.text() ?? []);
}

function getTypeScriptKeys(root: SgNode, typeName: string): string[] {
  const constantName = ENUM_CONSTANTS[typeName];
  if (constantName) {
    const constant = findDeclaration(root, 'variable_declarator', constantName);
    return getFirstTexts(findNodes(constant, 'string'), 'string_fragment');
  }
  const declaration = findDeclaration(root, 'interface_declaration', typeName);
  return getFirstTexts(findNodes(declaration, 'property_signature'), 'property_identifier');
}

/** `Codable` uses the names of a struct's properties and of an enum's cases. */
function getSwiftKeys(root: SgNode, typeName: string): string[] {
  const declaration = findDeclaration(root, 'class_declaration', typeName);
  const members = ['property_declaration', 'enum_entry'].flatMap((kind) =>
    findNodes(declaration, kind),
  );
  return getFirstTexts(members, 'simple_identifier');
}

/** A key is a string literal that is the first argument of a call, as in `getString("title")`. */
function getKotlinKeys(root: SgNode, typeName: string): string[] {
  const declaration = findDeclaration(root, 'class_declaration', typeName);
  return findNodes(declaration, 'value_arguments').flatMap(
    (node) => /^\(\s*"(\w+)"/.exec(node.text())?.[1] ?? [],
  );
}

function getVersion({ text }: SourceFile): string | undefined {
  return /surface_?message_?version = (\d+)/i.exec(text)?.[1];
}

/** Swift and Kotlin must have the keys, the enum values and the version that TypeScript has. */
export function findMessageKeyProblems(rootDirectory: string): string[] {
  const typeScriptFile = readSourceFile(rootDirectory, TYPESCRIPT_PATH);
  const typeScriptRoot = parseSourceFile(typeScriptFile);

  return MIRRORS.flatMap(({ path, typeNames, getKeys }) => {
    const file = readSourceFile(rootDirectory, path);
    const root = parseSourceFile(file);
    const problems = typeNames.flatMap((typeName) => {
      const expectedKeys = new Set(getTypeScriptKeys(typeScriptRoot, typeName));
      const keys = new Set(getKeys(root, typeName));
      return [
        ...[...expectedKeys.difference(keys)].map((key) => `${typeName} lacks the key ${key}`),
        ...[...keys.difference(expectedKeys)].map((key) => `${typeName} has the extra key ${key}`),
      ];
    });
    if (getVersion(file) !== getVersion(typeScriptFile)) {
      problems.push(`the message version differs from that of ${TYPESCRIPT_PATH}`);
    }
    return problems.map((problem) => `${path}: ${problem}`);
  });
}
