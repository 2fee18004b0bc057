import { execFileSync } from 'node:child_process';
import { mkdirSync, readFileSync, statSync } from 'node:fs';
import { relative } from 'node:path';

const OUTPUT_DIRECTORY = 'build/bundles';
const HERMES_DIRECTORIES: Record<string, string> = {
  linux: 'linux64-bin',
  darwin: 'osx-bin',
  win32: 'win64-bin',
};
const HERMES_COMPILER = `node_modules/hermes-compiler/hermesc/${HERMES_DIRECTORIES[process.platform] ?? ''}/hermesc`;
const DEVELOPMENT_PATH_PATTERN = /^(dev|tests|e2e|scripts|benchmarks)\/|^src\/.*\.test\./;

interface IndexedSourceMap {
  sections: { map: { sources: string[] } }[];
}

function assertNoDevelopmentCode(sourceMapPath: string) {
  const sourceMap = JSON.parse(readFileSync(sourceMapPath, 'utf8')) as IndexedSourceMap;
  const paths = sourceMap.sections
    .flatMap(({ map }) => map.sources)
    .map((source) => relative('.', source));
  if (!paths.includes('index.js')) throw new Error(`${sourceMapPath} does not list index.js.`);
  const developmentPaths = paths.filter((path) => DEVELOPMENT_PATH_PATTERN.test(path));
  if (developmentPaths.length > 0)
    throw new Error(`The bundle contains ${developmentPaths.join(', ')}.`);
}

function buildBundle(platform: string) {
  const basePath = `${OUTPUT_DIRECTORY}/${platform}`;
  execFileSync(
    'node_modules/.bin/react-native',
    [
      'bundle',
      '--dev=false',
      `--platform=${platform}`,
      '--entry-file=index.js',
      `--bundle-output=${basePath}.js`,
      `--assets-dest=${basePath}`,
      `--sourcemap-output=${basePath}.js.map`,
    ],
    { stdio: ['ignore', 'ignore', 'inherit'] },
  );
  assertNoDevelopmentCode(`${basePath}.js.map`);
  execFileSync(
    HERMES_COMPILER,
    ['-O', '-w', '-emit-binary', '-out', `${basePath}.hbc`, `${basePath}.js`],
    { stdio: 'inherit' },
  );
  console.log(
    `${basePath}.hbc: ${(statSync(`${basePath}.hbc`).size / 1e6).toFixed(1)} MB of Hermes bytecode`,
  );
}

mkdirSync(OUTPUT_DIRECTORY, { recursive: true });
buildBundle('ios');
buildBundle('android');
