import { globSync, readFileSync } from 'node:fs';
import { join } from 'node:path';

export interface SourceFile {
  /** Relative to the root directory. */
  path: string;
  text: string;
}

/** Paths relative to `rootDirectory`, without dependencies and build output. */
export function findSourceFiles(rootDirectory: string, pattern: string): string[] {
  return globSync(pattern, { cwd: rootDirectory, exclude: ['**/Pods/**', '**/build/**'] }).sort();
}

export function readSourceFile(rootDirectory: string, path: string): SourceFile {
  return { path, text: readFileSync(join(rootDirectory, path), 'utf8') };
}

export function readSourceFiles(rootDirectory: string, pattern: string): SourceFile[] {
  return findSourceFiles(rootDirectory, pattern).map((path) => readSourceFile(rootDirectory, path));
}

/** The first capture group of each match of the global `pattern`. */
export function findCaptures(text: string, pattern: RegExp): string[] {
  return [...text.matchAll(pattern)].flatMap((match) => match[1] ?? []);
}

/** Removes the block comments and whole-line comments of a language with C's comment syntax. */
export function removeComments(text: string): string {
  return text.replace(/\/\*[\s\S]*?\*\/|^\s*\/\/.*$/gm, '');
}
