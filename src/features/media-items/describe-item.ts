import { joinArtistNames, type MediaItem } from '../../music-assistant/media-item';
import { t } from '../../text/translate';
import { formatInstanceName } from './describe-provider';

/** The second line of a row or tile: who made the item, or else what it is. */
export function describeItem(item: MediaItem): string {
  const candidates = [
    joinArtistNames(item),
    item.album?.name,
    item.owner && formatInstanceName(item.owner),
  ];
  return candidates.find(Boolean) ?? t(`mediaItems.types.${item.mediaType}`);
}
