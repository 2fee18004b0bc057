/** The first letter or digit of the first two words, in any script. */
export function getInitials(name: string): string {
  const initials = name.split(/\s+/).flatMap((word) => /[\p{L}\p{N}]/u.exec(word)?.[0] ?? []);
  return initials.slice(0, 2).join('').toUpperCase() || '♪';
}

/** A hue from 0 to 359 that is always the same for `name`. */
export function getPlaceholderHue(name: string): number {
  let hue = 0;
  for (let index = 0; index < name.length; index += 1)
    hue = (hue * 31 + name.charCodeAt(index)) % 360;
  return hue;
}
