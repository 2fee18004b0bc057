import * as v from 'valibot';

export interface PageRange {
  offset: number;
  limit: number;
}

export interface Page<Item> {
  /** A malformed element is null, so that every other element keeps its index. */
  items: (Item | null)[];
  isLastPage: boolean;
}

/** Decodes the reply to a request for `range`. A reply shorter than `range.limit` ends the list. */
export function decodePage<Item>(
  schema: v.GenericSchema<unknown, Item>,
  input: unknown,
  range: PageRange,
): Page<Item> {
  const elements: unknown[] = Array.isArray(input) ? input : [];
  const items = elements.map((element) => {
    const result = v.safeParse(schema, element);
    return result.success ? result.output : null;
  });
  return { items, isLastPage: elements.length < range.limit };
}
