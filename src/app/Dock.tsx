import { StyleSheet, View } from 'react-native';
import { SafeAreaInsetsContext, useSafeAreaInsets } from 'react-native-safe-area-context';
import { MINI_PLAYER_HEIGHT, MiniPlayer } from '../features/now-playing';
import { TabBar } from '../navigation/TabBar';
import { useColors } from '../ui/theme';
import { setAlpha } from '../ui/tint';
import { useIsShortViewport } from '../ui/viewport';

const NO_INSETS = { top: 0, right: 0, bottom: 0, left: 0 };

/** The mini player floats above the tab bar. The screens scroll beneath it. */
function StackedDock() {
  const { background } = useColors();
  const fade = `linear-gradient(180deg, ${setAlpha(background, 0)}, ${background} 70%)`;
  return (
    <>
      <View style={[styles.floating, { backgroundImage: fade }]}>
        <MiniPlayer />
      </View>
      <TabBar />
    </>
  );
}

function SideBySideDock() {
  const { left, right, bottom } = useSafeAreaInsets();
  return (
    <View style={[styles.row, { paddingLeft: left, paddingRight: right, paddingBottom: bottom }]}>
      <SafeAreaInsetsContext value={NO_INSETS}>
        <View style={styles.half}>
          <TabBar />
        </View>
        <View style={styles.half}>
          <MiniPlayer />
        </View>
      </SafeAreaInsetsContext>
    </View>
  );
}

/** The tab bar and the mini player. They share one row where height is scarce. */
export function Dock() {
  return useIsShortViewport() ? <SideBySideDock /> : <StackedDock />;
}

const styles = StyleSheet.create({
  floating: { marginTop: -MINI_PLAYER_HEIGHT, zIndex: 1, pointerEvents: 'box-none' },
  row: { flexDirection: 'row', alignItems: 'center' },
  half: { flex: 1 },
});
