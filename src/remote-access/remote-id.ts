export const REMOTE_ID_LENGTH = 26;
/** 128 bits in base32 with `9` for `2`. The last character has two zero bits. */
const REMOTE_ID_PATTERN = /^[A-Z3-79]{25}[AEIMQUY4]$/;
const LINK_PATTERN = /[?&]remote_id=([^&#]*)/i;

/**
 * Returns the canonical form of a typed or pasted ID, or of the web client's link to one.
 * The digits 0, 1 and 8 are not in the alphabet and become the letters that they resemble.
 */
export function normalizeRemoteId(input: string): string {
  return (LINK_PATTERN.exec(input)?.[1] ?? input)
    .toUpperCase()
    .replace(/[\s\u00ad\u200b-\u2015\u2060\u2212\ufeff_.:·"'‘’“”<>-]/g, '')
    .replaceAll('0', 'O')
    .replaceAll('1', 'I')
    .replaceAll('8', 'B');
}

/** `text` must be normalized. */
export function isRemoteId(text: string): boolean {
  return REMOTE_ID_PATTERN.test(text);
}

/** True for a link to an ID, and for an ID in uppercase, which is not how host names are written. */
export function resemblesRemoteId(input: string): boolean {
  const isUppercase = input === input.toUpperCase() && !/[.:]/.test(input);
  return (isUppercase || LINK_PATTERN.test(input)) && isRemoteId(normalizeRemoteId(input));
}

/** Separates `remoteId` into groups of 8, 5, 5 and 8 characters. */
export function formatRemoteId(remoteId: string): string {
  return remoteId.replace(/^(.{8})(.{5})(.{5})(.{8})$/, '$1-$2-$3-$4');
}

export function abbreviateRemoteId(remoteId: string): string {
  return `${remoteId.slice(0, 4)}…`;
}
