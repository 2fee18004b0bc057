import BottomSheet, { BottomSheetScrollView } from '@gorhom/bottom-sheet';
import X from 'lucide-react-native/icons/x';
import { useEffect, useRef, useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Easing } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { t } from '../text/translate';
import { useFocusTargetSetter } from '../ui/accessibility';
import { IconButton } from '../ui/IconButton';
import { Text } from '../ui/Text';
import { useColors } from '../ui/theme';
import { sizes, spacing, TRANSITION_DURATION_MS } from '../ui/tokens';
import { useViewport } from '../ui/viewport';
import { useEntry, useNavigationState, useNavigator } from './navigator';
import { SHEET_HANDLE_HEIGHT, SheetBackdrop, SheetBackground, SheetHandle } from './SheetChrome';
import { SheetFooter, SheetFooterContext } from './SheetFooter';

const ANIMATION = { duration: TRANSITION_DURATION_MS, easing: Easing.out(Easing.cubic) };
/** The sheet follows vertical drags only, which leaves horizontal ones to its sliders. */
const DRAG_THRESHOLDS: [number, number] = [-8, 8];

interface SheetProps {
  title: string;
  subtitle?: string;
  /** Artwork beside the title. */
  leading?: ReactNode;
  /** Stays visible below the scrolling content. */
  footer?: ReactNode;
  children: ReactNode;
}

/** Reports the layout while this sheet is the topmost one, so that a toast can avoid its controls. */
function useSheetLayoutReport(contentHeight: number, footerHeight: number) {
  const { sheetLayout } = useNavigator();
  const { key } = useEntry();
  const isTopmost = useNavigationState((state) => state.sheets.at(-1)?.key === key);

  useEffect(() => {
    if (!isTopmost) return;
    sheetLayout.setState({ height: SHEET_HANDLE_HEIGHT + contentHeight, footerHeight });
  }, [contentHeight, footerHeight, isTopmost, sheetLayout]);
}

/** The frame of a sheet route. It is as tall as its content, which scrolls when it does not fit. */
export function Sheet({ title, subtitle, leading, footer, children }: SheetProps) {
  const { isOpen, close } = useEntry();
  const colors = useColors();
  const setFocusTarget = useFocusTargetSetter();
  const insets = useSafeAreaInsets();
  const { width } = useViewport();
  const marginHorizontal = Math.max(0, (width - sizes.maximumContentWidth) / 2);
  const sheetRef = useRef<BottomSheet>(null);
  const [footerHeight, setFooterHeight] = useState(0);
  const [contentHeight, setContentHeight] = useState(0);
  useSheetLayoutReport(contentHeight, footer ? footerHeight : 0);

  useEffect(() => {
    if (!isOpen) sheetRef.current?.close();
  }, [isOpen]);

  const footerView = footer && (
    <View
      onLayout={(event) => setFooterHeight(event.nativeEvent.layout.height)}
      style={[
        styles.footer,
        { backgroundColor: colors.surface, paddingBottom: insets.bottom + spacing.md },
      ]}
    >
      {footer}
    </View>
  );
  const paddingBottom = footer ? footerHeight : insets.bottom + spacing.lg;

  return (
    <SheetFooterContext value={footerView}>
      <BottomSheet
        // After a rotation the library leaves a sheet with dynamic sizing at its earlier position.
        key={width}
        ref={sheetRef}
        // As one accessible element, the sheet would hide its controls from VoiceOver.
        accessible={false}
        accessibilityRole="none"
        accessibilityLabel={title}
        enablePanDownToClose
        activeOffsetY={DRAG_THRESHOLDS}
        failOffsetX={DRAG_THRESHOLDS}
        footerComponent={footer ? SheetFooter : undefined}
        topInset={insets.top + spacing.sm}
        animationConfigs={ANIMATION}
        backdropComponent={SheetBackdrop}
        style={{ marginHorizontal }}
        backgroundComponent={SheetBackground}
        handleComponent={SheetHandle}
        onClose={close}
      >
        <BottomSheetScrollView keyboardShouldPersistTaps="handled">
          <View
            onLayout={(event) => setContentHeight(event.nativeEvent.layout.height)}
            style={[styles.content, { paddingBottom }]}
          >
            <View style={styles.header}>
              {leading}
              <View style={styles.titles}>
                <Text
                  ref={setFocusTarget}
                  role="heading"
                  variant="section"
                  numberOfLines={3}
                  maxFontSizeMultiplier={1.6}
                >
                  {title}
                </Text>
                {subtitle ? (
                  <Text variant="secondary" color="textSecondary" numberOfLines={2}>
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
    </SheetFooterContext>
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: spacing.screen },
  footer: { paddingHorizontal: spacing.screen, paddingTop: spacing.sm },
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    marginBottom: spacing.sm,
    marginRight: -3,
  },
  titles: { flex: 1 },
});
