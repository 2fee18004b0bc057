import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactNode } from 'react';
import { ErrorBoundary, type FallbackProps } from 'react-error-boundary';
import { ScrollView, StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useNavigator } from '../../navigation/navigator';
import { t } from '../../text/translate';
import { Button } from '../../ui/Button';
import { EmptyState } from '../../ui/EmptyState';
import { usePlatform } from '../../ui/platform-context';
import { spacing } from '../../ui/tokens';
import { useAccounts } from '../accounts';

function RecoveryScreen({ resetErrorBoundary }: FallbackProps) {
  const accounts = useAccounts();
  const { top: paddingTop, bottom: paddingBottom } = useSafeAreaInsets();

  function reloadWithoutCache() {
    accounts.restartWithoutCache();
    resetErrorBoundary();
  }

  return (
    <ScrollView contentContainerStyle={[styles.screen, { paddingTop, paddingBottom }]}>
      <EmptyState
        isAnnounced
        icon={TriangleAlert}
        title={t('settings.recovery.title')}
        message={t('settings.recovery.message')}
      />
      <Button
        label={t('settings.recovery.retry')}
        onPress={() => resetErrorBoundary()}
        style={styles.button}
      />
      <Button
        variant="tonal"
        label={t('settings.recovery.reload')}
        onPress={reloadWithoutCache}
        style={styles.button}
      />
    </ScrollView>
  );
}

/** Catches an error during rendering. Recovery closes every screen, since one of them threw it. */
export function RecoveryBoundary({ children }: { children: ReactNode }) {
  const { crashReporter } = usePlatform();
  const navigator = useNavigator();
  return (
    <ErrorBoundary
      FallbackComponent={RecoveryScreen}
      onError={crashReporter.reportError}
      onReset={navigator.reset}
    >
      {children}
    </ErrorBoundary>
  );
}

const styles = StyleSheet.create({
  screen: { flexGrow: 1, justifyContent: 'center', alignItems: 'center', gap: 10 },
  button: { width: '86%', maxWidth: 360, marginHorizontal: spacing.screen },
});
