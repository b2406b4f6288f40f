import {AppRegistry} from 'react-native';
import {App} from '../../App';
import {browserDeviceServices} from './browserDeviceServices';

const apiPort = new URLSearchParams(location.search).get('apiPort') ?? 8000;

function PreviewApp() {
  return (
    <App
      apiUrl={`http://127.0.0.1:${Number(apiPort)}`}
      device={browserDeviceServices}
    />
  );
}

AppRegistry.registerComponent('Preview', () => PreviewApp);
AppRegistry.runApplication('Preview', {
  rootTag: document.getElementById('root'),
});
