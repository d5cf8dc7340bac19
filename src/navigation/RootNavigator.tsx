import {
  DarkTheme,
  NavigationContainer,
  type Theme,
  useNavigationContainerRef,
} from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { type ReactNode, useEffect } from 'react';

import { useAppSelector } from '@/hooks/useStore';
import { MediaCentreFormScreen } from '@/screens/MediaCentreFormScreen';
import { PlayerScreen } from '@/screens/PlayerScreen';
import { PlaySheetScreen } from '@/screens/PlaySheetScreen';
import { ServerFormScreen } from '@/screens/ServerFormScreen';
import { ServersScreen } from '@/screens/ServersScreen';
import { selectConnectionFailure } from '@/store/connection/selectors';
import { selectActiveServerId } from '@/store/servers/selectors';
import { colors } from '@/themes';

import { createSignInAction } from './createSignInAction';
import { MainNavigator } from './MainNavigator';
import type { RootParamList } from './routes';

const Stack = createNativeStackNavigator<RootParamList>();

const NAVIGATION_THEME: Theme = {
  ...DarkTheme,
  colors: { ...DarkTheme.colors, background: colors.background },
};

export function RootNavigator(): ReactNode {
  const navigationRef = useNavigationContainerRef<RootParamList>();
  const serverId = useAppSelector(selectActiveServerId);
  const activationCount = useAppSelector(state => state.servers.activationCount);
  const isLoginRejected = useAppSelector(state => selectConnectionFailure(state)?.kind === 'auth');

  useEffect(() => {
    if (isLoginRejected && serverId) {
      navigationRef.dispatch(createSignInAction(serverId, navigationRef.getCurrentRoute()?.name));
    }
  }, [isLoginRejected, navigationRef, serverId]);

  return (
    <NavigationContainer ref={navigationRef} theme={NAVIGATION_THEME}>
      <Stack.Navigator screenOptions={{ headerShown: false }}>
        {serverId && (
          <Stack.Screen name="Main">
            {/* The key discards the screens and selections of the previous server. */}
            {() => <MainNavigator key={activationCount} />}
          </Stack.Screen>
        )}
        <Stack.Screen name="Servers" component={ServersScreen} />
        <Stack.Screen
          name="ServerForm"
          component={ServerFormScreen}
          // A rejected login must not hand its server to an open form that has other values.
          getId={({ params }) => params?.serverId}
        />
        <Stack.Screen name="MediaCentreForm" component={MediaCentreFormScreen} />
        {/* The key closes these screens when their server changes. */}
        <Stack.Group navigationKey={String(activationCount)}>
          <Stack.Screen
            name="PlaySheet"
            component={PlaySheetScreen}
            // A contained modal stays below the dialogs and toasts on iOS.
            options={{ presentation: 'containedTransparentModal', animation: 'fade' }}
          />
          <Stack.Screen
            name="Player"
            component={PlayerScreen}
            options={{
              presentation: 'card',
              animation: 'fade',
              autoHideHomeIndicator: true,
              // From iOS 26 a back swipe starts anywhere by default, also on the seek bar.
              fullScreenGestureEnabled: false,
            }}
          />
        </Stack.Group>
      </Stack.Navigator>
    </NavigationContainer>
  );
}
