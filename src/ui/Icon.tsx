import type { LucideIcon } from 'lucide-react-native';
import { useColors } from './theme';
import type { ColorName } from './tokens';

export type IconShape = LucideIcon;

interface IconProps {
  icon: IconShape;
  size?: number;
  color?: ColorName;
  isFilled?: boolean;
}

export function Icon({ icon: Shape, size = 22, color = 'textPrimary', isFilled }: IconProps) {
  const value = useColors()[color];
  return <Shape aria-hidden size={size} color={value} fill={isFilled ? value : 'none'} />;
}
