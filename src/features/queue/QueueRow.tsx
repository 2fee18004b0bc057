import AudioLines from 'lucide-react-native/icons/audio-lines';
import Lock from 'lucide-react-native/icons/lock';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { ServerArtwork } from '../../connection/ServerArtwork';
import { joinArtistNames } from '../../music-assistant/media-item';
import type { QueueItem } from '../../music-assistant/queue';
import { t } from '../../text/translate';
import { Icon } from '../../ui/Icon';
import { Row } from '../../ui/Row';
import { sizes, spacing } from '../../ui/tokens';
import { SwipeToRemove } from './SwipeToRemove';

/** The server locks every row except the `upcoming` ones. */
export type RowStatus = 'played' | 'current' | 'buffered' | 'upcoming';

const TITLE_COLORS = {
  played: 'textSecondary',
  current: 'accent',
  buffered: 'textPrimary',
  upcoming: 'textPrimary',
} as const;
const PLAYED_ARTWORK_OPACITY = 0.5;

interface QueueRowProps {
  item: QueueItem;
  status: RowStatus;
  handle: ReactNode;
  disabled: boolean;
  onPlay: () => void;
  onRemove: () => void;
}

export function QueueRow({ item, status, handle, disabled, onPlay, onRemove }: QueueRowProps) {
  const canRemove = status === 'upcoming' && !disabled;
  return (
    <SwipeToRemove
      testID={`remove-${item.name}`}
      itemId={item.id}
      isEnabled={canRemove}
      onRemove={onRemove}
    >
      {(isSwiping) => (
        <Row
          isFixedHeight
          title={item.name}
          titleColor={TITLE_COLORS[status]}
          subtitle={item.mediaItem ? joinArtistNames(item.mediaItem) : undefined}
          aria-selected={status === 'current'}
          accessibilityHint={status === 'buffered' ? t('queue.locked') : undefined}
          accessibilityActions={canRemove ? [{ name: 'remove', label: t('queue.remove') }] : []}
          onAccessibilityAction={onRemove}
          disabled={disabled}
          onPress={() => {
            if (!isSwiping) onPlay();
          }}
          style={styles.row}
          leading={
            <View style={status === 'played' && styles.playedArtwork}>
              <ServerArtwork image={item.image} name={item.name} size={sizes.thumbnail} />
            </View>
          }
          accessory={
            <View style={styles.accessory}>
              {status === 'current' && <Icon icon={AudioLines} size={20} color="accent" />}
              {status === 'buffered' && <Icon icon={Lock} size={16} color="textSecondary" />}
              {handle}
            </View>
          }
        />
      )}
    </SwipeToRemove>
  );
}

const styles = StyleSheet.create({
  row: { paddingLeft: spacing.screen, paddingRight: spacing.md },
  playedArtwork: { opacity: PLAYED_ARTWORK_OPACITY },
  accessory: { width: sizes.touchTarget, alignItems: 'center' },
});
