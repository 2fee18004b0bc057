import { useEffect, useEffectEvent, useState } from 'react';
import { Image } from 'react-native';
import type { DeferredImageSource } from '../platform/image';

interface DeferredImageProps {
  source: DeferredImageSource;
  size: number;
  onError: () => void;
}

/** Uses `Image`, because the Android loader behind `CachedImage` (Coil 2) reads no data URI. */
export function DeferredImage({ source, size, onError }: DeferredImageProps) {
  const [uri, setUri] = useState<string>();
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

  if (uri === undefined) return null;
  return (
    <Image
      testID="deferred-image"
      source={{ uri }}
      style={{ width: size, height: size }}
      onError={onError}
    />
  );
}
