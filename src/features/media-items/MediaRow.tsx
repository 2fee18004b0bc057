import AudioLines from 'lucide-react-native/icons/audio-lines';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactNode } from 'react';
import { StyleSheet, type StyleProp, type ViewStyle } from 'react-native';
import type { SheetParams } from '../../navigation/routes';
import { Icon } from '../../ui/Icon';
import { Row } from '../../ui/Row';
import { sizes, spacing } from '../../ui/tokens';
import { describeItem } from './describe-item';
import { ItemArtwork } from './ItemArtwork';
import { ItemMenuButton } from './ItemMenuButton';
import { useIsCurrentItem } from './use-is-current-item';
import { useItemMenu } from './use-item-menu';
import { useOpenItem } from './use-open-item';

type MediaRowProps = SheetParams['itemMenu'] & {
  /** Replaces the artists or the item's type. */
  subtitle?: string;
  /** Replaces opening or playing the item. */
  onPress?: () => void;
  /** Replaces the menu button. */
  accessory?: ReactNode;
  style?: StyleProp<ViewStyle>;
};

/** Any item as a row with artwork and its menu. It includes the screen margin. */
export function MediaRow({ subtitle, onPress, accessory, style, ...menuParams }: MediaRowProps) {
  const { item } = menuParams;
  const openItem = useOpenItem();
  const { onLongPress } = useItemMenu(menuParams);
  const isCurrent = useIsCurrentItem(item.uri);
  const hasMenu = item.isPlayable || item.mediaType !== 'folder';

  return (
    <Row
      isFixedHeight
      title={item.name}
      titleColor={isCurrent ? 'accent' : 'textPrimary'}
      aria-selected={isCurrent}
      subtitle={subtitle ?? describeItem(item)}
      onPress={onPress ?? (() => openItem(item))}
      onLongPress={hasMenu ? onLongPress : undefined}
      leading={<ItemArtwork item={item} size={sizes.thumbnail} />}
      trailing={
        hasMenu ? (
          isCurrent && <Icon icon={AudioLines} size={18} color="accent" />
        ) : (
          <Icon icon={ChevronRight} size={20} color="textSecondary" />
        )
      }
      accessory={accessory ?? (hasMenu && <ItemMenuButton {...menuParams} />)}
      style={[styles.row, style]}
    />
  );
}

const styles = StyleSheet.create({ row: { paddingHorizontal: spacing.screen } });
