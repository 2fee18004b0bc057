import * as fc from 'fast-check';
import { createMemoryOutput } from '../../../dev/stand-ins/memory-audio';
import { createSimulatedPlayback } from '../../../tests/support/simulated-playback';
import { createAudioScheduler } from './audio-scheduler';
import { applyPlacement, computePlacement } from './placement';
import { createChunk } from './stream-format';

const PCM_FORMAT = { codec: 'pcm' as const, header: new Uint8Array(0) };

/** A scheduler whose server, local and output clocks are equal, starting at 1 s. */
function createPlayback({ isGrouped = true, latencySeconds = 0 } = {}) {
  const clock = { nowUs: 1e6 };
  const output = {
    ...createMemoryOutput(() => (clock.nowUs * 48) / 1000),
    getLatencySeconds: () => latencySeconds,
  };
  const scheduler = createAudioScheduler({
    bufferCapacityBytes: 500_000,
    getLocalTimeUs: () => clock.nowUs,
    getDueTimeUs: (timestampUs) => timestampUs,
    isGrouped: () => isGrouped,
    onDecodeFailure: () => undefined,
  });
  scheduler.setOutput(output);

  function addAudio(startMs, endMs) {
    for (let timeMs = startMs; timeMs < endMs; timeMs += 100) {
      scheduler.addChunk(createChunk(PCM_FORMAT, timeMs * 1000, new Uint8Array(19_200)));
    }
  }
  const getRangesMs = () =>
    [...output.scheduledAudio].map(({ startFrame, endFrame }) => [startFrame / 48, endFrame / 48]);
  return { scheduler, clock, addAudio, getRangesMs };
}

describe('scheduling', () => {
  test('audio more than 2 s ahead stays encoded', async () => {
    const { scheduler, addAudio, getRangesMs } = createPlayback();
    addAudio(1500, 6000);

    await scheduler.update();

    expect(getRangesMs()).toEqual([
      [1500, 2000],
      [2000, 2500],
      [2500, 3000],
    ]);
  });

  test('a gap in the timestamps is played as silence', async () => {
    const { scheduler, addAudio, getRangesMs } = createPlayback();
    addAudio(1500, 1700);
    addAudio(1750, 2250);

    await scheduler.update();

    expect(getRangesMs()).toEqual([
      [1500, 1700],
      [1750, 2250],
    ]);
  });

  test('the latency of the device is compensated', async () => {
    const { scheduler, addAudio, getRangesMs } = createPlayback({ latencySeconds: 0.2 });
    addAudio(1500, 2000);

    await scheduler.update();

    expect(getRangesMs()).toEqual([[1300, 1800]]);
  });

  test.each([
    ['in a group loses its beginning', true, [1030, 1400]],
    ['alone keeps its beginning', false, [1030, 1530]],
  ])('late audio %s', async (_title, isGrouped, expectedRange) => {
    const { scheduler, addAudio, getRangesMs } = createPlayback({ isGrouped });
    addAudio(900, 1400);

    await scheduler.update();

    expect(getRangesMs()).toEqual([expectedRange]);
  });

  test('a clear during a decode discards its result', async () => {
    const { scheduler, addAudio, getRangesMs } = createPlayback();
    addAudio(1500, 2000);

    const update = scheduler.update();
    scheduler.clearAudio();
    await update;

    expect(getRangesMs()).toEqual([]);
  });

  test('a clear from a timestamp keeps earlier audio, and new audio continues it', async () => {
    const { scheduler, addAudio, getRangesMs } = createPlayback();
    addAudio(1500, 4000);
    await scheduler.update();

    scheduler.clearAudio(2_200_000);
    addAudio(2200, 2700);
    await scheduler.update();

    expect(getRangesMs()).toEqual([
      [1500, 2000],
      [2000, 2200],
      [2200, 2700],
    ]);
  });

  test('audio beyond twice the advertised capacity is refused', () => {
    const { addAudio } = createPlayback();

    expect(() => addAudio(1500, 8000)).toThrow('more than 1000000 bytes');
  });

  test('without an output, audio that falls due leaves the buffer', async () => {
    const { scheduler, clock, addAudio } = createPlayback();
    scheduler.setOutput(null);
    addAudio(1500, 6000);

    clock.nowUs = 7e6;
    await scheduler.update();

    expect(() => addAudio(7000, 12_000)).not.toThrow();
  });
});

