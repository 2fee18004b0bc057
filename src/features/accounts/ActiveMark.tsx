import Check from 'lucide-react-native/icons/check';
import { StyleSheet, View } from 'react-native';
import { Icon } from '../../ui/Icon';
import { useColors } from '../../ui/theme';
import { radii } from '../../ui/tokens';

/** Marks the chosen server or account. */
export function ActiveMark({ diameter = 26 }: { diameter?: number }) {
  const backgroundColor = useColors().accent;
  return (
    <View style={[styles.mark, { width: diameter, height: diameter, backgroundColor }]}>
      <Icon icon={Check} size={Math.round(diameter * 0.56)} color="onAccent" />
    </View>
  );
}

const styles = StyleSheet.create({
  mark: { borderRadius: radii.round, alignItems: 'center', justifyContent: 'center' },
});
