import { spawnSync } from 'node:child_process';
import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join, resolve } from 'node:path';
import { findModuleProblems } from './modules';

/** Generates the interfaces of the app's specs into `outputDirectory`. Returns the failure, if any. */
export function runCodegen(rootDirectory: string, outputDirectory: string): string[] {
  const options = ['--path', resolve(rootDirectory), '--outputPath', outputDirectory];
  const { status, stdout, stderr } = spawnSync(
    'node_modules/.bin/react-native',
    ['codegen', '--platform', 'all', '--source', 'library', ...options],
    { encoding: 'utf8' },
  );
  if (status === 0) return [];
  const errorLine = /^.*Error.*$/m.exec(stderr + stdout)?.[0];
  return [`src/platform/specs: codegen failed: ${errorLine ?? stderr}`];
}

/** Codegen must accept every spec, and the native code must implement what it generates. */
export function findCodegenProblems(rootDirectory: string): string[] {
  const outputDirectory = mkdtempSync(join(tmpdir(), 'codegen-'));
  try {
    const problems = runCodegen(rootDirectory, outputDirectory);
    return problems.length > 0 ? problems : findModuleProblems(rootDirectory, outputDirectory);
  } finally {
    rmSync(outputDirectory, { recursive: true });
  }
}
