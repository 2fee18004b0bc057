import KeyRound from 'lucide-react-native/icons/key-round';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { SafeAreaInsetsContext, useSafeAreaInsets } from 'react-native-safe-area-context';
import { useConnectionStatus, useIsOffline, useSession } from '../../connection/session-context';
import { useNavigator } from '../../navigation/navigator';
import { t } from '../../text/translate';
import { Banner } from '../../ui/Banner';
import { spacing } from '../../ui/tokens';

function ConnectionBanner() {
  const session = useSession();
  const navigator = useNavigator();

  if (useConnectionStatus() === 'needsSignIn') {
    return (
      <Banner
        icon={KeyRound}
        title={t('accounts.banner.needsSignIn')}
        detail={t('accounts.banner.needsSignInDetail')}
        action={{
          label: t('accounts.banner.signIn'),
          onPress: () => navigator.openModal({ name: 'addAccount', params: {} }),
        }}
      />
    );
  }
  return (
    <Banner
      icon={WifiOff}
      title={t('accounts.banner.unreachable')}
      detail={t('accounts.banner.unreachableDetail')}
      action={{
        label: t('common.retry'),
        onPress: () => session.connectionActor.send({ type: 'connect' }),
      }}
    />
  );
}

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
