import MessageSquareQuote from 'lucide-react-native/icons/message-square-quote';
import { ScrollView, StyleSheet } from 'react-native';
import type { NowPlaying } from '../../connection/now-playing';
import { QueryFallback } from '../../connection/QueryFallback';
import { useSelectedRoomId } from '../../connection/selected-room';
import { useCatalogQuery } from '../../connection/use-catalog-query';
import { getLyrics } from '../../music-assistant/lyrics';
import { t } from '../../text/translate';
import { useBottomInset } from '../../ui/bottom-inset';
import { EmptyState } from '../../ui/EmptyState';
import { SkeletonRows } from '../../ui/Skeleton';
import { Text } from '../../ui/Text';
import { spacing } from '../../ui/tokens';
import { PlayerPanel, useNowPlaying } from '../now-playing';
import { SynchronizedLyrics } from './SynchronizedLyrics';

function NoLyrics() {
  return (
    <EmptyState
      icon={MessageSquareQuote}
      title={t('player.lyrics.none.title')}
      message={t('player.lyrics.none.message')}
    />
  );
}

function TrackLyrics({ roomId, nowPlaying }: { roomId: string; nowPlaying: NowPlaying }) {
  const track = nowPlaying.mediaItem;
  const paddingBottom = useBottomInset();
  const query = useCatalogQuery(['lyrics', track?.uri], async (client) =>
    track?.mediaType === 'track' ? getLyrics(client, track) : null,
  );
  const lyrics = query.data;

  if (lyrics?.isSynchronized) {
    return <SynchronizedLyrics roomId={roomId} nowPlaying={nowPlaying} lines={lyrics.lines} />;
  }
  return (
    <ScrollView contentContainerStyle={{ paddingBottom }}>
      {lyrics ? (
        <Text variant="section" style={styles.plainText}>
          {lyrics.text}
        </Text>
      ) : (
        <QueryFallback
          query={query}
          errorTitle={t('player.lyrics.failed')}
          skeleton={<SkeletonRows rowCount={8} />}
          empty={<NoLyrics />}
        />
      )}
    </ScrollView>
  );
}

export function LyricsPanel() {
  const roomId = useSelectedRoomId();
  const nowPlaying = useNowPlaying(roomId);
  return (
    <PlayerPanel>
      {roomId !== null && nowPlaying ? (
        <TrackLyrics key={nowPlaying.mediaItem?.uri} roomId={roomId} nowPlaying={nowPlaying} />
      ) : (
        <NoLyrics />
      )}
    </PlayerPanel>
  );
}

const styles = StyleSheet.create({ plainText: { padding: spacing.screen, lineHeight: 32 } });
