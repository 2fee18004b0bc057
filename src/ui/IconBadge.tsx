import { StyleSheet, View } from 'react-native';
import { Icon, type IconShape } from './Icon';
import { useColors } from './theme';
import { radii, type ColorName } from './tokens';

interface IconBadgeProps {
  icon: IconShape;
  diameter?: number;
  color?: ColorName;
}

/** A decorative icon in a circle, for the start of a row or the top of a message. */
export function IconBadge({ icon, diameter = 38, color }: IconBadgeProps) {
  const backgroundColor = useColors().surfaceRaised;
  return (
    <View style={[styles.badge, { width: diameter, height: diameter, backgroundColor }]}>
      <Icon icon={icon} size={Math.round(diameter * 0.48)} color={color} />
    </View>
  );
}

const styles = StyleSheet.create({
  badge: { borderRadius: radii.round, alignItems: 'center', justifyContent: 'center' },
});
