import { StyleSheet, View } from 'react-native';
import { Icon, type IconShape } from './Icon';
import { useColors } from './theme';
import { radii, sizes, type ColorName } from './tokens';
import { Touchable, type TouchableProps } from './Touchable';

const CIRCLE_DIAMETER = 38;

interface IconButtonProps extends Omit<TouchableProps, 'children'> {
  icon: IconShape;
  label: string;
  iconSize?: number;
  color?: ColorName;
  isFilled?: boolean;
  /** Draws a circle of this color behind the icon. */
  background?: ColorName;
  diameter?: number;
}

export function IconButton({
  icon,
  label,
  iconSize = 20,
  color,
  isFilled,
  background,
  diameter = CIRCLE_DIAMETER,
  style,
  ...props
}: IconButtonProps) {
  const colors = useColors();
  const backgroundColor = background && colors[background];
  return (
    <Touchable aria-label={label} {...props} style={[styles.target, style]}>
      <View style={[styles.circle, { width: diameter, height: diameter, backgroundColor }]}>
        <Icon icon={icon} size={iconSize} color={color} isFilled={isFilled} />
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  target: {
    minWidth: sizes.touchTarget,
    minHeight: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
  },
  circle: { borderRadius: radii.round, alignItems: 'center', justifyContent: 'center' },
});
