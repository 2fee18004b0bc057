import { readdirSync, readFileSync, writeFileSync } from 'node:fs';

const OUTPUT_PATH = 'src/features/settings/licenses.json';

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

const licenses = Object.keys(readPackage('.').dependencies).map((name) => ({
  name,
  license: readPackage(`node_modules/${name}`).license,
  text: readLicenseText(`node_modules/${name}`),
}));

writeFileSync(OUTPUT_PATH, `${JSON.stringify(licenses, null, 2)}\n`);
console.log(`${OUTPUT_PATH}: ${licenses.length} packages`);
