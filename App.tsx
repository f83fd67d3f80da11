import { useEffect, useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import {
  initialWindowMetrics,
  SafeAreaProvider,
  type Metrics,
} from 'react-native-safe-area-context';
import { Provider as StoreProvider } from 'react-redux';
import { PersistGate } from 'redux-persist/integration/react';
import type { Adapters } from './src/adapters/types';
import { LocaleProvider } from './src/components/providers/LocaleProvider';
import { ReducedMotionProvider } from './src/components/providers/ReducedMotionProvider';
import { ThemeProvider } from './src/components/providers/ThemeProvider';
import { ToastProvider } from './src/components/providers/ToastProvider';
import { AdaptersContext } from './src/hooks/useAdapters';
import { RootNavigator } from './src/navigation/RootNavigator';
import { createRuntime } from './src/redux/store';
import { DARK_PALETTE } from './src/themes/palettes';

interface AppProps {
  adapters: Adapters;
  /** The window's frame and insets before the first layout. */
  initialMetrics?: Metrics | null;
}

export default function App({
  adapters,
  initialMetrics = initialWindowMetrics,
}: AppProps): ReactElement {
  const [runtime] = useState(() => createRuntime(adapters));
  useEffect(() => runtime.start(), [runtime]);

  return (
    <GestureHandlerRootView style={styles.root}>
      <SafeAreaProvider initialMetrics={initialMetrics}>
        <AdaptersContext value={adapters}>
          <StoreProvider store={runtime.store}>
            <PersistGate persistor={runtime.persistor}>
              <LocaleProvider>
                <ThemeProvider>
                  <ReducedMotionProvider>
                    <ToastProvider>
                      <RootNavigator />
                    </ToastProvider>
                  </ReducedMotionProvider>
                </ThemeProvider>
              </LocaleProvider>
            </PersistGate>
          </StoreProvider>
        </AdaptersContext>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}

const styles = StyleSheet.create({
  root: { flex: 1, backgroundColor: DARK_PALETTE.background },
});
