import BottomSheet, { BottomSheetScrollView } from '@gorhom/bottom-sheet';
import { useEffect } from 'react';
import { StyleSheet } from 'react-native';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import { useEntry } from '../../navigation/navigator';
import type { SheetParams } from '../../navigation/routes';
import { t } from '../../text/translate';
import { PLAYER_TIMING, PlayerSurface, useExpansionDistance } from '../now-playing';
import { PlayerContent } from './PlayerContent';

const SNAP_POINTS = ['100%'];
/** The expansion at which the player has finished fading in over the mini player. */
const OPAQUE_EXPANSION = 0.12;

/** The full player. It grows out of the mini player, and a downward drag closes it. */
export function PlayerSheet({ dragExpansion }: SheetParams['player']) {
  const { isOpen, close } = useEntry();
  const distance = useExpansionDistance();
  const timedExpansion = useSharedValue(0);
  const expansion = dragExpansion ?? timedExpansion;

  useEffect(() => {
    if (isOpen) timedExpansion.set(withTiming(1, PLAYER_TIMING));
    else expansion.set(withTiming(0, PLAYER_TIMING));
  }, [expansion, isOpen, timedExpansion]);

  const expansionStyle = useAnimatedStyle(() => ({
    opacity: Math.min(1, expansion.get() / OPAQUE_EXPANSION),
    transform: [{ translateY: (1 - expansion.get()) * distance }],
  }));

  return (
    <Animated.View style={[StyleSheet.absoluteFill, expansionStyle]}>
      <BottomSheet
        // As one accessible element, the sheet would hide its controls from VoiceOver.
        accessible={false}
        accessibilityRole="none"
        accessibilityLabel={t('player.title')}
        snapPoints={SNAP_POINTS}
        // Without it the library places the sheet with `setToPosition`, which ignores position 0.
        animateOnMount
        animationConfigs={PLAYER_TIMING}
        enableDynamicSizing={false}
        enableOverDrag={false}
        enablePanDownToClose
        // Horizontal drags belong to the seek bar and the volume slider.
        activeOffsetY={[-10, 10]}
        failOffsetX={[-10, 10]}
        handleComponent={null}
        backgroundComponent={null}
        onClose={close}
      >
        <PlayerSurface>
          <BottomSheetScrollView bounces={false} showsVerticalScrollIndicator={false}>
            <PlayerContent />
          </BottomSheetScrollView>
        </PlayerSurface>
      </BottomSheet>
    </Animated.View>
  );
}
