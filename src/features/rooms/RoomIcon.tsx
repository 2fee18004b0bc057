import Bath from 'lucide-react-native/icons/bath';
import BedDouble from 'lucide-react-native/icons/bed-double';
import Boxes from 'lucide-react-native/icons/boxes';
import CookingPot from 'lucide-react-native/icons/cooking-pot';
import LampDesk from 'lucide-react-native/icons/lamp-desk';
import Smartphone from 'lucide-react-native/icons/smartphone';
import Sofa from 'lucide-react-native/icons/sofa';
import Speaker from 'lucide-react-native/icons/speaker';
import Trees from 'lucide-react-native/icons/trees';
import Tv from 'lucide-react-native/icons/tv';
import Utensils from 'lucide-react-native/icons/utensils';
import { usePlayback } from '../../connection/session-context';
import type { Player } from '../../music-assistant/player';
import type { IconShape } from '../../ui/Icon';
import { IconBadge } from '../../ui/IconBadge';

/** Each pattern is matched against the server's icon name and the player's name. */
const ICONS_BY_PATTERN: [RegExp, IconShape][] = [
  [/\b(smart|cell|i)?phone\b/i, Smartphone],
  [/\b(tv|television)\b/i, Tv],
  [/kitchen/i, CookingPot],
  [/dining/i, Utensils],
  [/living|lounge|sofa/i, Sofa],
  [/\bbed/i, BedDouble],
  [/\bbath|shower/i, Bath],
  [/study|office|\bdesk\b/i, LampDesk],
  [/garden|patio|terrace|balcony|outdoor/i, Trees],
];

function getRoomIcon(player: Player | undefined): IconShape {
  if (player?.isGroup) return Boxes;
  const description = `${player?.icon ?? ''} ${player?.name ?? ''}`;
  return ICONS_BY_PATTERN.find(([pattern]) => pattern.test(description))?.[1] ?? Speaker;
}

export function RoomIcon({ roomId, isSelected }: { roomId: string; isSelected: boolean }) {
  const icon = usePlayback((data) => getRoomIcon(data.players[roomId]));
  return <IconBadge icon={icon} color={isSelected ? 'accent' : 'textPrimary'} />;
}
