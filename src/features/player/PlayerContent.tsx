import Music from 'lucide-react-native/icons/music';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle, withSpring } from 'react-native-reanimated';
import type { NowPlaying } from '../../connection/now-playing';
import { useSelectedRoomId } from '../../connection/selected-room';
import { ServerArtwork } from '../../connection/ServerArtwork';
import { useIsOffline } from '../../connection/session-context';
import { useEntry } from '../../navigation/navigator';
import { t } from '../../text/translate';
import { EmptyState } from '../../ui/EmptyState';
import { radii, shadows, spacing } from '../../ui/tokens';
import { OFFLINE_NOTICE_HEIGHT, OfflineNotice, useNowPlaying } from '../now-playing';
import { GroupVolume } from '../volume';
import { ActionRow } from './ActionRow';
import { PlayerHeader } from './PlayerHeader';
import { PlayerProgress } from './PlayerProgress';
import { TitleRow } from './TitleRow';
import { TransportRow } from './TransportRow';
import { usePlayerLayout } from './use-player-layout';

const PAUSED_ARTWORK_SCALE = 0.88;

function PlayerArtwork({ nowPlaying, size }: { nowPlaying: NowPlaying; size: number }) {
  // The artwork gives up the offline notice's height, so that no control moves.
  const noticeHeight = useIsOffline() ? OFFLINE_NOTICE_HEIGHT : 0;
  const scale = nowPlaying.playbackState === 'playing' ? 1 : PAUSED_ARTWORK_SCALE;
  const scaleStyle = useAnimatedStyle(() => ({ transform: [{ scale: withSpring(scale) }] }));
  return (
    <Animated.View testID="player-artwork" style={[styles.artwork, scaleStyle]}>
      <ServerArtwork
        image={nowPlaying.image}
        name={nowPlaying.sourceName ?? nowPlaying.title}
        size={size - noticeHeight}
        sourceSize={size}
        radius={radii.card}
      />
    </Animated.View>
  );
}

export function PlayerContent() {
  const { close } = useEntry();
  const roomId = useSelectedRoomId();
  const nowPlaying = useNowPlaying(roomId);
  const { isSideBySide, width, height, paddingBottom, artworkSize } = usePlayerLayout();

  return (
    <View style={{ paddingBottom }}>
      <PlayerHeader roomId={roomId} />
      <View style={[styles.body, isSideBySide && styles.sideBySide, { width, minHeight: height }]}>
        {roomId !== null && nowPlaying ? (
          <>
            <View style={[styles.artworkArea, isSideBySide ? { width: artworkSize } : styles.grow]}>
              <OfflineNotice />
              <PlayerArtwork nowPlaying={nowPlaying} size={artworkSize} />
            </View>
            <View style={[styles.controls, isSideBySide ? styles.fill : styles.grow]}>
              <View>
                <TitleRow nowPlaying={nowPlaying} />
                <PlayerProgress roomId={roomId} nowPlaying={nowPlaying} />
              </View>
              <TransportRow roomId={roomId} nowPlaying={nowPlaying} />
              <GroupVolume roomId={roomId} />
              <ActionRow roomId={roomId} nowPlaying={nowPlaying} />
            </View>
          </>
        ) : (
          <View style={styles.idle}>
            <OfflineNotice />
            <EmptyState
              icon={Music}
              title={t('nowPlaying.nothingPlaying')}
              message={t('player.idleMessage')}
              action={{ label: t('common.back'), onPress: close }}
            />
          </View>
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  body: { alignSelf: 'center', justifyContent: 'center' },
  sideBySide: { flexDirection: 'row', gap: spacing.xxl },
  idle: { alignSelf: 'center' },
  grow: { flexGrow: 1 },
  fill: { flex: 1 },
  artworkArea: { alignItems: 'center', justifyContent: 'center', paddingBottom: spacing.lg },
  artwork: { borderRadius: radii.card, boxShadow: shadows.cover },
  controls: { justifyContent: 'space-between' },
});
