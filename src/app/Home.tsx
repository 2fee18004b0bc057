import { StyleSheet, View } from 'react-native';
import { ConnectionBannerLayout } from '../features/accounts';
import { MINI_PLAYER_HEIGHT } from '../features/now-playing';
import { TabStacks } from '../navigation/TabStacks';
import { BottomOverlayContext } from '../ui/bottom-inset';
import { useIsShortViewport } from '../ui/viewport';
import { Dock } from './Dock';
import { ROOT_SCREENS, SCREENS } from './route-tables';

export function Home() {
  const overlayHeight = useIsShortViewport() ? 0 : MINI_PLAYER_HEIGHT;
  return (
    <View style={styles.fill}>
      <ConnectionBannerLayout>
        <BottomOverlayContext value={overlayHeight}>
          <TabStacks rootScreens={ROOT_SCREENS} screens={SCREENS} />
        </BottomOverlayContext>
      </ConnectionBannerLayout>
      <Dock />
    </View>
  );
}

const styles = StyleSheet.create({ fill: { flex: 1 } });
