import * as fc from 'fast-check';
import { portableCryptography } from '../../dev/stand-ins/portable-cryptography';
import { nodeCryptography } from '../../tests/support/node-cryptography';
import { ProtocolError } from './errors';
import { createFrameAssembler } from './frames';
import { decodeServerMessage } from './messages';
import { decodePairingToken, encodePairingToken, getPskId, SENTINEL_PSK } from './pre-shared-keys';
import { createTimeFilter } from './time-filter';

const defineBytes = (length: number) => fc.uint8Array({ minLength: length, maxLength: length });

test('the sentinel PSK has its published id', () => {
  expect(getPskId(SENTINEL_PSK.key)).toBe('GFsV9tLaSQm9HcFWpKsgYQOr7wFTvNUtkmFwuVz3zoo');
});

test('a pairing token has no digit 2 and decodes to its PSK', async () => {
  await fc.assert(
    fc.property(defineBytes(32), defineBytes(32), (publicKey, psk) => {
      const token = encodePairingToken(publicKey, psk);

      expect(token).toMatch(/^SP:0[A-Z3-79]+$/);
      expect(decodePairingToken(token).pairingPsk).toEqual(psk);
    }),
  );
});

test('the native cipher adapter agrees with an independent implementation', async () => {
  const parameterSets = fc.record({
    key: defineBytes(32),
    nonce: defineBytes(12),
    associatedData: fc.option(defineBytes(32), { nil: undefined }),
  });

  await fc.assert(
    fc.property(parameterSets, fc.uint8Array(), (parameters, plaintext) => {
      const ciphertext = portableCryptography.encrypt(parameters, plaintext);

      expect([...nodeCryptography.encrypt(parameters, plaintext)]).toEqual([...ciphertext]);
      expect([...nodeCryptography.decrypt(parameters, ciphertext)]).toEqual([...plaintext]);
    }),
  );
});

test('any text decodes, is ignored, or is a protocol error', async () => {
  const types = fc.constantFrom('stream/start', 'server/time', 'server/command', 'constructor');
  const envelopes = fc.record({ type: types, payload: fc.jsonValue() });
  const texts = fc.oneof(
    fc.string(),
    envelopes.map((envelope) => JSON.stringify(envelope)),
  );

  await fc.assert(
    fc.property(texts, (text) => {
      try {
        decodeServerMessage(text);
        return true;
      } catch (error) {
        return error instanceof ProtocolError;
      }
    }),
  );
});

test.each([
  ['flagged', true, (isFirst, isLast) => [1, (isFirst ? 2 : 0) | (isLast ? 1 : 0)]],
  ['legacy', false, (_isFirst, isLast) => [isLast ? 3 : 2]],
])('%s fragments reassemble however a frame is split', async (_name, hasFlags, createHeader) => {
  await fc.assert(
    fc.property(fc.array(fc.uint8Array({ minLength: 1 }), { minLength: 2 }), (parts) => {
      const assembleFrame = createFrameAssembler(hasFlags);

      const results = parts.map((part, index) =>
        assembleFrame(
          Uint8Array.of(...createHeader(index === 0, index === parts.length - 1), ...part),
        ),
      );

      expect(results.filter(Boolean)).toEqual([
        Uint8Array.from(parts.flatMap((part) => [...part])),
      ]);
    }),
  );
});

test.each([
  ['a continuation without a beginning', [[1, 0, 9]]],
  [
    'two beginnings',
    [
      [1, 2, 4],
      [1, 2, 4],
    ],
  ],
  [
    'a whole frame between fragments',
    [
      [1, 2, 4],
      [4, 0],
    ],
  ],
  ['a reserved flag', [[1, 6, 4]]],
])('%s is a protocol error', (_title, frames) => {
  const assembleFrame = createFrameAssembler(true);

  expect(() => frames.map((frame) => assembleFrame(Uint8Array.from(frame)))).toThrow(ProtocolError);
});

describe('the time filter', () => {
  function createTrainedFilter() {
    const filter = createTimeFilter();
    for (let localTimeUs = 0; localTimeUs < 100e6; localTimeUs += 2e6) {
      filter.addSample({ localTimeUs, offsetUs: 7e6 + localTimeUs * 100e-6, errorBoundUs: 1000 });
    }
    return filter;
  }

  test('extrapolates a constant drift', () => {
    const serverTimeUs = 200e6 + 7e6 + 20_000;

    expect(createTrainedFilter().convertToLocalTime(serverTimeUs)).toBeCloseTo(200e6, -1);
  });

  test('starts again when the local clock has paused in sleep', () => {
    const filter = createTrainedFilter();

    filter.addSample({ localTimeUs: 102e6, offsetUs: 67e6, errorBoundUs: 1000 });

    expect(filter.convertToLocalTime(170e6)).toBe(103e6);
  });
});
