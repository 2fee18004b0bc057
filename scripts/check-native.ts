import { findAutolinkingProblems } from './native-checks/autolinking';
import { findCodegenProblems } from './native-checks/codegen';
import { findManifestProblems } from './native-checks/manifest';
import { findMessageKeyProblems } from './native-checks/message-keys';
import { findPropertyListProblems } from './native-checks/property-lists';
import { findRedirectHookProblems } from './native-checks/redirect-hooks';
import { findResourceProblems } from './native-checks/resources';
import { findSyntaxProblems } from './native-checks/syntax';
import { findTargetProblems } from './native-checks/targets';

const CHECKS = [
  findSyntaxProblems,
  findTargetProblems,
  findMessageKeyProblems,
  findPropertyListProblems,
  findManifestProblems,
  findResourceProblems,
  findRedirectHookProblems,
  findCodegenProblems,
  findAutolinkingProblems,
];

/** Usage: check-native [root directory] */
const rootDirectory = process.argv[2] ?? '.';
const problems = CHECKS.flatMap((findProblems) => findProblems(rootDirectory));
console.log(
  problems.length > 0 ? problems.join('\n') : 'The native checks passed. They compile nothing.',
);
process.exitCode = problems.length > 0 ? 1 : 0;
