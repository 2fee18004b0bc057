import { execFileSync } from 'node:child_process';
import { mkdirSync, readFileSync, statSync } from 'node:fs';
import {
  BUNDLE_DIRECTORY,
  BUNDLE_PLATFORMS,
  getPackageDirectories,
  LICENSES_PATH,
  readBundledPaths,
} from './bundle-contents';

const HERMES_DIRECTORIES: Record<string, string> = {
  linux: 'linux64-bin',
  darwin: 'osx-bin',
  win32: 'win64-bin',
};
const HERMES_COMPILER = `node_modules/hermes-compiler/hermesc/${HERMES_DIRECTORIES[process.platform] ?? ''}/hermesc`;
const DEVELOPMENT_PATH_PATTERN = /^(dev|tests|e2e|scripts|benchmarks)\/|^src\/.*\.test\./;

function assertLicensesListed(paths: string[]) {
  const licenses = JSON.parse(readFileSync(LICENSES_PATH, 'utf8')) as { name: string }[];
  const missingNames = [...getPackageDirectories(paths).keys()].filter(
    (name) => !licenses.some((license) => license.name === name),
  );
  if (missingNames.length === 0) return;
  throw new Error(
    `${LICENSES_PATH} lacks ${missingNames.join(', ')}. Run "npm run generate:licenses".`,
  );
}

function assertNoDevelopmentCode(paths: string[]) {
  if (!paths.includes('index.js')) throw new Error('The source map does not list index.js.');
  const developmentPaths = paths.filter((path) => DEVELOPMENT_PATH_PATTERN.test(path));
  if (developmentPaths.length > 0)
    throw new Error(`The bundle contains ${developmentPaths.join(', ')}.`);
}

function buildBundle(platform: string) {
  const basePath = `${BUNDLE_DIRECTORY}/${platform}`;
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
  assertNoDevelopmentCode(readBundledPaths(platform));
  execFileSync(
    HERMES_COMPILER,
    ['-O', '-w', '-emit-binary', '-out', `${basePath}.hbc`, `${basePath}.js`],
    { stdio: 'inherit' },
  );
  console.log(
    `${basePath}.hbc: ${(statSync(`${basePath}.hbc`).size / 1e6).toFixed(1)} MB of Hermes bytecode`,
  );
}

mkdirSync(BUNDLE_DIRECTORY, { recursive: true });
for (const platform of BUNDLE_PLATFORMS) buildBundle(platform);
assertLicensesListed(BUNDLE_PLATFORMS.flatMap(readBundledPaths));
