import { findAutolinkingProblems } from './native-checks/autolinking';
import { findConfigurationProblems } from './native-checks/configuration';
import { findSyntaxProblems } from './native-checks/syntax';
import { findTargetProblems } from './native-checks/xcode-targets';

const CHECKS = [
  findSyntaxProblems,
  findTargetProblems,
  findConfigurationProblems,
  findAutolinkingProblems,
];

const problems = CHECKS.flatMap((findProblems) => findProblems('.'));
console.log(
  problems.length > 0 ? problems.join('\n') : 'The native checks passed. They compile nothing.',
);
process.exitCode = problems.length > 0 ? 1 : 0;
