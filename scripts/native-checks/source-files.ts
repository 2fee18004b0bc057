import { globSync } from 'node:fs';

/** Paths relative to `rootDirectory`, without dependencies and build output. */
export function findSourceFiles(rootDirectory: string, pattern: string): string[] {
  return globSync(pattern, { cwd: rootDirectory, exclude: ['**/Pods/**', '**/build/**'] });
}
