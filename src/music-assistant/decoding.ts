import * as v from 'valibot';
import { ProtocolError } from './errors';

/** A field that decodes to null when it is absent, null or of another type. */
export function allowMissing<Schema extends v.GenericSchema>(schema: Schema) {
  return v.fallback(v.nullable(schema), null) as v.GenericSchema<
    unknown,
    v.InferOutput<Schema> | null
  >;
}

export const optionalString = allowMissing(v.string());
export const optionalNumber = allowMissing(v.number());
export const optionalBoolean = allowMissing(v.boolean());

/** Decodes each element on its own and omits the malformed ones. A non-array gives no elements. */
export function decodeList<Output>(
  schema: v.GenericSchema<unknown, Output>,
  input: unknown,
): Output[] {
  if (!Array.isArray(input)) return [];
  const outputs: Output[] = [];
  for (const element of input) {
    const result = v.safeParse(schema, element);
    if (result.success) outputs.push(result.output);
  }
  return outputs;
}

/** A list field that follows the rules of `decodeList`. */
export function createListSchema<Output>(schema: v.GenericSchema<unknown, Output>) {
  return v.pipe(
    v.optional(v.unknown(), null),
    v.transform((input) => decodeList(schema, input)),
  );
}

export const stringList = createListSchema(v.string());

/** Decodes a value that the caller cannot do without. The error never quotes the input. */
export function decodeValue<Output>(
  schema: v.GenericSchema<unknown, Output>,
  input: unknown,
): Output {
  const result = v.safeParse(schema, input);
  if (result.success) return result.output;
  const [issue] = result.issues;
  throw new ProtocolError(
    `Expected ${issue.expected ?? issue.type} at "${v.getDotPath(issue) ?? 'result'}".`,
  );
}
