import Lock from 'lucide-react-native/icons/lock';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useNavigator } from '../../navigation/navigator';
import { t } from '../../text/translate';
import { useFocusTargetSetter } from '../../ui/accessibility';
import { useBottomInset } from '../../ui/bottom-inset';
import { Button } from '../../ui/Button';
import { Icon } from '../../ui/Icon';
import { Text } from '../../ui/Text';
import { spacing } from '../../ui/tokens';
import { useIsShortViewport } from '../../ui/viewport';
import { useAccounts } from './accounts-context';
import { CoverCollage } from './CoverCollage';

export function WelcomeScreen() {
  const navigator = useNavigator();
  const setFocusTarget = useFocusTargetSetter();
  const accounts = useAccounts();
  const paddingBottom = useBottomInset();
  const paddingRight = useSafeAreaInsets().right;
  const isSideBySide = useIsShortViewport();

  return (
    <ScrollView
      bounces={false}
      contentContainerStyle={[
        styles.screen,
        isSideBySide ? [styles.row, { paddingRight }] : { paddingBottom },
      ]}
    >
      <CoverCollage isBesideText={isSideBySide} />
      <View style={[styles.content, isSideBySide && styles.half]}>
        <Text ref={setFocusTarget} role="heading" variant="display" maxFontSizeMultiplier={1.4}>
          {t('accounts.welcome.title')}
        </Text>
        <Text color="textSecondary" style={styles.message}>
          {t('accounts.welcome.message')}
        </Text>
        <Button
          label={t('accounts.addServer')}
          onPress={() => navigator.openModal({ name: 'addAccount', params: {} })}
        />
        <Button
          variant="tonal"
          label={t('accounts.welcome.tryDemo')}
          onPress={() => void accounts.startDemo()}
        />
        <View style={styles.privacy}>
          <Icon icon={Lock} size={14} color="textSecondary" />
          <Text
            variant="secondary"
            color="textSecondary"
            maxFontSizeMultiplier={1.5}
            style={styles.privacyText}
          >
            {t('accounts.welcome.privacy')}
          </Text>
        </View>
      </View>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  screen: { flexGrow: 1 },
  row: { flexDirection: 'row' },
  half: { width: '50%', paddingVertical: spacing.xl },
  content: {
    width: '100%',
    maxWidth: 480,
    alignSelf: 'center',
    paddingHorizontal: spacing.xl,
    gap: 10,
  },
  message: { marginBottom: spacing.lg },
  privacy: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    marginTop: spacing.sm,
  },
  privacyText: { flexShrink: 1 },
});
