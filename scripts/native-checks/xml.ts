import { SyntaxValidator, type ValidationError } from 'fast-xml-validator';
import type { SourceFile } from './source-files';

export function findXmlSyntaxProblems({ path, text }: SourceFile): string[] {
  try {
    SyntaxValidator.validate(text);
    return [];
  } catch (error) {
    const { line, message } = error as ValidationError;
    return [`${path}:${line}: ${message}`];
  }
}
