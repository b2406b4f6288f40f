import {DEVELOPMENT_PORTS} from '../stack/settings';
import {createWatchingServer} from './previewServer';

createWatchingServer().then(server =>
  server.listen(DEVELOPMENT_PORTS.preview, '127.0.0.1'),
);
