import { useFonts } from 'expo-font';
import { hide as hideSplashScreen } from 'expo-splash-screen';
import { StatusBar } from 'expo-status-bar';
import { type ReactNode, useEffect } from 'react';
import { ErrorBoundary } from 'react-error-boundary';
import { StyleSheet } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';
import { Provider } from 'react-redux';

import { DialogProvider } from './components/dialogs/DialogProvider';
import { ToastHost } from './components/Toast';
import { useAppStateActions } from './hooks/useAppStateActions';
import { FormattersProvider } from './hooks/useFormatters';
import { RuntimeContext, useServices } from './hooks/useRuntime';
import { useAppDispatch, useAppSelector } from './hooks/useStore';
import { RootNavigator } from './navigation/RootNavigator';
import { RecoveryScreen } from './screens/RecoveryScreen';
import type { AppRuntime } from './store';
import { startupRetried } from './store/lifecycle/slice';
import { colors } from './themes';
import { FONT_FILES } from './themes/fonts';

export function App({ runtime }: { runtime: AppRuntime }): ReactNode {
  return (
    <GestureHandlerRootView style={styles.root}>
      <SafeAreaProvider initialMetrics={initialWindowMetrics}>
        <Provider store={runtime.store}>
          <RuntimeContext value={runtime}>
            <StatusBar style="light" />
            <AppContent />
          </RuntimeContext>
        </Provider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}

function AppContent(): ReactNode {
  const dispatch = useAppDispatch();
  const { reportError } = useServices();
  const startup = useAppSelector(state => state.lifecycle.startup);
  const [areFontsLoaded, fontError] = useFonts(FONT_FILES);
  const isLoading = startup === 'loading' || !(areFontsLoaded || fontError);
  useAppStateActions();

  useEffect(() => {
    if (!isLoading) {
      hideSplashScreen();
    }
  }, [isLoading]);

  if (isLoading) {
    return null;
  }
  if (startup === 'failed') {
    return <RecoveryScreen cause="storage" onRetry={() => dispatch(startupRetried())} />;
  }
  return (
    <ErrorBoundary
      onError={reportError}
      fallbackRender={({ resetErrorBoundary }) => (
        <RecoveryScreen cause="render" onRetry={() => resetErrorBoundary()} />
      )}
    >
      <FormattersProvider>
        <DialogProvider>
          <RootNavigator />
        </DialogProvider>
        <ToastHost />
      </FormattersProvider>
    </ErrorBoundary>
  );
}

const styles = StyleSheet.create({
  root: { flex: 1, backgroundColor: colors.background },
});