describe('drift and stalls', () => {
  test('over an hour at 100 ppm, scheduling is gapless and within 1 ms of the filter', async () => {
    const playback = createSimulatedPlayback({ serverDrift: 100e-6, jitterUs: 2000 });

    await playback.playFor(3600);

    expect(playback.batches.length).toBeGreaterThan(7200);
    expect(playback.getLargestError('schedulingErrorUs')).toBeLessThan(1000);
    expect(playback.countDiscontinuities()).toBe(0);
  });

  test.each([1, 2, 3])(
    'at 30 ms of jitter, scheduling is gapless and within 1 ms while the filter settles (seed %d)',
    async (seed) => {
      const playback = createSimulatedPlayback({ serverDrift: 100e-6, jitterUs: 30_000, seed });

      await playback.playFor(180);

      expect(playback.getLargestError('schedulingErrorUs')).toBeLessThan(1000);
      expect(playback.countDiscontinuities()).toBe(0);
    },
  );

  test.each([100e-6, -100e-6])('an audio device that drifts by %d is followed', async (drift) => {
    const playback = createSimulatedPlayback({ outputDrift: drift });

    await playback.playFor(120);

    expect(playback.getLargestError('schedulingErrorUs')).toBeLessThan(1000);
  });

  test('alone, drift changes no sample', async () => {
    const playback = createSimulatedPlayback({ serverDrift: 100e-6, isGrouped: false });

    await playback.playFor(120);

    const frameCounts = playback.batches.map(({ startFrame, endFrame }) => endFrame - startFrame);
    expect(new Set(frameCounts)).toEqual(new Set([24_000]));
  });

  test('a JavaScript stall of 1 s causes no dropout, whenever it begins', async () => {
    const playback = createSimulatedPlayback();

    for (let count = 1; count <= 20; count += 1) {
      await playback.playFor(1 + count / 20);
      playback.stallFor(1);
    }

    expect(playback.countDiscontinuities()).toBe(0);
  });

  test('a stall longer than the scheduled audio causes one gap, after which timing holds', async () => {
    const playback = createSimulatedPlayback();
    await playback.playFor(5);

    playback.stallFor(4);
    await playback.playFor(15);

    expect(playback.countDiscontinuities()).toBe(1);
    expect(playback.getLargestError('schedulingErrorUs', 19)).toBeLessThan(1000);
  });
});

test.each([200, -200])('a splice of %d frames shifts a tone without a click', (addedFrameCount) => {
  const tone = new Float32Array(4800).map((_zero, index) => Math.sin(index / 50));
  const placement = { startFrame: 0, skippedFrameCount: 0, addedFrameCount, isSpliced: true };

  const samples = applyPlacement([tone], placement)[0]!;

  const steps = samples.slice(1).map((sample, index) => Math.abs(sample - samples[index]!));
  expect(samples[0]).toBe(tone[0]);
  // The tone's own largest step is 0.02.
  expect(Math.max(...steps)).toBeLessThan(0.03);
  expect(samples.subarray(1000 + addedFrameCount)).toEqual(tone.subarray(1000));
});

test('a placement never overlaps scheduled audio, and only a splice changes the speed by over 0.5%', async () => {
  const frame = fc.integer({ min: 0, max: 8000 });
  const requests = fc.record({
    frameCount: fc.integer({ min: 1, max: 4000 }),
    targetFrame: frame,
    continuationFrame: fc.option(frame),
    earliestFrame: frame,
    toleranceFrames: fc.constantFrom(4.8, 12_000),
  });

  await fc.assert(
    fc.property(requests, (request) => {
      const placement = computePlacement(request);
      const keptCount = Math.max(0, request.frameCount - placement.skippedFrameCount);
      const ramp = new Float32Array(request.frameCount).map((_zero, index) => index);
      const [samples] = applyPlacement([ramp], placement);

      expect(placement.startFrame).toBeGreaterThanOrEqual(request.earliestFrame);
      expect(samples).toHaveLength(keptCount + placement.addedFrameCount);
      if (placement.isSpliced) return;
      expect(Math.abs(samples!.length - keptCount)).toBeLessThanOrEqual(keptCount * 0.005);
      // A repeated frame makes a step of 0, and a dropped one a step of 2.
      const steps = samples!.slice(1).map((sample, index) => sample - samples![index]!);
      expect(steps.every((step) => step >= 0 && step <= 2)).toBe(true);
    }),
  );
});
