import * as v from 'valibot';

const optionalText = v.fallback(v.optional(v.string()), undefined);
const optionalNumber = v.fallback(v.optional(v.number()), undefined);
const optionalFlag = v.fallback(v.optional(v.boolean()), undefined);

function createAllowlistSchema<Entries extends v.ObjectEntries>(entries: Entries) {
  return v.fallback(v.optional(v.object(entries)), undefined);
}

const frameSchema = v.object({
  filename: optionalText,
  abs_path: optionalText,
  function: optionalText,
  lineno: optionalNumber,
  colno: optionalNumber,
  in_app: optionalFlag,
});

// An exception's `value` is its message, which can quote an address, a name or a title.
const exceptionSchema = v.object({
  type: optionalText,
  mechanism: createAllowlistSchema({ type: v.string(), handled: optionalFlag }),
  stacktrace: createAllowlistSchema({ frames: v.array(frameSchema) }),
});

const eventSchema = v.object({
  event_id: optionalText,
  timestamp: optionalNumber,
  platform: optionalText,
  level: v.fallback(v.optional(v.picklist(['fatal', 'error'])), undefined),
  release: optionalText,
  dist: optionalText,
  environment: optionalText,
  exception: v.object({ values: v.array(exceptionSchema) }),
  contexts: createAllowlistSchema({
    os: createAllowlistSchema({ name: optionalText, version: optionalText }),
    device: createAllowlistSchema({ model: optionalText }),
  }),
});

/** Keeps only the listed fields of a Sentry event. Returns null for an event with no exception. */
export function scrubCrashEvent(event: unknown) {
  const result = v.safeParse(eventSchema, event);
  return result.success ? { ...result.output, type: undefined } : null;
}
