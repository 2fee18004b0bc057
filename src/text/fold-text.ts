/** Composes accents, and drops the invisible characters and extra spaces of pasted text. */
export function normalizeText(text: string): string {
  return text
    .replace(/[\u200b\u200e\u200f\u2060]/g, '')
    .replace(/\s+/g, ' ')
    .trim()
    .normalize('NFC');
}

/** The form in which names are compared: normalized, lowercase and with no accents. */
export function foldText(text: string): string {
  return normalizeText(text)
    .toLowerCase()
    .normalize('NFD')
    .replace(/[\u0300-\u036f]/g, '');
}
