/** Composes accents, and drops the invisible characters and extra spaces of pasted text. */
export function normalizeText(text: string): string {
  return text
    .replace(/[\u200b\u200e\u200f\u2060]/g, '')
    .replace(/\s+/g, ' ')
    .trim()
    .normalize('NFC');
}
