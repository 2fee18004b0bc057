import { createMemoryOutput } from '../../dev/stand-ins/memory-audio';
import { SAMPLE_RATE } from '../../src/platform/audio';
import { createAudioScheduler } from '../../src/sendspin/audio/audio-scheduler';
import { createChunk } from '../../src/sendspin/audio/stream-format';
import { createTimeFilter } from '../../src/sendspin/time-filter';

const CHUNK_FRAME_COUNT = 4800;
const CHUNK_DURATION_US = 100_000;
const RENDER_BLOCK_FRAME_COUNT = 480;
const SERVER_ORIGIN_US = 5e9;
const SEND_AHEAD_US = 10e6;
const BURST_INTERVAL_US = 8e6;

/** Later than the end of any splice's crossfade. */
const AFTER_SPLICE_INDEX = 1500;

/** A linear congruential generator of numbers from 0 to 1. */
export function createRandom(seed: number) {
  let state = seed;
  return () => (state = (state * 1_664_525 + 1_013_904_223) % 2 ** 32) / 2 ** 32;
}

/** A FLAC stream in which each chunk is only its 4-byte index, so that an hour costs little. */
function createIndexedFormat() {
  const header = new Uint8Array(42);
  new DataView(header.buffer).setUint16(10, CHUNK_FRAME_COUNT);
  return { codec: 'flac' as const, header };
}

interface SimulationOptions {
  /** How much faster than the phone's clock the server's runs. */
  serverDrift?: number;
  /** How much faster than the phone's clock its audio device runs. */
  outputDrift?: number;
  /** Each direction of each probe takes 1 ms plus a uniform share of this. */
  jitterUs?: number;
  isGrouped?: boolean;
  seed?: number;
}

/** The time filter and the scheduler, between a simulated server and a simulated audio device. */
export function createSimulatedPlayback({
  serverDrift = 0,
  outputDrift = 0,
  jitterUs = 0,
  isGrouped = true,
  seed = 1,
}: SimulationOptions = {}) {
  const { floor, abs } = Math;
  const getRandom = createRandom(seed);
  const filter = createTimeFilter();
  const format = createIndexedFormat();
  /** Each sample is its index in the decoded batch, so the output shows which frame plays when. */
  const ramp = new Float32Array(SAMPLE_RATE).map((_zero, index) => index);
  const outputRate = (SAMPLE_RATE * (1 + outputDrift)) / 1e6;
  const firstTimestampUs = SERVER_ORIGIN_US + 500_000;
  let nowUs = 0;
  let nextBurstUs = 0;
  let chunkCount = 0;
  let decodedTimestampUs = 0;

  const getServerTime = (localUs: number) => SERVER_ORIGIN_US + localUs * (1 + serverDrift);
  const getTrueLocalTime = (serverUs: number) => (serverUs - SERVER_ORIGIN_US) / (1 + serverDrift);
  const getCurrentFrame = () =>
    floor((nowUs * outputRate) / RENDER_BLOCK_FRAME_COUNT) * RENDER_BLOCK_FRAME_COUNT;

  const batches: {
    timeUs: number;
    startFrame: number;
    endFrame: number;
    isSpliced: boolean;
    /** From the filter's prediction at the time of scheduling: the larger of the batch's two ends. */
    schedulingErrorUs: number;
    /** Of that prediction, from the true time. */
    filterErrorUs: number;
  }[] = [];

  const scheduler = createAudioScheduler({
    bufferCapacityBytes: 100_000,
    getLocalTimeUs: () => nowUs,
    getDueTimeUs: filter.convertToLocalTime,
    isGrouped: () => isGrouped,
    onDecodeFailure: () => undefined,
  });
  scheduler.setOutput({
    ...createMemoryOutput(getCurrentFrame),
    decodeFile(file) {
      const indexBytes = new DataView(file, format.header.length);
      decodedTimestampUs = firstTimestampUs + indexBytes.getUint32(0, true) * CHUNK_DURATION_US;
      return Promise.resolve([ramp.subarray(0, (indexBytes.byteLength / 4) * CHUNK_FRAME_COUNT)]);
    },
    scheduleAudio([samples], startFrame) {
      const predictedUs = filter.convertToLocalTime(decodedTimestampUs);
      const getErrorUs = (index: number) => {
        const timestampUs = decodedTimestampUs + (samples![index]! * 1e6) / SAMPLE_RATE;
        return abs((startFrame + index) / outputRate - filter.convertToLocalTime(timestampUs));
      };
      // Until its crossfade ends, a splice still contains the audio at the previous position.
      const speed = (samples![AFTER_SPLICE_INDEX]! - samples![0]!) / AFTER_SPLICE_INDEX;
      const isSpliced = abs(speed - 1) > 0.005;
      batches.push({
        timeUs: predictedUs,
        startFrame,
        endFrame: startFrame + samples!.length,
        isSpliced,
        schedulingErrorUs: Math.max(
          getErrorUs(isSpliced ? AFTER_SPLICE_INDEX : 0),
          getErrorUs(samples!.length - 1),
        ),
        filterErrorUs: abs(predictedUs - getTrueLocalTime(decodedTimestampUs)),
      });
      return { stopAt: () => undefined, cancel: () => undefined };
    },
  });

  function runBurst() {
    const probes = Array.from({ length: 8 }, () => {
      const outboundUs = 1000 + getRandom() * jitterUs;
      const inboundUs = 1000 + getRandom() * jitterUs;
      return {
        offsetUs: getServerTime(nowUs) - nowUs + (outboundUs - inboundUs) / 2,
        errorBoundUs: (outboundUs + inboundUs) / 2,
        localTimeUs: nowUs,
      };
    });
    filter.addSample(probes.sort((first, second) => first.errorBoundUs - second.errorBoundUs)[0]!);
    nextBurstUs = nowUs + (nowUs < 30e6 ? 2e6 : BURST_INTERVAL_US);
  }

  function sendChunks() {
    const getTimestampUs = () => firstTimestampUs + chunkCount * CHUNK_DURATION_US;
    for (; getTimestampUs() < getServerTime(nowUs) + SEND_AHEAD_US; chunkCount += 1) {
      const data = new Uint8Array(Uint32Array.of(chunkCount).buffer);
      scheduler.addChunk(createChunk(format, getTimestampUs(), data));
    }
  }

  return {
    batches,

    async playFor(durationSeconds: number) {
      const endUs = nowUs + durationSeconds * 1e6;
      while (nowUs < endUs) {
        if (nowUs >= nextBurstUs) runBurst();
        sendChunks();
        await scheduler.update();
        nowUs += scheduler.getUpdateIntervalMs() * 1000 + getRandom() * 4000;
      }
    },

    /** Time passes and the audio device runs, but no JavaScript does. */
    stallFor: (durationSeconds: number) => void (nowUs += durationSeconds * 1e6),

    countSplices: () => batches.filter((batch) => batch.isSpliced).length,

    countDiscontinuities: () =>
      batches.filter(
        (batch, index) => index > 0 && batch.startFrame !== batches[index - 1]!.endFrame,
      ).length,

    /** The protocol allows 10 s to settle. */
    getLargestError: (name: 'schedulingErrorUs' | 'filterErrorUs', settlingSeconds = 10) =>
      batches
        .filter((batch) => batch.timeUs > settlingSeconds * 1e6)
        .reduce((largest, batch) => Math.max(largest, batch[name]), 0),
  };
}
