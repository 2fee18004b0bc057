import { useEffect, useRef, useState, type ComponentRef } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';
import type { NowPlaying } from '../../connection/now-playing';
import { useCanSendCommands, useSession } from '../../connection/session-context';
import { seekTo } from '../../connection/transport';
import type { TimedLine } from '../../music-assistant/lrc';
import { t } from '../../text/translate';
import { Text } from '../../ui/Text';
import { INACTIVE_TEXT_OPACITY } from '../../ui/tint';
import { sizes, spacing } from '../../ui/tokens';
import { Touchable } from '../../ui/Touchable';
import { useViewport } from '../../ui/viewport';
import { usePosition } from './use-position';

/** After the user scrolls, the lyrics do not follow the music for this long. */
const MANUAL_SCROLL_TIMEOUT_MS = 4000;
/** The distance of the current line from the top, as a fraction of the screen's height. */
const CURRENT_LINE_OFFSET = 0.22;

interface SynchronizedLyricsProps {
  roomId: string;
  nowPlaying: NowPlaying;
  lines: TimedLine[];
}

/** Highlights the current line and keeps it in view. A tap on a line seeks to it. */
export function SynchronizedLyrics({ roomId, nowPlaying, lines }: SynchronizedLyricsProps) {
  const session = useSession();
  const canSeek = useCanSendCommands() && nowPlaying.canSeek;
  const { height } = useViewport();
  const isMotionReduced = useReducedMotion();
  const scrollRef = useRef<ComponentRef<typeof ScrollView>>(null);
  const manualScrollAt = useRef(0);
  const [lineOffsets, setLineOffsets] = useState<Record<number, number>>({});

  const position = usePosition(
    nowPlaying,
    (seconds) => lines.find((line) => line.startSeconds > seconds)?.startSeconds,
  );
  const currentIndex = lines.filter((line) => line.startSeconds <= position).length - 1;
  const currentOffset = lineOffsets[currentIndex] ?? 0;

  useEffect(() => {
    if (Date.now() - manualScrollAt.current < MANUAL_SCROLL_TIMEOUT_MS) return;
    const y = Math.max(0, currentOffset - height * CURRENT_LINE_OFFSET);
    scrollRef.current?.scrollTo({ y, animated: !isMotionReduced });
  }, [currentOffset, height, isMotionReduced]);

  function recordManualScroll() {
    manualScrollAt.current = Date.now();
  }

  function seekToLine(line: TimedLine) {
    manualScrollAt.current = 0;
    // A seek takes whole seconds, and rounding down would land on the previous line.
    if (canSeek) void seekTo(session, roomId, Math.ceil(line.startSeconds));
  }

  return (
    <ScrollView
      ref={scrollRef}
      showsVerticalScrollIndicator={false}
      contentContainerStyle={[styles.content, { paddingBottom: height / 2 }]}
      onScrollBeginDrag={recordManualScroll}
      onScrollEndDrag={recordManualScroll}
    >
      {lines.map((line, index) => (
        <Touchable
          key={index}
          aria-label={line.text || t('player.lyrics.instrumental')}
          aria-selected={index === currentIndex}
          style={styles.line}
          onPress={() => seekToLine(line)}
          onLayout={({ nativeEvent: { layout } }) =>
            setLineOffsets((offsets) => ({ ...offsets, [index]: layout.y }))
          }
        >
          <Text variant="title" style={index !== currentIndex && styles.inactiveText}>
            {line.text || '• • •'}
          </Text>
        </Touchable>
      ))}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: spacing.screen, paddingTop: spacing.md },
  line: { minHeight: sizes.touchTarget, justifyContent: 'center', paddingVertical: spacing.md },
  inactiveText: { opacity: INACTIVE_TEXT_OPACITY },
});
