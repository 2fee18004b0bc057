import Disc3 from 'lucide-react-native/icons/disc-3';
import MicVocal from 'lucide-react-native/icons/mic-vocal';
import Podcast from 'lucide-react-native/icons/podcast';
import type { MediaItem, MediaReference } from '../../music-assistant/media-item';
import { t } from '../../text/translate';
import { Icon } from '../../ui/Icon';
import { Row } from '../../ui/Row';
import { useOpenItem } from './use-open-item';

function getLinkAppearance({ mediaType }: MediaReference) {
  if (mediaType === 'artist') return { label: t('mediaItems.goToArtist'), icon: MicVocal };
  if (mediaType === 'podcast') return { label: t('mediaItems.goToPodcast'), icon: Podcast };
  return { label: t('mediaItems.goToAlbum'), icon: Disc3 };
}

function ItemLinkRow({ target }: { target: MediaReference }) {
  const openItem = useOpenItem();
  const { label, icon } = getLinkAppearance(target);
  return (
    <Row
      title={label}
      subtitle={target.name}
      leading={<Icon icon={icon} />}
      onPress={() => openItem(target)}
    />
  );
}

/** A menu's links to the item's album and artists, except the one at `parentUri`. */
export function ItemLinkRows({ item, parentUri }: { item: MediaItem; parentUri?: string }) {
  return [...(item.album ? [item.album] : []), ...item.artists]
    .filter((target) => target.uri !== parentUri)
    .map((target) => <ItemLinkRow key={target.uri} target={target} />);
}
