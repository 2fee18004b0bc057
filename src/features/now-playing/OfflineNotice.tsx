import WifiOff from 'lucide-react-native/icons/wifi-off';
import { StyleSheet, View } from 'react-native';
import { useIsOffline } from '../../connection/session-context';
import { t } from '../../text/translate';
import { Icon } from '../../ui/Icon';
import { Text } from '../../ui/Text';
import { useColors } from '../../ui/theme';
import { radii, spacing } from '../../ui/tokens';

/** With the margin below it. */
export const OFFLINE_NOTICE_HEIGHT = 44;

/** Explains the disabled controls where the player covers the connection banner. */
export function OfflineNotice() {
  const backgroundColor = useColors().warningSurface;
  if (!useIsOffline()) return null;
  return (
    <View role="alert" accessible style={[styles.notice, { backgroundColor }]}>
      <Icon icon={WifiOff} size={16} color="onWarningSurface" />
      <Text variant="label" maxFontSizeMultiplier={1.35} color="onWarningSurface">
        {t('common.errors.unreachable')}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  notice: {
    alignSelf: 'center',
    height: OFFLINE_NOTICE_HEIGHT - spacing.md,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    marginBottom: spacing.md,
    paddingHorizontal: spacing.md,
    borderRadius: radii.round,
  },
});
