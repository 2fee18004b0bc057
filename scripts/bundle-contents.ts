import { readFileSync } from 'node:fs';
import { relative } from 'node:path';

export const BUNDLE_DIRECTORY = 'build/bundles';
export const BUNDLE_PLATFORMS = ['ios', 'android'];
export const LICENSES_PATH = 'src/features/settings/licenses.json';

const PACKAGE_PATH_PATTERN = /^(.*node_modules\/((?:@[^/]+\/)?[^/]+))\//;

interface IndexedSourceMap {
  sections: { map: { sources: string[] } }[];
}

/** Returns the path of each module in the release bundle of `platform`, from its source map. */
export function readBundledPaths(platform: string): string[] {
  const text = readFileSync(`${BUNDLE_DIRECTORY}/${platform}.js.map`, 'utf8');
  return (JSON.parse(text) as IndexedSourceMap).sections
    .flatMap(({ map }) => map.sources)
    .map((source) => relative('.', source));
}

/** Returns the directory of each package that one of `paths` is in, by package name. */
export function getPackageDirectories(paths: string[]): Map<string, string> {
  return new Map(
    paths.flatMap((path) => {
      const [, directory, name] = PACKAGE_PATH_PATTERN.exec(path) ?? [];
      return directory && name ? [[name, directory] as const] : [];
    }),
  );
}
