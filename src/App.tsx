import {QueryClientProvider} from '@tanstack/react-query';
import {GestureHandlerRootView} from 'react-native-gesture-handler';
import {
  SafeAreaProvider,
  initialWindowMetrics,
} from 'react-native-safe-area-context';
import {Provider as StoreProvider} from 'react-redux';
import {Toasts} from './components/Toasts';
import {RuntimeContext} from './hooks/runtime';
import {LatestData} from './hooks/ScreenData';
import {Routes} from './navigation/Routes';
import type {Runtime} from './sync/runtime';
import {PaletteVariables} from './themes/PaletteVariables';

export function App({runtime}: {runtime: Runtime}) {
  return (
    <RuntimeContext value={runtime}>
      <StoreProvider store={runtime.store}>
        <QueryClientProvider client={runtime.queryClient}>
          <GestureHandlerRootView>
            <SafeAreaProvider initialMetrics={initialWindowMetrics}>
              <PaletteVariables>
                <LatestData>
                  <Routes />
                </LatestData>
                <Toasts />
              </PaletteVariables>
            </SafeAreaProvider>
          </GestureHandlerRootView>
        </QueryClientProvider>
      </StoreProvider>
    </RuntimeContext>
  );
}
