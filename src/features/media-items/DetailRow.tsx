import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

/** Keeps a row of a detail screen clear of a notch at either side. Only the header extends under it. */
export function DetailRow({ children }: { children: ReactNode }) {
  const { left, right } = useSafeAreaInsets();
  return <View style={{ paddingLeft: left, paddingRight: right }}>{children}</View>;
}
