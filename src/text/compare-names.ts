const collator = new Intl.Collator(undefined, { numeric: true });

/** Orders names in the phone's locale, and digits by their value: "Room 2" precedes "Room 10". */
export function compareNames(first: string, second: string): number {
  return collator.compare(first, second);
}
