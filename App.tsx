import {GestureHandlerRootView} from 'react-native-gesture-handler';
import {KeyboardProvider} from 'react-native-keyboard-controller';
import {SafeAreaProvider} from 'react-native-safe-area-context';
import {ToastHost} from './src/components/ToastHost';
import {AccountProvider} from './src/context/AccountContext';
import {DeviceContext} from './src/context/DeviceContext';
import {ThemeProvider} from './src/context/ThemeContext';
import type {DeviceServices} from './src/device/DeviceServices';
import './src/i18n';
import {RootNavigator} from './src/navigation/RootNavigator';
import {ErrorBoundary} from './src/screens/launch/ErrorBoundary';
import {LaunchScreen} from './src/screens/launch/LaunchScreen';

type Props = {apiUrl: string; device: DeviceServices};

export function App({apiUrl, device}: Props) {
  return (
    <GestureHandlerRootView>
      <SafeAreaProvider>
        <KeyboardProvider>
          <DeviceContext value={device}>
            <ThemeProvider>
              <ErrorBoundary>
                <AccountProvider apiUrl={apiUrl} fallback={<LaunchScreen />}>
                  <RootNavigator />
                </AccountProvider>
                <ToastHost />
              </ErrorBoundary>
            </ThemeProvider>
          </DeviceContext>
        </KeyboardProvider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}
