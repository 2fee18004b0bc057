import { execFileSync } from 'node:child_process';
import { resolve } from 'node:path';

interface AutolinkingConfiguration {
  dependencies: Record<string, { platforms: Record<'ios' | 'android', object | null> }>;
}

/** Every native library must link on both platforms. */
export function findAutolinkingProblems(rootDirectory: string): string[] {
  const output = execFileSync(resolve('node_modules/.bin/react-native'), ['config'], {
    cwd: rootDirectory,
    encoding: 'utf8',
  });
  const { dependencies } = JSON.parse(output) as AutolinkingConfiguration;
  return Object.entries(dependencies).flatMap(([name, { platforms }]) =>
    (['ios', 'android'] as const)
      .filter((platform) => !platforms[platform])
      .map((platform) => `${name}: not linked on ${platform}`),
  );
}
