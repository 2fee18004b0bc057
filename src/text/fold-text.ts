import { normalizeText } from './normalize-text';

/** The form in which names are compared: normalized, lowercase and with no accents. */
export function foldText(text: string): string {
  return normalizeText(text)
    .toLowerCase()
    .normalize('NFD')
    .replace(/[\u0300-\u036f]/g, '');
}
