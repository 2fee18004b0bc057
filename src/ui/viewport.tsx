import { createContext, use, useState, type ReactNode } from 'react';
import { Dimensions, StyleSheet, View } from 'react-native';

interface Viewport {
  width: number;
  height: number;
}

const SHORT_VIEWPORT_HEIGHT = 480;
const NARROW_VIEWPORT_WIDTH = 375;

const ViewportContext = createContext<Viewport>({ width: 0, height: 0 });

/** Measures the area that the app draws in. */
export function ViewportProvider({ children }: { children: ReactNode }) {
  const [viewport, setViewport] = useState<Viewport>(() => Dimensions.get('window'));
  return (
    <View style={styles.root} onLayout={(event) => setViewport(event.nativeEvent.layout)}>
      <ViewportContext value={viewport}>{children}</ViewportContext>
    </View>
  );
}

export function useViewport(): Viewport {
  return use(ViewportContext);
}

/** True on a phone in landscape. */
export function useIsShortViewport(): boolean {
  const { width, height } = useViewport();
  return height < SHORT_VIEWPORT_HEIGHT && width > height;
}

/** True on a small phone in portrait. */
export function useIsNarrowViewport(): boolean {
  return useViewport().width < NARROW_VIEWPORT_WIDTH;
}

const styles = StyleSheet.create({ root: { flex: 1, overflow: 'hidden' } });
