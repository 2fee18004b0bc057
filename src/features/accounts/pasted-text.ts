/** The soft hyphen, zero-width characters and directional marks. */
const INVISIBLE_CHARACTER_PATTERN = /[\u00ad\u200b-\u200f\u202a-\u202e\u2060-\u2069\ufeff]/g;
const QUOTED_TEXT_PATTERN = /^["'`“‘„](.*?)["'`”’“]?$/s;

/** Removes invisible characters, surrounding whitespace and surrounding quotes. */
export function cleanPastedText(text: string): string {
  return text
    .replace(INVISIBLE_CHARACTER_PATTERN, '')
    .trim()
    .replace(QUOTED_TEXT_PATTERN, '$1')
    .trim();
}
