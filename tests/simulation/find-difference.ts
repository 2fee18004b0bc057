import { isDeepStrictEqual } from 'node:util';

/** Returns the path and both values of the first difference. */
export function findDifference(actual, expected, path: string): string[] {
  if (isDeepStrictEqual(actual, expected)) return [];
  if (!actual || !expected || typeof actual !== 'object' || typeof expected !== 'object') {
    const format = (value) => JSON.stringify(value ?? null).slice(0, 120);
    return [`${path} is ${format(actual)} in the app and ${format(expected)} on the server`];
  }
  return Object.keys({ ...actual, ...expected })
    .flatMap((key) => findDifference(actual[key], expected[key], `${path}.${key}`))
    .slice(0, 1);
}

/** Copies `data` through `JSON.stringify`, with `replacer` applied to each value. */
export function copyData(data: unknown, replacer?: (key: string, value) => unknown) {
  return JSON.parse(JSON.stringify(data, replacer));
}
