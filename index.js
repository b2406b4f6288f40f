import 'react-native-get-random-values';
import {AppRegistry} from 'react-native';
import {App} from './App';
import {name as appName} from './app.json';
import {getApiUrl} from './src/device/apiUrl';
import {nativeDeviceServices} from './src/device/nativeDeviceServices';

function PhoneApp() {
  return <App apiUrl={getApiUrl()} device={nativeDeviceServices} />;
}

AppRegistry.registerComponent(appName, () => PhoneApp);
