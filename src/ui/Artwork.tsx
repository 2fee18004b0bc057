import { useState } from 'react';
import { Image, StyleSheet, Text, View } from 'react-native';
import type { ImageSource } from '../platform/image';
import { DeferredImage } from './DeferredImage';
import { getInitials, getPlaceholderHue } from './placeholder';
import { usePlatform } from './platform-context';
import { useColors } from './theme';
import { radii } from './tokens';

export interface ArtworkProps {
  source: ImageSource | null;
  /** Drawn when `source` is null or fails to load. */
  fallbackSource?: ImageSource | null;
  /** Supplies the initials and the color when there is no image. */
  name: string;
  size: number;
  radius?: number;
  /** When its identity changes, images that have failed are requested again. */
  retryKey?: object;
}

const getAddress = (source: ImageSource) => ('uri' in source ? source.uri : source.cacheKey);

function ArtworkPlaceholder({ name, size }: Pick<ArtworkProps, 'name' | 'size'>) {
  const hue = getPlaceholderHue(name);
  const backgroundImage = `linear-gradient(145deg, hsl(${hue}, 42%, 33%), hsl(${(hue + 35) % 360}, 48%, 20%))`;
  return (
    <View style={[styles.placeholder, { backgroundImage }]}>
      <Text allowFontScaling={false} style={[styles.initials, { fontSize: size * 0.32 }]}>
        {getInitials(name)}
      </Text>
    </View>
  );
}

export function Artwork({
  source: preferredSource,
  fallbackSource,
  name,
  size,
  radius = radii.thumbnail,
  retryKey,
}: ArtworkProps) {
  const { CachedImage } = usePlatform();
  const backgroundColor = useColors().surfaceRaised;
  // A failed image is not requested again until its address or `retryKey` changes.
  const [failure, setFailure] = useState<{ uris: string[]; retryKey?: object }>({ uris: [] });
  const failedUris = failure.retryKey === retryKey ? failure.uris : [];
  const source = [preferredSource, fallbackSource].find(
    (candidate) => candidate && !failedUris.includes(getAddress(candidate)),
  );

  function renderContent() {
    if (source && 'asset' in source)
      return <Image source={source.asset} style={{ width: size, height: size }} />;
    if (!source) return <ArtworkPlaceholder name={name} size={size} />;
    const address = getAddress(source);
    const onError = () => setFailure({ uris: [...failedUris.slice(-1), address], retryKey });
    return 'uri' in source ? (
      <CachedImage key={address} source={source} size={size} onError={onError} />
    ) : (
      <DeferredImage key={address} source={source} size={size} onError={onError} />
    );
  }

  return (
    <View
      aria-hidden
      style={[styles.frame, { width: size, height: size, borderRadius: radius, backgroundColor }]}
    >
      {renderContent()}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { overflow: 'hidden' },
  placeholder: { flex: 1, alignItems: 'center', justifyContent: 'center' },
  initials: { color: 'rgba(255, 255, 255, 0.92)', fontWeight: '700' },
});
