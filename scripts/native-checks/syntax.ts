import kotlin from '@ast-grep/lang-kotlin';
import swift from '@ast-grep/lang-swift';
import { Lang, parse, registerDynamicLanguage, type SgNode } from '@ast-grep/napi';
import { readSourceFiles, type SourceFile } from './source-files';

registerDynamicLanguage({ swift, kotlin });

/** Parses a Swift, Kotlin or TypeScript file. */
export function parseSourceFile({ path, text }: SourceFile): SgNode {
  if (path.endsWith('.ts')) return parse(Lang.TypeScript, text).root();
  return parse(path.endsWith('.swift') ? 'swift' : 'kotlin', text).root();
}

/** A missing brace or parenthesis yields no `ERROR` node, only a leaf with no text. */
function findInvalidNodes(node: SgNode): SgNode[] {
  if (node.kind() === 'ERROR' || (node.isLeaf() && node.text() === '')) return [node];
  return node.children().flatMap(findInvalidNodes);
}

export function findSyntaxProblems(rootDirectory: string): string[] {
  return readSourceFiles(rootDirectory, '{ios,android}/**/*.{swift,kt}').flatMap((file) =>
    findInvalidNodes(parseSourceFile(file)).map(
      (node) => `${file.path}:${node.range().start.line + 1}: syntax error`,
    ),
  );
}
