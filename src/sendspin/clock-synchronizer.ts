import type { ClientMessage, Payload } from './messages';
import { getLocalTimeUs } from './monotonic-clock';
import { createTimeFilter, type TimeSample } from './time-filter';

const PROBES_PER_BURST = 8;
/** Ends the first burst early on a slow link: the server waits only 5 s for the state after it. */
const MAXIMUM_FIRST_BURST_DURATION_US = 1_500_000;
const REPLY_TIMEOUT_MS = 3000;
const INITIAL_BURST_COUNT = 15;
const INITIAL_BURST_INTERVAL_MS = 2000;
const STEADY_BURST_INTERVAL_MS = 8000;

interface ClockListener {
  send: (message: ClientMessage) => void;
  onBurstCompleted: () => void;
  onReplyTimeout: () => void;
}

function measureSample(reply: Payload<'server/time'>, receivedAtUs: number): TimeSample {
  const outboundUs = reply.server_received - reply.client_transmitted;
  const inboundUs = receivedAtUs - reply.server_transmitted;
  return {
    offsetUs: (outboundUs - inboundUs) / 2,
    // The filter divides by the bound, which a coarse clock can measure as 0.
    errorBoundUs: Math.max(1, (outboundUs + inboundUs) / 2),
    localTimeUs: receivedAtUs,
  };
}

/** Probes the server's clock in bursts, and gives the filter each burst's fastest round trip. */
export function createClockSynchronizer(listener: ClockListener) {
  const filter = createTimeFilter();
  let timer: ReturnType<typeof setTimeout> | undefined;
  let samples: TimeSample[] = [];
  let burstStartedAtUs = 0;
  let burstCount = 0;
  let pendingProbeTimeUs: number | null = null;

  function stop() {
    clearTimeout(timer);
    pendingProbeTimeUs = null;
  }

  function startBurst() {
    samples = [];
    burstStartedAtUs = getLocalTimeUs();
    sendProbe();
  }

  function sendProbe() {
    clearTimeout(timer);
    timer = setTimeout(() => {
      startBurst();
      listener.onReplyTimeout();
    }, REPLY_TIMEOUT_MS);
    pendingProbeTimeUs = getLocalTimeUs();
    listener.send({ type: 'client/time', payload: { client_transmitted: pendingProbeTimeUs } });
  }

  function completeBurst() {
    stop();
    filter.addSample(
      samples.reduce((best, sample) => (sample.errorBoundUs < best.errorBoundUs ? sample : best)),
    );
    burstCount += 1;
    const intervalMs =
      burstCount < INITIAL_BURST_COUNT ? INITIAL_BURST_INTERVAL_MS : STEADY_BURST_INTERVAL_MS;
    const elapsedMs = (getLocalTimeUs() - burstStartedAtUs) / 1000;
    timer = setTimeout(startBurst, Math.max(0, intervalMs - elapsedMs));
    listener.onBurstCompleted();
  }

  return {
    convertToLocalTime: filter.convertToLocalTime,
    hasEstimate: filter.hasEstimate,
    startBurst,
    stop,
    handleReply(reply: Payload<'server/time'>, receivedAtUs: number) {
      if (reply.client_transmitted !== pendingProbeTimeUs) return;
      samples.push(measureSample(reply, receivedAtUs));
      const hasTimeLeft =
        filter.hasEstimate() || receivedAtUs - burstStartedAtUs < MAXIMUM_FIRST_BURST_DURATION_US;
      if (samples.length < PROBES_PER_BURST && hasTimeLeft) sendProbe();
      else completeBurst();
    },
  };
}
