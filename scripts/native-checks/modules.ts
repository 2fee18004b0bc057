import { existsSync } from 'node:fs';
import { basename, join } from 'node:path';
import {
  findCaptures,
  readSourceFile,
  readSourceFiles,
  removeComments,
  type SourceFile,
} from './source-files';

const GENERATED_HEADER_PATH = 'build/generated/ios/ReactCodegen/AppSpecs/AppSpecs.h';
const GENERATED_JAVA_DIRECTORY =
  'android/app/build/generated/source/codegen/java/com/facebook/fbreact/specs';
const PACKAGE_PATH = 'android/app/src/main/java/app/musicserverremote/AppPackage.kt';

interface ModuleSpec {
  path: string;
  /** The name of the generated protocol and class, such as `NativeSurfacesSpec`. */
  typeName: string;
  moduleName: string;
}

interface IosProviders {
  modulesProvider?: Record<string, string>;
  componentProvider?: Record<string, string>;
}

function readIosProviders(rootDirectory: string): IosProviders {
  const { text } = readSourceFile(rootDirectory, 'package.json');
  return (JSON.parse(text) as { codegenConfig: { ios: IosProviders } }).codegenConfig.ios;
}

function findImplementation(rootDirectory: string, pattern: string, declaration: RegExp) {
  return readSourceFiles(rootDirectory, pattern)
    .map(({ path, text }) => ({ path, text: removeComments(text) }))
    .find(({ text }) => declaration.test(text));
}

function findObjectiveCClass(rootDirectory: string, className: string | undefined) {
  if (className === undefined) return undefined;
  const declaration = new RegExp(`@implementation ${className}\\b`);
  return findImplementation(rootDirectory, 'ios/**/*.mm', declaration);
}

/** The selector of each instance method, such as `replyToCommand:stateJson:`. */
function getSelectors(text: string): string[] {
  return findCaptures(text, /^- \([^)]*\)([^;{]+)/gm).map((signature) =>
    signature.includes(':') ? findCaptures(signature, /(\w+:)/g).join('') : signature.trim(),
  );
}

/** Each match of `pattern` as `name/parameterCount`. */
function getSignatures(text: string, pattern: RegExp): string[] {
  return [...text.matchAll(pattern)].map(([, name = '', parameters = '']) => {
    const parameterCount = parameters.split(',').filter((part) => part.trim() !== '').length;
    return `${name}/${parameterCount}`;
  });
}

function describeMissingMethods(file: SourceFile, expected: string[], actual: string[]): string[] {
  return expected
    .filter((method) => !actual.includes(method))
    .map((method) => `${file.path}: lacks the spec method ${method}`);
}

/** Codegen skips a platform for a spec whose name ends with the other one, `Android` or `IOS`. */
function findIosProblems(rootDirectory: string, outputDirectory: string, spec: ModuleSpec) {
  const header = readSourceFile(outputDirectory, GENERATED_HEADER_PATH).text;
  const protocol = new RegExp(`@protocol ${spec.typeName}\\b[\\s\\S]*?@end`).exec(header)?.[0];
  if (protocol === undefined) return [];

  const className = readIosProviders(rootDirectory).modulesProvider?.[spec.moduleName];
  const file = findObjectiveCClass(rootDirectory, className);
  if (!file)
    return [`${spec.path}: modulesProvider names no existing class for ${spec.moduleName}`];
  return describeMissingMethods(file, getSelectors(protocol), getSelectors(file.text));
}

function findAndroidProblems(rootDirectory: string, outputDirectory: string, spec: ModuleSpec) {
  const javaPath = join(GENERATED_JAVA_DIRECTORY, `${spec.typeName}.java`);
  if (!existsSync(join(outputDirectory, javaPath))) return [];

  const declaration = new RegExp(`:\\s*${spec.typeName}\\(`);
  const file = findImplementation(rootDirectory, 'android/**/*.kt', declaration);
  if (!file) return [`${spec.path}: no Kotlin class extends ${spec.typeName}`];

  const problems = describeMissingMethods(
    file,
    getSignatures(readSourceFile(outputDirectory, javaPath).text, /abstract \S+ (\w+)\((.*)\)/g),
    getSignatures(file.text, /override fun (\w+)\(([^)]*)\)/g),
  );
  const className = basename(file.path, '.kt');
  const packageText = removeComments(readSourceFile(rootDirectory, PACKAGE_PATH).text);
  return packageText.includes(`::${className}`)
    ? problems
    : [...problems, `${PACKAGE_PATH}: does not register ${className}`];
}

function findComponentProblems(rootDirectory: string, { path, text }: SourceFile): string[] {
  const providers = readIosProviders(rootDirectory).componentProvider;
  return findCaptures(text, /codegenNativeComponent<\w+>\(\s*'(\w+)'/g)
    .filter((name) => !findObjectiveCClass(rootDirectory, providers?.[name]))
    .map((name) => `${path}: componentProvider names no existing class for ${name}`);
}

/** Compares the native modules with the interfaces that codegen wrote to `outputDirectory`. */
export function findModuleProblems(rootDirectory: string, outputDirectory: string): string[] {
  return readSourceFiles(rootDirectory, 'src/platform/specs/*.ts').flatMap((file) => {
    const [moduleName] = findCaptures(file.text, /TurboModuleRegistry\.\w+<Spec>\(\s*'(\w+)'/g);
    if (moduleName === undefined) return findComponentProblems(rootDirectory, file);
    const spec = { path: file.path, typeName: `${basename(file.path, '.ts')}Spec`, moduleName };
    return [
      ...findIosProblems(rootDirectory, outputDirectory, spec),
      ...findAndroidProblems(rootDirectory, outputDirectory, spec),
    ];
  });
}
