import BottomSheet, {
  BottomSheetBackdrop,
  BottomSheetScrollView,
  type BottomSheetBackdropProps,
} from '@gorhom/bottom-sheet';
import X from 'lucide-react-native/icons/x';
import { useEffect, useRef, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Easing } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { t } from '../text/translate';
import { IconButton } from '../ui/IconButton';
import { Text } from '../ui/Text';
import { useColors } from '../ui/theme';
import { radii, sizes, spacing, TRANSITION_DURATION_MS } from '../ui/tokens';
import { useViewport } from '../ui/viewport';
import { useEntry } from './navigator';

const ANIMATION = { duration: TRANSITION_DURATION_MS, easing: Easing.out(Easing.cubic) };

interface SheetProps {
  title: string;
  subtitle?: string;
  /** Artwork beside the title. */
  leading?: ReactNode;
  children: ReactNode;
}

function Backdrop(props: BottomSheetBackdropProps) {
  return (
    <BottomSheetBackdrop
      {...props}
      accessible={false}
      appearsOnIndex={0}
      disappearsOnIndex={-1}
      opacity={0.55}
    />
  );
}

/** The frame of a sheet route. It is as tall as its content, which scrolls when it does not fit. */
export function Sheet({ title, subtitle, leading, children }: SheetProps) {
  const { isOpen, close } = useEntry();
  const colors = useColors();
  const insets = useSafeAreaInsets();
  const marginHorizontal = Math.max(0, (useViewport().width - sizes.maximumContentWidth) / 2);
  const sheetRef = useRef<BottomSheet>(null);

  useEffect(() => {
    if (!isOpen) sheetRef.current?.close();
  }, [isOpen]);

  return (
    <BottomSheet
      ref={sheetRef}
      // As one accessible element, the sheet would hide its controls from VoiceOver.
      accessible={false}
      accessibilityRole="none"
      accessibilityLabel={title}
      enablePanDownToClose
      topInset={insets.top + spacing.sm}
      animationConfigs={ANIMATION}
      backdropComponent={Backdrop}
      style={{ marginHorizontal }}
      backgroundStyle={{ backgroundColor: colors.surface, borderRadius: radii.sheet }}
      handleIndicatorStyle={{ backgroundColor: colors.border, width: 38, height: 5 }}
      onClose={close}
    >
      <BottomSheetScrollView keyboardShouldPersistTaps="handled">
        <View
          onAccessibilityEscape={close}
          style={[styles.content, { paddingBottom: insets.bottom + spacing.lg }]}
        >
          <View style={styles.header}>
            {leading}
            <View style={styles.titles}>
              <Text role="heading" variant="section" numberOfLines={2}>
                {title}
              </Text>
              {subtitle ? (
                <Text variant="secondary" color="textSecondary" numberOfLines={1}>
                  {subtitle}
                </Text>
              ) : null}
            </View>
            <IconButton
              icon={X}
              label={t('common.close')}
              background="surfaceRaised"
              onPress={close}
            />
          </View>
          {children}
        </View>
      </BottomSheetScrollView>
    </BottomSheet>
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: spacing.screen },
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    marginBottom: spacing.sm,
    marginRight: -3,
  },
  titles: { flex: 1 },
});
