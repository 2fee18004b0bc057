import WifiOff from 'lucide-react-native/icons/wifi-off';
import { useEffect, useState } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { URL } from 'whatwg-url-minimum';
import { CLIENT_ID } from '../../home-assistant/oauth';
import { BackButton } from '../../navigation/BackButton';
import { useEntry } from '../../navigation/navigator';
import type { ModalParams } from '../../navigation/routes';
import { t } from '../../text/translate';
import { useFocusTargetSetter } from '../../ui/accessibility';
import { EmptyState } from '../../ui/EmptyState';
import { usePlatform } from '../../ui/platform-context';
import { Text } from '../../ui/Text';
import { useColors } from '../../ui/theme';
import { sizes, spacing } from '../../ui/tokens';

/** The hub's own sign-in page, under a bar that names its host. */
export function AuthorizationScreen(props: ModalParams['authorization']) {
  const { url, redirectUrl, onRedirect, onClose } = props;
  const { AuthorizationBrowser } = usePlatform();
  const { isOpen, close } = useEntry();
  const colors = useColors();
  const setFocusTarget = useFocusTargetSetter();
  const { top, bottom, left, right } = useSafeAreaInsets();
  const [status, setStatus] = useState<'loading' | 'loaded' | 'failed'>('loading');
  const host = URL.parse(url)?.host ?? '';

  useEffect(() => {
    if (!isOpen) onClose();
  }, [isOpen, onClose]);

  function handleRedirect(nextUrl: string) {
    onRedirect(nextUrl);
    close();
  }

  const insets = { paddingTop: top, paddingBottom: bottom, paddingLeft: left, paddingRight: right };
  return (
    <View style={[styles.fill, insets, { backgroundColor: colors.background }]}>
      <View style={[styles.bar, { borderColor: colors.separator }]}>
        <BackButton />
        <View style={styles.fill}>
          <Text ref={setFocusTarget} role="heading" variant="button" isCentered numberOfLines={1}>
            {t('hub.page.title')}
          </Text>
          <Text variant="secondary" color="textSecondary" isCentered numberOfLines={1}>
            {host}
          </Text>
        </View>
        <View style={styles.indicator}>
          {status === 'loading' && (
            <ActivityIndicator aria-label={t('common.loading')} color={colors.textSecondary} />
          )}
        </View>
      </View>
      {redirectUrl === CLIENT_ID && status !== 'failed' && (
        <Text
          variant="secondary"
          color="textSecondary"
          isCentered
          maxFontSizeMultiplier={1.35}
          style={styles.note}
        >
          {t('hub.page.clientName', { name: new URL(CLIENT_ID).host })}
        </Text>
      )}
      {status === 'failed' ? (
        <EmptyState
          isAnnounced
          icon={WifiOff}
          title={t('hub.page.loadFailed')}
          message={t('hub.page.loadFailedDetail', { host })}
          action={{ label: t('common.retry'), onPress: () => setStatus('loading') }}
        />
      ) : (
        <KeyboardAvoidingView behavior="padding" style={styles.fill}>
          <AuthorizationBrowser
            url={url}
            redirectUrl={redirectUrl}
            onRedirect={handleRedirect}
            onLoad={() => setStatus('loaded')}
            onError={() => setStatus('failed')}
          />
        </KeyboardAvoidingView>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  bar: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.screen - 3,
    paddingBottom: spacing.sm,
    borderBottomWidth: 1,
  },
  note: { paddingHorizontal: spacing.screen, paddingVertical: spacing.sm },
  indicator: { width: sizes.touchTarget },
});
