import { useEffect, useEffectEvent, useState } from 'react';
import { getPositionSeconds, type PositionAnchor } from '../../connection/now-playing';

/** Timers can fire slightly early, which would show the same value twice. */
const TIMER_MARGIN_MS = 10;

/**
 * The position in seconds. The component renders again only when playback reaches the position
 * that `getNextUpdate` returns for the current one, or never when that is undefined.
 */
export function usePosition(
  { elapsedSeconds, measuredAt, rate, durationSeconds }: PositionAnchor,
  getNextUpdate: (positionSeconds: number) => number | undefined,
): number {
  const [now, setNow] = useState(Date.now);
  const position = getPositionSeconds({ elapsedSeconds, measuredAt, rate, durationSeconds }, now);
  const getNextPosition = useEffectEvent(() => getNextUpdate(position));

  useEffect(() => {
    const nextPosition = getNextPosition();
    if (rate === 0 || nextPosition === undefined) return;
    if (durationSeconds !== null && nextPosition > durationSeconds) return;
    const reachedAt = measuredAt + ((nextPosition - elapsedSeconds) / rate) * 1000;
    const delayMs = Math.max(0, reachedAt - Date.now()) + TIMER_MARGIN_MS;
    const timer = setTimeout(() => setNow(Date.now()), delayMs);
    return () => clearTimeout(timer);
  }, [now, elapsedSeconds, measuredAt, rate, durationSeconds]);

  return position;
}
