import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import RotateCw from 'lucide-react-native/icons/rotate-cw';
import SkipBack from 'lucide-react-native/icons/skip-back';
import SkipForward from 'lucide-react-native/icons/skip-forward';
import { StyleSheet, View } from 'react-native';
import type { NowPlaying } from '../../connection/now-playing';
import { useCanSendCommands, useSession } from '../../connection/session-context';
import { seekBy, skipToNext, skipToPrevious } from '../../connection/transport';
import { t } from '../../text/translate';
import { IconButton } from '../../ui/IconButton';
import { Text } from '../../ui/Text';
import { useColors } from '../../ui/theme';
import { sizes, spacing } from '../../ui/tokens';
import { Touchable } from '../../ui/Touchable';
import { PlayPauseButton, useQueueSettings, type SettingControl } from '../now-playing';

const SKIP_BACK_SECONDS = 15;
const SKIP_FORWARD_SECONDS = 30;

function SettingButton({ control }: { control: SettingControl }) {
  const { isOn, valueText, ...buttonProps } = control;
  return (
    <IconButton
      {...buttonProps}
      aria-selected={isOn}
      aria-valuetext={valueText}
      iconSize={21}
      color={isOn ? 'accent' : 'textSecondary'}
      background={isOn ? 'surface' : undefined}
    />
  );
}

interface SeekButtonProps {
  roomId: string;
  offsetSeconds: number;
  disabled: boolean;
}

function SeekButton({ roomId, offsetSeconds, disabled }: SeekButtonProps) {
  const session = useSession();
  const seconds = Math.abs(offsetSeconds);
  const isBack = offsetSeconds < 0;
  const Arrow = isBack ? RotateCcw : RotateCw;
  const { textPrimary } = useColors();
  return (
    <Touchable
      aria-label={t(isBack ? 'player.skipBack' : 'player.skipForward', { seconds })}
      disabled={disabled}
      style={styles.seekButton}
      onPress={() => void seekBy(session, roomId, offsetSeconds)}
    >
      <Arrow aria-hidden size={36} strokeWidth={1.3} color={textPrimary} />
      <Text variant="tab" allowFontScaling={false} style={styles.seekSeconds}>
        {seconds}
      </Text>
    </Touchable>
  );
}

/** Shows only the controls that work for the kind of media. */
export function TransportRow({ roomId, nowPlaying }: { roomId: string; nowPlaying: NowPlaying }) {
  const session = useSession();
  const isOffline = !useCanSendCommands();
  const queueSettings = useQueueSettings(roomId);
  const { kind, canSeek, canPlayPause, canSkipToNext, canSkipToPrevious } = nowPlaying;
  const settings = kind === 'music' ? queueSettings : null;
  const hasSkipButtons = canSkipToNext || canSkipToPrevious || kind === 'music';
  const seekProps = { roomId, disabled: isOffline || !canSeek };

  return (
    <View style={[styles.row, (kind === 'live' || kind === 'external') && styles.centered]}>
      {settings && <SettingButton control={settings.shuffle} />}
      {kind === 'spoken' && <SeekButton {...seekProps} offsetSeconds={-SKIP_BACK_SECONDS} />}
      {hasSkipButtons && (
        <IconButton
          icon={SkipBack}
          label={t('player.previous')}
          iconSize={32}
          isFilled
          disabled={isOffline || !canSkipToPrevious}
          onPress={() => void skipToPrevious(session, roomId)}
        />
      )}
      {(canPlayPause || kind !== 'external') && (
        <PlayPauseButton roomId={roomId} iconSize={30} diameter={72} />
      )}
      {hasSkipButtons && (
        <IconButton
          icon={SkipForward}
          label={t('nowPlaying.next')}
          iconSize={32}
          isFilled
          disabled={isOffline || !canSkipToNext}
          onPress={() => void skipToNext(session, roomId)}
        />
      )}
      {kind === 'spoken' && <SeekButton {...seekProps} offsetSeconds={SKIP_FORWARD_SECONDS} />}
      {settings && <SettingButton control={settings.repeat} />}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    marginVertical: spacing.sm,
    // Aligns the outer icons, not their touch targets, with the seek bar.
    marginHorizontal: -spacing.sm,
  },
  centered: { justifyContent: 'center', gap: spacing.xxl },
  seekButton: {
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
  },
  seekSeconds: { position: 'absolute' },
});
