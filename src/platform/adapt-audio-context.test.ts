import { adaptAudioContext, waitUntilRendering } from './adapt-audio-context';

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

test('a context that renders only some time after `resume` has started', async () => {
  const context = { currentTime: 0 };
  setTimeout(() => (context.currentTime = 0.003), 400);

  const start = waitUntilRendering(context);
  await jest.advanceTimersByTimeAsync(500);

  await expect(start).resolves.toBeUndefined();
});

test('a context that never renders is a failure', async () => {
  const failure = waitUntilRendering({ currentTime: 0 }).catch((error: unknown) => error);

  await jest.advanceTimersByTimeAsync(3000);

  expect(await failure).toEqual(new Error('The audio context rendered nothing within 3000 ms.'));
});

test('canceled audio stops and stays connected, so that the native source can finish', () => {
  const createNode = () => ({ connect: jest.fn(), disconnect: jest.fn() });
  const source = { ...createNode(), buffer: null, start: jest.fn(), stop: jest.fn() };
  const context = {
    currentTime: 0,
    destination: {},
    createGain: () => ({ ...createNode(), gain: { value: 1, setTargetAtTime: jest.fn() } }),
    createBuffer: () => ({ numberOfChannels: 1, getChannelData: () => new Float32Array(1) }),
    createBufferSource: () => source,
    decodeAudioData: jest.fn(),
  };
  const output = adaptAudioContext(context, 1, { getLatencySeconds: () => 0, close: jest.fn() });

  output.scheduleAudio([new Float32Array(1)], 48_000).cancel();

  expect(source.stop).toHaveBeenCalledWith(0);
  expect(source.disconnect).not.toHaveBeenCalled();
});
