import { useState } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { SafeAreaProvider, initialWindowMetrics } from 'react-native-safe-area-context';
import { Provider } from 'react-redux';

import CrashBoundary from './src/components/app/CrashBoundary';
import Notices from './src/components/app/Notices';
import StorageGate from './src/components/app/StorageGate';
import { ThemeProvider } from './src/design-system';
import RootNavigator from './src/navigation/RootNavigator';
import createAppStore from './src/store/createAppStore';

export default function App({ catalog, storage }) {
  const [store] = useState(() => createAppStore({ catalog, storage }));

  return (
    <GestureHandlerRootView>
      <SafeAreaProvider initialMetrics={initialWindowMetrics}>
        <ThemeProvider>
          <Provider store={store}>
            <CrashBoundary>
              <StorageGate>
                <RootNavigator />
                <Notices />
              </StorageGate>
            </CrashBoundary>
          </Provider>
        </ThemeProvider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}
