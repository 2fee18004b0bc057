import { getLocalTimeUs } from '../../../src/sendspin/monotonic-clock';
import { waitUntil } from '../wait-until';
import { startSendspinServer } from './real-server';
import { launchWebAudio } from './web-audio';

const SAMPLE_RATE = 48_000;
const SIGNAL_FRAME_COUNT = 3 * SAMPLE_RATE;
/** An encoder holds back its last block, so the server is given more than is checked. */
const PUSHED_FRAME_COUNT = SIGNAL_FRAME_COUNT + SAMPLE_RATE / 2;
const LEAD_FRAME_COUNT = SAMPLE_RATE / 2;

/** The left sample holds the low 15 bits of the frame's index, and the right one the rest. */
const getIndexFrame = (index) => [index & 0x7fff, index >> 15];
const getToneFrame = (index) =>
  [437, 659].map((hertz) => 16_000 * Math.sin((2 * Math.PI * hertz * index) / SAMPLE_RATE));

let server;
let webAudio;

beforeAll(async () => {
  [server, webAudio] = await Promise.all([startSendspinServer(), launchWebAudio()]);
});

afterAll(() => Promise.all([server.stop(), webAudio.close()]));

/** Returns the server time of the signal's first frame, once the signal has arrived. */
async function pushSignal(player, getFrame, firstIndex = 0) {
  const frames = Array.from({ length: PUSHED_FRAME_COUNT }, (_, index) =>
    getFrame(firstIndex + index),
  );
  const pcm = Buffer.from(Int16Array.from(frames.flat()).buffer).toString('base64');
  const playTimeUs = await player.runCommand('push_audio', { pcm });
  const endTimeUs = playTimeUs + (SIGNAL_FRAME_COUNT / SAMPLE_RATE) * 1e6;
  await waitUntil(() => expect(player.chunks.at(-1).timestampUs).toBeGreaterThan(endTimeUs));
  return playTimeUs;
}

async function startStream(codec) {
  const player = await server.connectPlayer({ codecs: [...new Set([codec, 'pcm'])] });
  await player.runCommand('start_stream');
  return player;
}

/** The rendered channels, from the frame at `playTimeUs` on. */
async function renderSignal(chunks, playTimeUs) {
  const originUs = playTimeUs - (LEAD_FRAME_COUNT / SAMPLE_RATE) * 1e6;
  const frameCount = LEAD_FRAME_COUNT + SIGNAL_FRAME_COUNT;
  const channels = await webAudio.renderChunks(chunks, originUs, frameCount);
  return channels.map((samples) => samples.subarray(LEAD_FRAME_COUNT));
}

/** Chromium scales a positive 16-bit sample by 1 / 32,767. */
function countWrongFrames([left, right], firstIndex = 0) {
  const readIndex = (index) =>
    Math.round(left[index] * 32_767) + (Math.round(right[index] * 32_767) << 15);
  return left.filter((_sample, index) => readIndex(index) !== firstIndex + index).length;
}

function findLargestDifference(actual, expected) {
  return actual.reduce(
    (largest, sample, index) => Math.max(largest, Math.abs(sample - expected[index])),
    0,
  );
}

test('an unknown phone pairs and becomes a player', async () => {
  const player = await server.connectPlayer();

  expect(player.events).toEqual(['ready']);
  expect(player.errors).toEqual([]);
});

test('a paired phone reconnects under the same id without pairing again', async () => {
  const first = await server.connectPlayer();
  first.connection.close('restart');

  const second = await server.connectPlayer({ secureStore: first.secureStore, pair: undefined });

  expect(second.clientId).toBe(first.clientId);
  expect(second.events).toEqual(['ready']);
});

test('a phone that has lost its long-term key pairs again', async () => {
  const first = await server.connectPlayer();
  first.connection.close('restart');
  const record = JSON.parse(await first.secureStore.get('sendspin.identity'));
  await first.secureStore.set('sendspin.identity', JSON.stringify({ ...record, pairings: [] }));

  const second = await server.connectPlayer({ secureStore: first.secureStore });

  expect(second.clientId).toBe(first.clientId);
  expect(second.events).toEqual(['ready']);
});

test('a volume command is applied and reported back', async () => {
  const player = await server.connectPlayer();

  await player.runCommand('set_volume', { volume: 35 });

  await waitUntil(async () => expect(await player.runCommand('get_volume')).toBe(35));
  expect(player.state.volume).toBe(35);
});

test('a server time converts to a local time within the request that read it', async () => {
  const player = await server.connectPlayer();

  const requestTimeUs = getLocalTimeUs();
  const localTimeUs = player.connection.convertToLocalTime(await player.runCommand('get_time'));

  // The margin only has to separate the two clocks' origins, which are seconds apart.
  expect(localTimeUs).toBeGreaterThan(requestTimeUs - 100_000);
  expect(localTimeUs).toBeLessThan(getLocalTimeUs() + 100_000);
});

test.each(['pcm', 'flac'])(
  'a known signal in %s renders sample-exact and on time',
  async (codec) => {
    const player = await startStream(codec);

    const playTimeUs = await pushSignal(player, getIndexFrame);

    expect(player.chunks[0].format.codec).toBe(codec);
    expect(countWrongFrames(await renderSignal(player.chunks, playTimeUs))).toBe(0);
  },
);

test('Opus rendered in batches is within -80 dBFS of a continuous decode', async () => {
  const player = await startStream('opus');
  await pushSignal(player, getToneFrame);

  const rendered = await renderSignal(player.chunks, player.chunks[0].timestampUs);

  const continuous = await webAudio.decodeContinuously(player.chunks);
  expect(findLargestDifference(rendered[0], continuous[0])).toBeLessThan(1e-4);
  expect(findLargestDifference(rendered[1], continuous[1])).toBeLessThan(1e-4);
});

test('Opus renders in phase with the source signal', async () => {
  const player = await startStream('opus');

  const [left] = await renderSignal(player.chunks, await pushSignal(player, getToneFrame));

  const source = left.map((_sample, index) => getToneFrame(index)[0] / 32_768);
  // The encoder needs 100 ms to settle. An offset of 2 frames would differ by 0.055.
  expect(findLargestDifference(left.subarray(4800), source.subarray(4800))).toBeLessThan(0.05);
});

test('after a seek, only audio from the new position renders', async () => {
  const player = await startStream('flac');
  await pushSignal(player, getIndexFrame);

  await player.runCommand('clear_stream');
  await waitUntil(() => expect(player.events).toContain('streamClear'));
  const playTimeUs = await pushSignal(player, getIndexFrame, 1_000_000);

  expect(countWrongFrames(await renderSignal(player.chunks, playTimeUs), 1_000_000)).toBe(0);
});

test('stopping the group ends the stream and keeps the connection', async () => {
  const player = await startStream('pcm');
  await pushSignal(player, getIndexFrame);

  await player.runCommand('stop_stream');

  await waitUntil(() => expect(player.events).toEqual(['ready', 'streamStart', 'streamEnd']));
  expect(player.errors).toEqual([]);
});
