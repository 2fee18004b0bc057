import { StyleSheet } from 'react-native';
import { joinArtistNames, type MediaItem } from '../../music-assistant/media-item';
import { joinDetails } from '../../text/join-details';
import { t } from '../../text/translate';
import { Row } from '../../ui/Row';
import { sizes, spacing } from '../../ui/tokens';
import { formatInstanceName, ItemArtwork, MediaRow, useOpenItem } from '../media-items';

/** "Album · Marlow Vane". The list mixes types, so each row names its own. */
function describeHit(hit: MediaItem): string {
  const creator = joinArtistNames(hit) || formatInstanceName(hit.owner ?? '');
  return joinDetails([t(`mediaItems.types.${hit.mediaType}`), creator]);
}

/** A hit that opens or plays, with the item menu. */
export function HitRow({ hit, onOpen }: { hit: MediaItem; onOpen?: () => void }) {
  const openItem = useOpenItem();
  return (
    <MediaRow
      item={hit}
      subtitle={describeHit(hit)}
      onPress={() => {
        onOpen?.();
        openItem(hit);
      }}
    />
  );
}

/** A hit in the picker, where a press only chooses it. */
export function ChoiceRow({ hit, onPress }: { hit: MediaItem; onPress: () => void }) {
  return (
    <Row
      title={hit.name}
      subtitle={describeHit(hit)}
      leading={<ItemArtwork item={hit} size={sizes.thumbnail} />}
      onPress={onPress}
      style={styles.row}
    />
  );
}

const styles = StyleSheet.create({ row: { paddingHorizontal: spacing.screen } });
