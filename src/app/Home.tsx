import { StyleSheet, View } from 'react-native';
import { ConnectionBannerLayout } from '../features/accounts';
import { MINI_PLAYER_HEIGHT, MiniPlayer } from '../features/now-playing';
import { TabBar } from '../navigation/TabBar';
import { TabStacks } from '../navigation/TabStacks';
import { BottomOverlayContext } from '../ui/bottom-inset';
import { useColors } from '../ui/theme';
import { setAlpha } from '../ui/tint';
import { ROOT_SCREENS, SCREENS } from './route-tables';

export function Home() {
  const { background } = useColors();
  const fade = `linear-gradient(180deg, ${setAlpha(background, 0)}, ${background} 70%)`;

  return (
    <View style={styles.fill}>
      <ConnectionBannerLayout>
        <BottomOverlayContext value={MINI_PLAYER_HEIGHT}>
          <TabStacks rootScreens={ROOT_SCREENS} screens={SCREENS} />
        </BottomOverlayContext>
      </ConnectionBannerLayout>
      <View style={[styles.dock, { backgroundImage: fade }]}>
        <MiniPlayer />
      </View>
      <TabBar />
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  // The negative margin floats the mini player over the screens, which scroll beneath it.
  dock: { marginTop: -MINI_PLAYER_HEIGHT, zIndex: 1, pointerEvents: 'box-none' },
});
