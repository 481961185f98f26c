import './global.css';
import type { ReactElement } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import {
  initialWindowMetrics,
  SafeAreaProvider,
} from 'react-native-safe-area-context';
import { ApiContext } from './src/contexts/ApiContext';
import { DeviceContext } from './src/contexts/DeviceContext';
import { LinkProvider } from './src/contexts/LinkContext';
import { RootNavigator } from './src/navigation/RootNavigator';
import { StoreProvider } from './src/navigation/StoreProvider';
import type { AppDependencies } from './src/services/dependencies';

export function App(dependencies: AppDependencies): ReactElement {
  return (
    <GestureHandlerRootView>
      <SafeAreaProvider initialMetrics={initialWindowMetrics}>
        <KeyboardProvider>
          <ApiContext value={dependencies.api}>
            <DeviceContext value={dependencies.device}>
              <LinkProvider>
                <StoreProvider dependencies={dependencies}>
                  <RootNavigator />
                </StoreProvider>
              </LinkProvider>
            </DeviceContext>
          </ApiContext>
        </KeyboardProvider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}
