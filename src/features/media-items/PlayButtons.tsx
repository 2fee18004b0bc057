import Play from 'lucide-react-native/icons/play';
import Shuffle from 'lucide-react-native/icons/shuffle';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { getRoomLabel } from '../../connection/rooms';
import { useSelectedRoomId } from '../../connection/selected-room';
import { useCanSendCommands, usePlayback } from '../../connection/session-context';
import { t } from '../../text/translate';
import { Button } from '../../ui/Button';
import { useIsNarrowViewport } from '../../ui/viewport';
import { usePlayMedia } from '../now-playing';

interface PlayButtonsProps {
  uri: string;
  canShuffle?: boolean;
  /** The server continues a started episode or audiobook by itself. This only changes the label. */
  isResuming?: boolean;
}

/** Play and Shuffle for an album or another list. Play names the room that it will play in. */
export function PlayButtons({ uri, canShuffle = true, isResuming = false }: PlayButtonsProps) {
  const playMedia = usePlayMedia();
  const canSendCommands = useCanSendCommands();
  const roomId = useSelectedRoomId();
  const room = usePlayback((data) => getRoomLabel(data, roomId));
  const isNarrow = useIsNarrowViewport();
  const [pendingButton, setPendingButton] = useState<'play' | 'shuffle' | null>(null);

  async function startPlayback(button: 'play' | 'shuffle') {
    setPendingButton(button);
    await playMedia({ uris: [uri], option: 'replace', isShuffled: button === 'shuffle' });
    setPendingButton(null);
  }

  return (
    <View style={[styles.buttons, !isNarrow && styles.wrapping]}>
      <Button
        label={
          room === null
            ? t('mediaItems.chooseRoom')
            : t(isResuming ? 'mediaItems.resumeInRoom' : 'mediaItems.playInRoom', { room })
        }
        icon={Play}
        isIconFilled
        disabled={!canSendCommands}
        isBusy={pendingButton === 'play'}
        onPress={() => void startPlayback('play')}
        style={styles.play}
      />
      {canShuffle && (
        <Button
          variant="tonal"
          label={t('mediaItems.shuffle')}
          icon={Shuffle}
          isIconOnly={isNarrow}
          disabled={!canSendCommands}
          isBusy={pendingButton === 'shuffle'}
          onPress={() => void startPlayback('shuffle')}
          style={!isNarrow && styles.shuffle}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  buttons: { alignSelf: 'stretch', flexDirection: 'row', alignItems: 'center', gap: 10 },
  // The buttons wrap onto two lines before the room's name is cut.
  wrapping: { flexWrap: 'wrap' },
  play: { flexGrow: 100, flexShrink: 1, maxWidth: '100%' },
  shuffle: { flexGrow: 1 },
});
