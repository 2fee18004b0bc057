import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { SafeAreaInsetsContext, useSafeAreaInsets } from 'react-native-safe-area-context';
import { useIsOffline } from '../../connection/session-context';
import { spacing } from '../../ui/tokens';
import { ConnectionBanner } from './ConnectionBanner';

/** Shows the offline banner above `children`. The banner then takes over the top safe area. */
export function ConnectionBannerLayout({ children }: { children: ReactNode }) {
  const insets = useSafeAreaInsets();
  const isOffline = useIsOffline();
  return (
    <View style={styles.layout}>
      {isOffline && (
        <View
          style={{
            paddingTop: insets.top + spacing.xs,
            paddingBottom: spacing.xs,
            paddingHorizontal: insets.left + 14,
          }}
        >
          <ConnectionBanner />
        </View>
      )}
      <SafeAreaInsetsContext value={isOffline ? { ...insets, top: 0 } : insets}>
        {children}
      </SafeAreaInsetsContext>
    </View>
  );
}

const styles = StyleSheet.create({ layout: { flex: 1 } });
