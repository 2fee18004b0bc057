import { XMLValidator } from 'fast-xml-parser';
import type { SourceFile } from './source-files';

export function findXmlSyntaxProblems({ path, text }: SourceFile): string[] {
  const result = XMLValidator.validate(text);
  return result === true ? [] : [`${path}:${result.err.line}: ${result.err.msg}`];
}
