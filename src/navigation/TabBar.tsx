import Library from 'lucide-react-native/icons/library';
import Search from 'lucide-react-native/icons/search';
import Settings from 'lucide-react-native/icons/settings';
import Sparkles from 'lucide-react-native/icons/sparkles';
import Speaker from 'lucide-react-native/icons/speaker';
import { Platform, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { t } from '../text/translate';
import { Icon, type IconShape } from '../ui/Icon';
import { Text } from '../ui/Text';
import { useColors } from '../ui/theme';
import { Touchable } from '../ui/Touchable';
import { useNavigationState, useNavigator } from './navigator';
import { TABS, type Tab } from './routes';

export const TAB_BAR_HEIGHT = 54;

const TAB_ICONS: Record<Tab, IconShape> = {
  library: Library,
  search: Search,
  rooms: Speaker,
  scenes: Sparkles,
  settings: Settings,
};

export function TabBar() {
  const navigator = useNavigator();
  const activeTab = useNavigationState((state) => state.activeTab);
  const insets = useSafeAreaInsets();
  const backgroundColor = useColors().background;

  return (
    <View
      // VoiceOver calls a control a tab only inside a native view with the tab bar trait.
      accessibilityRole={Platform.OS === 'ios' ? 'tabbar' : 'tablist'}
      collapsable={false}
      style={[
        styles.bar,
        { backgroundColor, paddingBottom: insets.bottom, paddingHorizontal: insets.left + 8 },
      ]}
    >
      {TABS.map((tab) => {
        const color = tab === activeTab ? 'accent' : 'textSecondary';
        return (
          <Touchable
            key={tab}
            role="tab"
            aria-selected={tab === activeTab}
            onPress={() => navigator.selectTab(tab)}
            style={styles.tab}
          >
            <Icon icon={TAB_ICONS[tab]} size={24} color={color} />
            <Text variant="tab" color={color} numberOfLines={1} maxFontSizeMultiplier={1.2}>
              {t(`common.tabs.${tab}`)}
            </Text>
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { flexDirection: 'row' },
  tab: {
    flex: 1,
    height: TAB_BAR_HEIGHT,
    alignItems: 'center',
    justifyContent: 'center',
    gap: 3,
    paddingTop: 4,
  },
});
