import { PBXSourcesBuildPhase, XcodeProject } from '@bacons/xcode';
import { basename, join } from 'node:path';
import { findSourceFiles } from './source-files';

export function findTargetProblems(rootDirectory: string): string[] {
  const project = XcodeProject.open(
    join(rootDirectory, 'ios/MusicServerRemote.xcodeproj/project.pbxproj'),
  );
  const compiledNames = [...project.values()]
    .filter((object) => PBXSourcesBuildPhase.is(object))
    .flatMap((phase) =>
      phase.props.files.map((file) => basename(file.props.fileRef?.props.path ?? '')),
    );

  return findSourceFiles(rootDirectory, 'ios/**/*.{swift,m,mm}')
    .filter((path) => !compiledNames.includes(basename(path)))
    .map((path) => `${path}: not in any Xcode target`);
}
