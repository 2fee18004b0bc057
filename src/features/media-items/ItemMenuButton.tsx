import Ellipsis from 'lucide-react-native/icons/ellipsis';
import { StyleSheet } from 'react-native';
import type { SheetParams } from '../../navigation/routes';
import { t } from '../../text/translate';
import { IconButton } from '../../ui/IconButton';
import { spacing } from '../../ui/tokens';
import { useItemMenu } from './use-item-menu';

type ItemMenuButtonProps = SheetParams['itemMenu'] & {
  /** The button acts on the screen's own item, and is drawn in a circle. */
  isInTopBar?: boolean;
};

export function ItemMenuButton({ isInTopBar, ...params }: ItemMenuButtonProps) {
  const { openMenu } = useItemMenu(params);
  return isInTopBar ? (
    <IconButton
      icon={Ellipsis}
      label={t('mediaItems.moreOptions')}
      background="surfaceRaised"
      onPress={openMenu}
    />
  ) : (
    <IconButton
      icon={Ellipsis}
      label={t('mediaItems.moreOptionsFor', { name: params.item.name })}
      color="textSecondary"
      onPress={openMenu}
      style={styles.inRow}
    />
  );
}

// The icon, not its touch target, aligns with the screen margin.
const styles = StyleSheet.create({ inRow: { marginRight: -spacing.md } });
