import type { ReactNode } from 'react';
import { StatusBar, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { getNowPlaying } from '../../connection/now-playing';
import { useSelectedRoomId } from '../../connection/selected-room';
import { usePlayback } from '../../connection/session-context';
import { useEntry } from '../../navigation/navigator';
import { ThemeContext } from '../../ui/theme';
import { createTint, setAlpha } from '../../ui/tint';
import { darkTheme, radii } from '../../ui/tokens';
import { useViewport } from '../../ui/viewport';

/** The full-screen backdrop of the player and its panels. It is dark in both color schemes. */
export function PlayerSurface({ children }: { children: ReactNode }) {
  const { isOpen } = useEntry();
  const { height } = useViewport();
  const insets = useSafeAreaInsets();
  const roomId = useSelectedRoomId();
  const palette = usePlayback((data) => getNowPlaying(data, roomId)?.palette ?? null);
  const { surface, secondarySurface, theme } = createTint(palette);
  const { background } = darkTheme.colors;
  const backgroundImage = [
    `linear-gradient(180deg, ${setAlpha(background, 0)} 50%, ${setAlpha(background, 0.88)})`,
    `linear-gradient(150deg, ${surface} 12%, ${secondarySurface} 62%, ${surface})`,
  ].join(', ');

  return (
    <ThemeContext value={theme}>
      {isOpen && <StatusBar animated barStyle="light-content" />}
      <View
        style={[
          { height, backgroundColor: surface, backgroundImage },
          { paddingTop: insets.top, paddingLeft: insets.left, paddingRight: insets.right },
          // On a display with square corners, rounded ones would uncover the screen behind.
          insets.bottom > 0 && styles.rounded,
        ]}
      >
        {children}
      </View>
    </ThemeContext>
  );
}

const styles = StyleSheet.create({
  rounded: { borderTopLeftRadius: radii.field, borderTopRightRadius: radii.field },
});
