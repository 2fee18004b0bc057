import { useNavigator } from '../../navigation/navigator';
import type { SheetParams } from '../../navigation/routes';
import { usePlatform } from '../../ui/platform-context';

/** Returns the handlers that open the item menu from a button and from a long press. */
export function useItemMenu(params: SheetParams['itemMenu']) {
  const navigator = useNavigator();
  const { haptics } = usePlatform();
  const openMenu = () => navigator.openSheet({ name: 'itemMenu', params });
  return {
    openMenu,
    onLongPress: () => {
      haptics.playImpact();
      openMenu();
    },
  };
}
