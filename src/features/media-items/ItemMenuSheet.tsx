import Heart from 'lucide-react-native/icons/heart';
import ListEnd from 'lucide-react-native/icons/list-end';
import ListPlus from 'lucide-react-native/icons/list-plus';
import ListStart from 'lucide-react-native/icons/list-start';
import Play from 'lucide-react-native/icons/play';
import { useCanSendCommands } from '../../connection/session-context';
import { useLibraryRights } from '../../connection/use-library-rights';
import { canBeFavorite } from '../../music-assistant/favorites';
import type { MediaItem } from '../../music-assistant/media-item';
import { canBeAddedToPlaylist } from '../../music-assistant/playlists';
import { useEntry, useNavigator } from '../../navigation/navigator';
import type { MenuAction, SheetParams } from '../../navigation/routes';
import { Sheet } from '../../navigation/Sheet';
import { t } from '../../text/translate';
import { Icon } from '../../ui/Icon';
import { MenuRows } from '../../ui/MenuRows';
import { Row } from '../../ui/Row';
import { sizes } from '../../ui/tokens';
import { usePlayMedia } from '../now-playing';
import { describeItem } from './describe-item';
import { useFavorite } from './favorites';
import { ItemArtwork } from './ItemArtwork';
import { ItemLinkRows } from './ItemLinkRows';
import { useWholeItem } from './use-whole-item';

/** A row that sends a command. It closes the menu, and is disabled while offline. */
function CommandRow({ label, icon, isDestructive, onPress }: MenuAction) {
  const { close } = useEntry();
  const canSendCommands = useCanSendCommands();
  const color = isDestructive ? 'danger' : 'textPrimary';
  return (
    <Row
      title={label}
      titleColor={color}
      leading={<Icon icon={icon} color={color} />}
      disabled={!canSendCommands}
      onPress={() => {
        close();
        onPress();
      }}
    />
  );
}

function QueueRows({ item }: { item: MediaItem }) {
  const playMedia = usePlayMedia();
  const rows = [
    { option: 'play', label: t('mediaItems.playNow'), icon: Play },
    { option: 'next', label: t('mediaItems.playNext'), icon: ListStart },
    { option: 'add', label: t('mediaItems.addToQueue'), icon: ListEnd },
  ] as const;
  return rows.map(({ option, ...row }) => (
    <CommandRow
      key={option}
      {...row}
      onPress={() => void playMedia({ uris: [item.uri], option })}
    />
  ));
}

function AddToPlaylistRow({ item }: { item: MediaItem }) {
  const navigator = useNavigator();
  if (!useLibraryRights()?.canWrite) return null;
  return (
    <CommandRow
      label={t('mediaItems.addToPlaylist')}
      icon={ListPlus}
      onPress={() => navigator.openModal({ name: 'addToPlaylist', params: { item } })}
    />
  );
}

/** Leaves the menu open, so that the changed heart is the feedback. */
function FavoriteRow({ item }: { item: MediaItem }) {
  const { isFavorite, toggleFavorite } = useFavorite(item);
  const canSendCommands = useCanSendCommands();
  if (useLibraryRights()?.canWrite === false) return null;
  return (
    <Row
      title={isFavorite ? t('mediaItems.removeFavorite') : t('mediaItems.favorite')}
      leading={
        <Icon icon={Heart} color={isFavorite ? 'accent' : 'textPrimary'} isFilled={isFavorite} />
      }
      disabled={!canSendCommands}
      onPress={toggleFavorite}
    />
  );
}

export function ItemMenuSheet(params: SheetParams['itemMenu']) {
  const { item } = useWholeItem(params.item);

  return (
    <Sheet
      title={item.name}
      subtitle={describeItem(item)}
      leading={<ItemArtwork item={item} size={sizes.thumbnail} />}
    >
      <MenuRows>
        {item.isPlayable && <QueueRows item={item} />}
        {canBeAddedToPlaylist(item) && <AddToPlaylistRow item={item} />}
        {canBeFavorite(item) && <FavoriteRow item={item} />}
        <ItemLinkRows item={item} parentUri={params.parentUri} />
        {params.extraActions?.map((action) => (
          <CommandRow key={action.label} {...action} />
        ))}
      </MenuRows>
    </Sheet>
  );
}
