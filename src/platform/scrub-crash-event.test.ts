import * as fc from 'fast-check';
import { scrubCrashEvent } from './scrub-crash-event';

const frame = { filename: 'app:///main.jsbundle', function: 'playAlbum', lineno: 1, colno: 42 };

function createEvent(text) {
  return {
    message: text,
    user: { id: text },
    request: { url: text },
    breadcrumbs: [{ message: text }],
    extra: { text },
    tags: { text },
    contexts: { device: { name: text, model: 'Phone' }, app: { device_app_hash: text } },
    exception: {
      values: [
        { type: 'TypeError', value: text, stacktrace: { frames: [{ ...frame, vars: { text } }] } },
      ],
    },
  };
}

test('a report does not depend on any text of the user', async () => {
  await fc.assert(
    fc.property(fc.string(), (text) => {
      expect(scrubCrashEvent(createEvent(text))).toEqual(scrubCrashEvent(createEvent('')));
    }),
  );
});

test('the error type and the stack remain', () => {
  expect(scrubCrashEvent(createEvent('token'))?.exception.values).toEqual([
    { type: 'TypeError', stacktrace: { frames: [frame] } },
  ]);
});

test('an event without an exception is dropped', () => {
  expect(scrubCrashEvent({ message: 'Blue Hour' })).toBeNull();
});
