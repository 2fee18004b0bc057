import { StyleSheet, View } from 'react-native';
import { SafeAreaInsetsContext, useSafeAreaInsets } from 'react-native-safe-area-context';
import { MINI_PLAYER_HEIGHT, MiniPlayer } from '../features/now-playing';
import { TabBar } from '../navigation/TabBar';
import { useColors } from '../ui/theme';
import { setAlpha } from '../ui/tint';
import { useIsShortViewport } from '../ui/viewport';

const NO_INSETS = { top: 0, right: 0, bottom: 0, left: 0 };

/**
 * The mini player floats above the tab bar, and the screens scroll beneath it. Where height is
 * scarce they share one row. Only styles differ, so a rotation remounts neither.
 */
export function Dock() {
  const insets = useSafeAreaInsets();
  const isRow = useIsShortViewport();
  const { background } = useColors();
  const fade = `linear-gradient(180deg, ${setAlpha(background, 0)}, ${background} 70%)`;
  const rowPadding = {
    paddingLeft: insets.left,
    paddingRight: insets.right,
    paddingBottom: insets.bottom,
  };

  return (
    <View style={isRow ? [styles.row, rowPadding] : styles.column}>
      <SafeAreaInsetsContext value={isRow ? NO_INSETS : insets}>
        <View style={isRow ? styles.half : [styles.floating, { backgroundImage: fade }]}>
          <MiniPlayer />
        </View>
        <View style={isRow && styles.half}>
          <TabBar />
        </View>
      </SafeAreaInsetsContext>
    </View>
  );
}

const styles = StyleSheet.create({
  column: { marginTop: -MINI_PLAYER_HEIGHT, zIndex: 1, pointerEvents: 'box-none' },
  floating: { zIndex: 1, pointerEvents: 'box-none' },
  row: { flexDirection: 'row-reverse', alignItems: 'center' },
  half: { flex: 1 },
});
