import { useEffect, useEffectEvent, useState } from 'react';
import { Animated } from 'react-native';
import type { DeferredImageSource } from '../platform/image';

const FADE_DURATION_MS = 180;

interface DeferredImageProps {
  source: DeferredImageSource;
  size: number;
  onError: () => void;
}

/** Uses `Image`, because the Android loader behind `CachedImage` (Coil 2) reads no data URI. */
export function DeferredImage({ source, size, onError }: DeferredImageProps) {
  const [uri, setUri] = useState<string>();
  const [opacity] = useState(() => new Animated.Value(0));
  const reportError = useEffectEvent(onError);
  const { loadDataUri } = source;

  useEffect(() => {
    if (uri !== undefined) return;
    const controller = new AbortController();
    loadDataUri(controller.signal).then(setUri, () => {
      if (!controller.signal.aborted) reportError();
    });
    return () => controller.abort();
  }, [loadDataUri, uri]);

  function fadeIn() {
    Animated.timing(opacity, {
      toValue: 1,
      duration: FADE_DURATION_MS,
      useNativeDriver: true,
    }).start();
  }

  if (uri === undefined) return null;
  return (
    <Animated.Image
      testID="deferred-image"
      source={{ uri }}
      style={{ width: size, height: size, opacity }}
      fadeDuration={0}
      onLoad={fadeIn}
      onError={onError}
    />
  );
}
