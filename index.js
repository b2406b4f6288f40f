import 'react-native-get-random-values';
import {AppRegistry} from 'react-native';
import {App} from './App';
import {name as appName} from './app.json';
import {getApiUrl} from './src/device/apiUrl';
import {createNativeDeviceServices} from './src/device/nativeDeviceServices';

const device = createNativeDeviceServices();

function PhoneApp() {
  return <App apiUrl={getApiUrl()} device={device} />;
}

AppRegistry.registerComponent(appName, () => PhoneApp);
