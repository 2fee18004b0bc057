import { createClockSynchronizer } from './clock-synchronizer';
import { getLocalTimeUs } from './monotonic-clock';

const ROUND_TRIP_MS = 600;

/** Returns the bursts that complete during two minutes on a slow link. */
function recordBursts() {
  const bursts: { probeCount: number; endTimeUs: number }[] = [];
  let probeCount = 0;
  const synchronizer = createClockSynchronizer({
    send() {
      probeCount += 1;
      const timeUs = getLocalTimeUs();
      const reply = {
        client_transmitted: timeUs,
        server_received: timeUs,
        server_transmitted: timeUs,
      };
      setTimeout(() => synchronizer.handleReply(reply, getLocalTimeUs()), ROUND_TRIP_MS);
    },
    onBurstCompleted() {
      bursts.push({ probeCount, endTimeUs: getLocalTimeUs() });
      probeCount = 0;
    },
    onReplyTimeout: () => undefined,
  });
  synchronizer.startBurst();
  jest.advanceTimersByTime(120_000);
  synchronizer.stop();
  return bursts;
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

test('on a slow link, only the first burst has fewer than 8 probes', () => {
  const [firstCount, ...laterCounts] = recordBursts().map(({ probeCount }) => probeCount);

  expect(firstCount).toBe(3);
  expect(new Set(laterCounts)).toEqual(new Set([8]));
});

test('on a slow link, bursts are at most 10 s apart', () => {
  const [previousBurst, lastBurst] = recordBursts().slice(-2);

  expect(lastBurst!.endTimeUs - previousBurst!.endTimeUs).toBeLessThanOrEqual(10e6);
});
