import { readdirSync, readFileSync, writeFileSync } from 'node:fs';
import {
  BUNDLE_PLATFORMS,
  getPackageDirectories,
  LICENSES_PATH,
  readBundledPaths,
} from './bundle-contents';

interface PackageDescription {
  license: string;
  dependencies: Record<string, string>;
}

function readPackage(directory: string): PackageDescription {
  return JSON.parse(readFileSync(`${directory}/package.json`, 'utf8')) as PackageDescription;
}

/** Joins the lines of each paragraph, so that a phone can wrap them. Empty without a license file. */
function readLicenseText(directory: string): string {
  const fileName = readdirSync(directory).find((name) => /^licen[cs]e/i.test(name));
  if (fileName === undefined) return '';
  return readFileSync(`${directory}/${fileName}`, 'utf8')
    .trim()
    .split(/\n\s*\n/)
    .map((paragraph) => paragraph.trim().replace(/\s+/g, ' '))
    .join('\n\n');
}

// A direct dependency can consist of native code only, and is then in no bundle.
const directories = getPackageDirectories([
  ...BUNDLE_PLATFORMS.flatMap(readBundledPaths),
  ...Object.keys(readPackage('.').dependencies).map((name) => `node_modules/${name}/package.json`),
]);
const licenses = [...directories]
  .sort(([firstName], [secondName]) => firstName.localeCompare(secondName, 'en'))
  .map(([name, directory]) => ({
    name,
    license: readPackage(directory).license,
    text: readLicenseText(directory),
  }));

writeFileSync(LICENSES_PATH, `${JSON.stringify(licenses, null, 2)}\n`);
console.log(`${LICENSES_PATH}: ${licenses.length} packages`);
