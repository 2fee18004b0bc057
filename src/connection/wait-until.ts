type Subscribe = (listener: () => void) => () => void;

/** Tests `isMet` now and at each notification. Resolves to false when `timeoutMs` passes first. */
export function waitUntil(
  subscribe: Subscribe,
  isMet: () => boolean,
  timeoutMs: number,
): Promise<boolean> {
  if (isMet()) return Promise.resolve(true);
  return new Promise((resolve) => {
    const timer = setTimeout(() => resolveWait(false), timeoutMs);
    const unsubscribe = subscribe(() => {
      if (isMet()) resolveWait(true);
    });
    function resolveWait(result: boolean) {
      clearTimeout(timer);
      unsubscribe();
      resolve(result);
    }
  });
}
