// React Native defines this global without declaring its type.
declare const performance: { now: () => number };

/** Whole microseconds since an arbitrary origin. Every local time in this directory is on it. */
export function getLocalTimeUs(): number {
  return Math.round(performance.now() * 1000);
}
