import { useEffect } from 'react';
import {
  Easing,
  ReduceMotion,
  useSharedValue,
  withTiming,
  type SharedValue,
} from 'react-native-reanimated';
import { getPositionSeconds, type PositionAnchor } from '../../connection/now-playing';
import { usePlatform } from '../../ui/platform-context';

/** The played fraction, from 0 to 1. It advances on the UI thread, with no React commit. */
export function useProgress({
  elapsedSeconds,
  measuredAt,
  rate,
  durationSeconds,
}: PositionAnchor): SharedValue<number> {
  const { appLifecycle } = usePlatform();
  const progress = useSharedValue(0);

  useEffect(() => {
    function startAnimation() {
      if (!durationSeconds) {
        progress.set(0);
        return;
      }
      const position = getPositionSeconds(
        { elapsedSeconds, measuredAt, rate, durationSeconds },
        Date.now(),
      );
      progress.set(position / durationSeconds);
      if (rate === 0) return;
      progress.set(
        withTiming(1, {
          duration: ((durationSeconds - position) / rate) * 1000,
          easing: Easing.linear,
          // Reduce Motion would jump to the end, but this movement is the information.
          reduceMotion: ReduceMotion.Never,
        }),
      );
    }

    startAnimation();
    // The animation's clock stops while the device sleeps, and the music does not.
    return appLifecycle.subscribe((isActive) => {
      if (isActive) startAnimation();
    });
  }, [appLifecycle, progress, elapsedSeconds, measuredAt, rate, durationSeconds]);

  return progress;
}
