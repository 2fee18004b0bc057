import {
  PBXCopyFilesBuildPhase,
  PBXFileReference,
  PBXNativeTarget,
  PBXResourcesBuildPhase,
  PBXSourcesBuildPhase,
  XcodeProject,
} from '@bacons/xcode';
import { existsSync } from 'node:fs';
import { join, relative, resolve } from 'node:path';
import { findSourceFiles } from './source-files';

const PROJECT_PATH = 'ios/MusicServerRemote.xcodeproj/project.pbxproj';
const APP_TARGET_NAME = 'MusicServerRemote';
/** Each target builds the directory of `ios` that has its name. */
const TARGET_NAMES = [APP_TARGET_NAME, 'Widgets', 'Watch'];
const MEMBER_PATTERN = '**/*.{swift,m,mm,xcassets,xcprivacy}';
const GRADLE_SOURCE_DIRECTORY = 'android/app/src/main/java/';

/** The sources and resources of `target`, relative to `rootDirectory`. */
function getMemberPaths(rootDirectory: string, target: PBXNativeTarget): string[] {
  return target.props.buildPhases
    .filter((phase) => PBXSourcesBuildPhase.is(phase) || PBXResourcesBuildPhase.is(phase))
    .flatMap((phase) => phase.props.files.map((file) => file.props.fileRef))
    .filter((reference) => PBXFileReference.is(reference))
    .map((reference) => relative(rootDirectory, reference.getRealPath()));
}

function isEmbedded(target: PBXNativeTarget, appTarget: PBXNativeTarget): boolean {
  return appTarget.props.buildPhases
    .filter((phase) => PBXCopyFilesBuildPhase.is(phase))
    .flatMap((phase) => phase.props.files)
    .some((file) => file.props.fileRef === target.props.productReference);
}

function findXcodeProblems(rootDirectory: string): string[] {
  const project = XcodeProject.open(resolve(rootDirectory, PROJECT_PATH));
  const targets = project.rootObject.props.targets.filter((target) => PBXNativeTarget.is(target));
  const findTarget = (name: string) => targets.find((target) => target.props.name === name);
  const appTarget = findTarget(APP_TARGET_NAME);
  const allMemberPaths = targets.flatMap((target) => getMemberPaths(rootDirectory, target));

  function findProblemsOfTarget(name: string): string[] {
    const target = findTarget(name);
    if (!target) return [`${PROJECT_PATH}: no target ${name}`];
    if (appTarget && target !== appTarget && !isEmbedded(target, appTarget)) {
      return [`${PROJECT_PATH}: the app does not embed the target ${name}`];
    }
    const memberPaths = getMemberPaths(rootDirectory, target);
    return findSourceFiles(rootDirectory, `ios/${name}/${MEMBER_PATTERN}`)
      .filter((path) => allMemberPaths.includes(path) && !memberPaths.includes(path))
      .map((path) => `${path}: not in the target ${name}`);
  }

  return [
    ...findSourceFiles(rootDirectory, `ios/${MEMBER_PATTERN}`)
      .filter((path) => !allMemberPaths.includes(path))
      .map((path) => `${path}: not in any Xcode target`),
    ...[...new Set(allMemberPaths)]
      .filter((path) => !existsSync(join(rootDirectory, path)))
      .map((path) => `${path}: in an Xcode target, but the file does not exist`),
    ...TARGET_NAMES.flatMap(findProblemsOfTarget),
  ];
}

export function findTargetProblems(rootDirectory: string): string[] {
  return [
    ...findXcodeProblems(rootDirectory),
    ...findSourceFiles(rootDirectory, 'android/**/*.{kt,java}')
      .filter((path) => !path.startsWith(GRADLE_SOURCE_DIRECTORY))
      .map((path) => `${path}: not in the Gradle source directory ${GRADLE_SOURCE_DIRECTORY}`),
  ];
}
