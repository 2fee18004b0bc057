import * as fc from 'fast-check';

type Path = string[];

/** Values that have broken decoders: limits of numbers, inherited keys, a lone surrogate. */
const EDGE_VALUES = [
  null,
  '',
  -1,
  0.5,
  1e308,
  '__proto__',
  'constructor',
  '\ud800',
  '%',
  [],
  {},
  [null],
];

/** Undefined removes the field. */
const replacements = fc.oneof(
  fc.constantFrom(undefined, ...EDGE_VALUES),
  fc.jsonValue({ maxDepth: 2 }),
);

function listPaths(value: unknown, path: Path = []): Path[] {
  if (value === null || typeof value !== 'object') return [path];
  return [
    path,
    ...Object.entries(value).flatMap(([key, field]) => listPaths(field, [...path, key])),
  ];
}

function replaceAtPath(value, [key, ...remainingPath]: Path, replacement: unknown) {
  if (key === undefined) return replacement ?? null;
  const field =
    remainingPath.length > 0 ? replaceAtPath(value[key], remainingPath, replacement) : replacement;
  return Object.assign(Array.isArray(value) ? [...value] : { ...value }, { [key]: field });
}

/** Copies of `value` with one field, at any depth, removed or replaced. */
export function mutateJson(value: unknown): fc.Arbitrary<unknown> {
  const paths = listPaths(value);
  return fc
    .tuple(fc.nat(paths.length - 1), replacements)
    .map(([index, replacement]) =>
      JSON.parse(JSON.stringify(replaceAtPath(value, paths[index], replacement))),
    );
}

/** Copies of `text` with a range, up to the whole remainder, replaced by a few characters. */
export function mutateText(text: string): fc.Arbitrary<string> {
  const insertions = fc.oneof(
    fc.constantFrom('', ' ', '%', '/', ':', '@', '#', '?', '[', '"', '\\', '\n', '\ud800'),
    fc.string({ unit: 'binary', maxLength: 3 }),
  );
  return fc
    .tuple(fc.nat(text.length), fc.constantFrom(0, 1, 3, text.length), insertions)
    .map(
      ([start, length, insertion]) => text.slice(0, start) + insertion + text.slice(start + length),
    );
}

/** Mutations of JSON text, of which some are still valid JSON. */
export function mutateJsonText(text: string): fc.Arbitrary<string> {
  return fc.oneof(
    { arbitrary: mutateText(text), weight: 1 },
    { arbitrary: mutateJson(JSON.parse(text)).map((value) => JSON.stringify(value)), weight: 3 },
  );
}
