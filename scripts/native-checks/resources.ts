import { findSourceFiles, readSourceFiles } from './source-files';
import { findXmlSyntaxProblems } from './xml';

const MAIN_DIRECTORY = 'android/app/src/main';
const TYPES = '(string|color|drawable|layout|xml|mipmap|id)';

const FILE_DEFINITION = new RegExp(`/res/${TYPES}[\\w-]*/(\\w+)\\.`, 'g');
const VALUE_DEFINITION = new RegExp(`<${TYPES} name="(\\w+)"`, 'g');
const ID_DEFINITION = /@\+(id)\/(\w+)/g;
/** `R.string.name` in Kotlin and `@string/name` in XML. */
const REFERENCE = new RegExp(`(?:(?<![\\w.])R\\.|@)${TYPES}[./](\\w+)`, 'g');

/** Each match of `pattern` as `type/name`. */
function findResourceNames(text: string, pattern: RegExp): string[] {
  return [...text.matchAll(pattern)].map((match) => match.slice(1).join('/'));
}

/** Every Android resource file must be well formed, and every referenced resource must exist. */
export function findResourceProblems(rootDirectory: string): string[] {
  const resourceFiles = readSourceFiles(rootDirectory, `${MAIN_DIRECTORY}/res/**/*.xml`);
  const definedNames = new Set([
    ...findSourceFiles(rootDirectory, `${MAIN_DIRECTORY}/res/*/*`).flatMap((path) =>
      findResourceNames(path, FILE_DEFINITION),
    ),
    ...resourceFiles.flatMap(({ text }) => [
      ...findResourceNames(text, VALUE_DEFINITION),
      ...findResourceNames(text, ID_DEFINITION),
    ]),
  ]);

  return [
    ...resourceFiles.flatMap(findXmlSyntaxProblems),
    ...readSourceFiles(rootDirectory, `${MAIN_DIRECTORY}/**/*.{kt,xml}`).flatMap(({ path, text }) =>
      findResourceNames(text, REFERENCE)
        // AppCompat defines the resources whose names start with `abc_`.
        .filter((name) => !definedNames.has(name) && !name.includes('/abc_'))
        .map((name) => `${path}: the resource ${name} does not exist`),
    ),
  ];
}
