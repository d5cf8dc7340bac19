import { getFocusedRouteNameFromRoute, type NavigationState } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import type { ReactNode } from 'react';

import { RailLayout } from '@/layouts/RailLayout';
import { ChannelDetailScreen } from '@/screens/ChannelDetailScreen';
import { EventDetailScreen } from '@/screens/EventDetailScreen';
import { LogScreen } from '@/screens/LogScreen';
import { MuxesScreen } from '@/screens/MuxesScreen';
import { RecordingDetailScreen } from '@/screens/RecordingDetailScreen';
import { SettingsScreen } from '@/screens/SettingsScreen';

import type { MainParamList } from './routes';
import { TabNavigator } from './TabNavigator';

const Stack = createNativeStackNavigator<MainParamList>();

export function MainNavigator(): ReactNode {
  return (
    <Stack.Navigator
      screenOptions={{ headerShown: false }}
      layout={({ state, navigation, children }) => (
        <RailLayout
          activeDestination={getActiveDestination(state)}
          onSelect={destination =>
            destination === 'Settings'
              ? navigation.navigate('Settings')
              : navigation.navigate('Tabs', { screen: destination }, { pop: true })
          }
        >
          {children}
        </RailLayout>
      )}
    >
      <Stack.Screen name="Tabs" component={TabNavigator} />
      <Stack.Screen name="ChannelDetail" component={ChannelDetailScreen} />
      <Stack.Screen name="EventDetail" component={EventDetailScreen} />
      <Stack.Screen name="RecordingDetail" component={RecordingDetailScreen} />
      <Stack.Screen name="Log" component={LogScreen} />
      <Stack.Screen name="Muxes" component={MuxesScreen} />
      <Stack.Screen name="Settings" component={SettingsScreen} />
    </Stack.Navigator>
  );
}

/** A pushed screen keeps the tab that it was opened from active. */
function getActiveDestination({ routes, index }: NavigationState): string {
  if (routes[index]?.name === 'Settings') {
    return 'Settings';
  }
  const [tabsRoute] = routes;
  return (tabsRoute && getFocusedRouteNameFromRoute(tabsRoute)) ?? 'Channels';
}
