import { type BottomTabBarProps, createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import type { ReactNode } from 'react';

import { useBreakpoint } from '@/hooks/useBreakpoint';
import { ConsumedInset } from '@/layouts/ConsumedInset';
import { TabBar } from '@/layouts/TabBar';
import { ChannelsScreen } from '@/screens/ChannelsScreen';
import { GuideScreen } from '@/screens/GuideScreen';
import { RecordingsScreen } from '@/screens/RecordingsScreen';
import { SearchScreen } from '@/screens/SearchScreen';
import { StatusScreen } from '@/screens/StatusScreen';

import type { TabName, TabParamList } from './routes';

const Tabs = createBottomTabNavigator<TabParamList>();

export function TabNavigator(): ReactNode {
  const { isCompact } = useBreakpoint();
  return (
    <Tabs.Navigator
      screenOptions={{ headerShown: false }}
      tabBar={props => isCompact && renderTabBar(props)}
      screenLayout={({ children }) => (
        <ConsumedInset edge={isCompact ? 'bottom' : undefined}>{children}</ConsumedInset>
      )}
    >
      <Tabs.Screen name="Channels" component={ChannelsScreen} />
      <Tabs.Screen name="Guide" component={GuideScreen} />
      <Tabs.Screen name="Search" component={SearchScreen} />
      <Tabs.Screen name="Recordings" component={RecordingsScreen} />
      <Tabs.Screen name="Status" component={StatusScreen} />
    </Tabs.Navigator>
  );
}

function renderTabBar({ state, navigation }: BottomTabBarProps): ReactNode {
  function selectTab(tab: TabName): void {
    // `useScrollToTop` listens for this event.
    const target = state.routes.find(route => route.name === tab)?.key;
    navigation.emit({ type: 'tabPress', target, canPreventDefault: true });
    navigation.navigate(tab);
  }
  return <TabBar activeTab={state.routes[state.index]?.name} onSelect={selectTab} />;
}
