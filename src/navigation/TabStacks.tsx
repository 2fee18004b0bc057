import { createElement, type ComponentType } from 'react';
import { TabView } from 'react-native-tab-view';
import { useViewport } from '../ui/viewport';
import { Layer } from './Layer';
import { useNavigationState } from './navigator';
import { TABS, type ScreenParams, type Tab } from './routes';
import type { RouteTable } from './RouteView';
import { StackView } from './StackView';

const TAB_ROUTES = TABS.map((key) => ({ key }));

interface TabStacksProps {
  rootScreens: Record<Tab, () => ComponentType>;
  screens: RouteTable<ScreenParams>;
}

function TabStack({ tab, rootScreens, screens }: TabStacksProps & { tab: Tab }) {
  const entries = useNavigationState((state) => state.stacks[tab]);
  const isActive = useNavigationState((state) => state.activeTab === tab);
  return (
    <Layer isActive={isActive}>
      <StackView entries={entries} table={screens}>
        {createElement(rootScreens[tab]())}
      </StackView>
    </Layer>
  );
}

/** One stack for each tab. A tab mounts on its first visit and then keeps its state. */
export function TabStacks(props: TabStacksProps) {
  const index = useNavigationState((state) => TABS.indexOf(state.activeTab));
  const { width } = useViewport();
  return (
    <TabView
      lazy
      swipeEnabled={false}
      animationEnabled={false}
      initialLayout={{ width }}
      navigationState={{ index, routes: TAB_ROUTES }}
      // With swiping off, only the navigator changes the index.
      onIndexChange={() => undefined}
      renderTabBar={() => null}
      renderScene={({ route }) => <TabStack tab={route.key} {...props} />}
    />
  );
}
