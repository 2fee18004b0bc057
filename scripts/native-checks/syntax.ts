import kotlin from '@ast-grep/lang-kotlin';
import swift from '@ast-grep/lang-swift';
import { parse, registerDynamicLanguage, type SgNode } from '@ast-grep/napi';
import { readFileSync } from 'node:fs';
import { join } from 'node:path';
import { findSourceFiles } from './source-files';

registerDynamicLanguage({ swift, kotlin });

/** A missing brace or parenthesis yields no `ERROR` node, only a leaf with no text. */
function findInvalidNodes(node: SgNode): SgNode[] {
  if (node.kind() === 'ERROR' || (node.isLeaf() && node.text() === '')) return [node];
  return node.children().flatMap(findInvalidNodes);
}

export function findSyntaxProblems(rootDirectory: string): string[] {
  return findSourceFiles(rootDirectory, '{ios,android}/**/*.{swift,kt}').flatMap((path) => {
    const tree = parse(
      path.endsWith('.swift') ? 'swift' : 'kotlin',
      readFileSync(join(rootDirectory, path), 'utf8'),
    );
    return findInvalidNodes(tree.root()).map(
      (node) => `${path}:${node.range().start.line + 1}: syntax error`,
    );
  });
}
