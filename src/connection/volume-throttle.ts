const SEND_INTERVAL_MS = 200;

type Send = () => Promise<void>;

/**
 * Runs at most one `send` every 200 ms. The first runs at once. Of those that arrive during an
 * interval only the last runs, and all of them settle with its result.
 */
export function createVolumeThrottle(): (send: Send) => Promise<void> {
  let intervalEnd: Promise<void> | null = null;
  let deferredResult: Promise<void> | null = null;
  let latestSend: Send;

  function sendLatest(): Promise<void> {
    deferredResult = null;
    intervalEnd = new Promise((resolve) =>
      setTimeout(() => {
        intervalEnd = null;
        resolve();
      }, SEND_INTERVAL_MS),
    );
    return latestSend();
  }

  return (send) => {
    latestSend = send;
    deferredResult ??= intervalEnd?.then(sendLatest) ?? null;
    return deferredResult ?? sendLatest();
  };
}
