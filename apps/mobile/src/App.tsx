import { useState } from 'react';
import { ErrorBoundary } from 'react-error-boundary';
import { StatusBar, StyleSheet } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { Provider as StoreProvider } from 'react-redux';

import { AppContent } from './AppContent';
import { createAppStore } from './createAppStore';
import { createThemedStyles, useTheme } from './design/theme';
import { RootToastHost } from './design/ToastHost';
import { ServicesContext, type AppServices } from './native/services';
import { AppRecoveryScreen } from './screens/AppRecoveryScreen';

interface AppProps {
  services: AppServices;
}

export function App({ services }: AppProps) {
  const styles = useStyles();
  const { isDark } = useTheme();
  const [store] = useState(() => createAppStore(services));
  return (
    <GestureHandlerRootView style={styles.root}>
      <StatusBar barStyle={isDark ? 'light-content' : 'dark-content'} />
      <SafeAreaProvider>
        <KeyboardProvider>
          <ServicesContext value={services}>
            <StoreProvider store={store}>
              <ErrorBoundary FallbackComponent={AppRecoveryScreen}>
                <AppContent />
              </ErrorBoundary>
              <RootToastHost />
            </StoreProvider>
          </ServicesContext>
        </KeyboardProvider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}

const useStyles = createThemedStyles(({ colors }) =>
  StyleSheet.create({
    root: { flex: 1, backgroundColor: colors.background },
  })
);
