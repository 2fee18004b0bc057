import RadioTower from 'lucide-react-native/icons/radio-tower';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import type { NowPlaying } from '../../connection/now-playing';
import { useCanSendCommands, useSession } from '../../connection/session-context';
import { seekBy, seekTo } from '../../connection/transport';
import { formatClockTime } from '../../text/format-duration';
import { joinDetails } from '../../text/join-details';
import { t } from '../../text/translate';
import { createSliderProps } from '../../ui/accessibility';
import { Icon } from '../../ui/Icon';
import { Text } from '../../ui/Text';
import { useColors } from '../../ui/theme';
import { sizes, spacing } from '../../ui/tokens';
import { describeAudioFormat } from './describe-audio-format';
import { SeekBar } from './SeekBar';
import { usePosition } from './use-position';

const ACCESSIBILITY_STEP_SECONDS = 10;
const MAXIMUM_FONT_SCALE = 1.4;

interface PlayerProgressProps {
  roomId: string;
  nowPlaying: NowPlaying;
}

function describeStream({ kind, sourceName, audioFormat }: NowPlaying): string {
  if (kind === 'external') return sourceName ? t('player.playingFrom', { source: sourceName }) : '';
  return joinDetails([sourceName, describeAudioFormat(audioFormat)]);
}

function StreamLabel({ nowPlaying }: { nowPlaying: NowPlaying }) {
  return (
    <Text
      variant="caption"
      color="textSecondary"
      isCentered
      numberOfLines={1}
      maxFontSizeMultiplier={MAXIMUM_FONT_SCALE}
      style={styles.streamLabel}
    >
      {describeStream(nowPlaying)}
    </Text>
  );
}

function TimeLabel({ text, textAlign }: { text: string; textAlign: 'left' | 'right' }) {
  return (
    <Text
      variant="secondary"
      color="textSecondary"
      isTabular
      style={[styles.timeLabel, { textAlign }]}
      maxFontSizeMultiplier={MAXIMUM_FONT_SCALE}
    >
      {text}
    </Text>
  );
}

function TimedProgress({ roomId, nowPlaying }: PlayerProgressProps) {
  const session = useSession();
  const canSeek = useCanSendCommands() && nowPlaying.canSeek;
  const [scrubSeconds, setScrubSeconds] = useState<number | null>(null);
  const position = usePosition(nowPlaying, (seconds) => Math.floor(seconds) + 1);
  const elapsedSeconds = Math.floor(scrubSeconds ?? position);
  const durationSeconds = nowPlaying.durationSeconds ?? 0;
  const elapsed = formatClockTime(elapsedSeconds);

  function seekByStep(direction: number) {
    if (canSeek) void seekBy(session, roomId, direction * ACCESSIBILITY_STEP_SECONDS);
  }

  return (
    <View
      {...createSliderProps(seekByStep)}
      aria-label={t('player.position')}
      aria-disabled={!canSeek}
      aria-valuetext={t('player.positionValue', {
        elapsed,
        duration: formatClockTime(durationSeconds),
      })}
      accessibilityHint={describeStream(nowPlaying)}
    >
      <SeekBar
        anchor={nowPlaying}
        isEnabled={canSeek}
        onScrub={setScrubSeconds}
        onSeek={(seconds) => void seekTo(session, roomId, seconds)}
      />
      <View style={styles.labels}>
        <TimeLabel text={elapsed} textAlign="left" />
        <StreamLabel nowPlaying={nowPlaying} />
        <TimeLabel
          text={`−${formatClockTime(durationSeconds - elapsedSeconds)}`}
          textAlign="right"
        />
      </View>
    </View>
  );
}

function UntimedProgress({ nowPlaying }: { nowPlaying: NowPlaying }) {
  const lineStyle = [styles.line, { backgroundColor: useColors().surfaceRaised }];
  return (
    <View accessible>
      <View style={styles.liveRow}>
        <View style={lineStyle} />
        {nowPlaying.kind === 'live' && (
          <>
            <Icon icon={RadioTower} size={16} color="accent" />
            <Text variant="label" color="accent">
              {t('player.live')}
            </Text>
            <View style={lineStyle} />
          </>
        )}
      </View>
      <View style={styles.labels}>
        <StreamLabel nowPlaying={nowPlaying} />
      </View>
    </View>
  );
}

/** The seek bar and the times, or a plain line for media that has no duration. */
export function PlayerProgress({ roomId, nowPlaying }: PlayerProgressProps) {
  return nowPlaying.durationSeconds ? (
    <TimedProgress roomId={roomId} nowPlaying={nowPlaying} />
  ) : (
    <UntimedProgress nowPlaying={nowPlaying} />
  );
}

const styles = StyleSheet.create({
  labels: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    marginTop: -spacing.md,
    pointerEvents: 'none',
  },
  // Equal widths keep the stream label centered, although only one time has a sign.
  timeLabel: { minWidth: 40 },
  streamLabel: { flex: 1 },
  liveRow: {
    minHeight: sizes.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    marginBottom: spacing.xs,
  },
  line: { flex: 1, height: 3, borderRadius: 2 },
});
